import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getMarkerColor, HOLLOW_COLOR, MARKER_OUTLINE_COLOR, MARKER_SIZES } from './markerTokens';

const MAX_FULL_SIZE_COUNT = 9_999;

function CountText({ count, color }: { count: number; color: string }): ReactElement {
  return (
    <Text
      variant="small"
      weight="bold"
      allowFontScaling={false}
      className="px-1"
      style={[{ color }, count > MAX_FULL_SIZE_COUNT && { fontSize: 10 }]}
    >
      {count}
    </Text>
  );
}

interface FindSymbolProps {
  colorIndex: number | null;
  findCount?: number;
  isAbsence?: boolean;
}

/** A circle in the template's colour: hollow for absences, and numbered for several finds. */
export function FindSymbol({
  colorIndex,
  findCount = 1,
  isAbsence = false,
}: FindSymbolProps): ReactElement {
  const templateColor = getMarkerColor(colorIndex);
  const { fill, text } = isAbsence ? HOLLOW_COLOR : templateColor;
  const size = findCount > 1 ? MARKER_SIZES.cluster : MARKER_SIZES.find;
  return (
    <View
      className="rounded-full"
      style={{
        minWidth: size,
        height: size,
        padding: MARKER_SIZES.outline,
        backgroundColor: MARKER_OUTLINE_COLOR,
      }}
    >
      <View
        testID="findSymbol"
        className="flex-1 items-center justify-center rounded-full"
        style={{
          backgroundColor: fill,
          borderColor: templateColor.fill,
          borderWidth: isAbsence ? MARKER_SIZES.absenceRing : 0,
        }}
      >
        {findCount > 1 && <CountText count={findCount} color={text} />}
      </View>
    </View>
  );
}

/** A square with a flag. `findCount` is the number of finds that it covers. */
export function SiteSymbol({ findCount = 0 }: { findCount?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-lg bg-primary"
      style={{
        width: MARKER_SIZES.site,
        height: MARKER_SIZES.site,
        borderColor: MARKER_OUTLINE_COLOR,
        borderWidth: MARKER_SIZES.outline,
      }}
    >
      <Icon name="flag" size={16} color="onFill" />
      {findCount > 0 && (
        <View pointerEvents="none" className="absolute -top-3 left-4 w-16 items-start">
          <View
            className="min-w-5 items-center rounded-full border border-primary"
            style={{ backgroundColor: HOLLOW_COLOR.fill }}
          >
            <CountText count={findCount} color={HOLLOW_COLOR.text} />
          </View>
        </View>
      )}
    </View>
  );
}
