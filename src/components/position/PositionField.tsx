import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import type { PositionCapture } from '~/hooks/usePositionCapture';
import { useSetting } from '~/hooks/useSettings';
import { formatAccuracy, formatCoordinates } from '~/lib/position/formatCoordinates';
import { getCoordinates } from '~/lib/position/location';
import type { CaptureStatus } from '~/lib/position/positionCapture';
import { joinDetails } from '~/lib/text';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { CoordinateSheet } from './CoordinateSheet';
import { PositionNotice } from './PositionNotice';

const NO_POSITION_BADGE = { label: 'none', tone: 'secondary', icon: 'remove-circle' } as const;

const STATUS_BADGES = {
  acquiring: { label: 'acquiring', tone: 'info', icon: 'radio-outline' },
  fixed: { label: 'fixed', tone: 'success', icon: 'checkmark-circle' },
  manual: { label: 'manual', tone: 'accent', icon: 'pin' },
  inaccurate: { label: 'inaccurate', tone: 'warning', icon: 'warning' },
  noSignal: NO_POSITION_BADGE,
  denied: NO_POSITION_BADGE,
  disabled: NO_POSITION_BADGE,
  none: NO_POSITION_BADGE,
  omitted: NO_POSITION_BADGE,
} as const satisfies Record<CaptureStatus, { label: string; tone: Tone; icon: IconName }>;

/** The position block of a form. A tap on the coordinates lets the user type them. */
export function PositionField({ capture }: { capture: PositionCapture }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const coordFormat = useSetting('coordFormat');
  const [isTyping, setIsTyping] = useState(false);

  const { label, tone, icon } = STATUS_BADGES[capture.status];
  const { accuracyM } = capture.position;
  const coordinates = getCoordinates(capture.position);
  const coordinateText = coordinates ? formatCoordinates(coordinates, coordFormat, language) : '';
  const statusText = joinDetails([
    t(`position.status.${label}`),
    accuracyM !== null && formatAccuracy(accuracyM),
  ]);
  const placeholder = t(
    capture.status === 'acquiring' ? 'position.waiting' : 'position.noCoordinates',
  );

  return (
    <View className="border-b border-border">
      <View className="flex-row items-center pr-3">
        <Pressable
          role="button"
          testID="position"
          accessibilityHint={t('position.type')}
          onPress={() => setIsTyping(true)}
          className="flex-1 gap-0.5 py-3 pl-4 active:bg-inset"
        >
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="secondary">
              {t('position.label')}
            </Text>
            <Badge label={statusText} tone={tone} icon={icon} />
          </View>
          {coordinates ? (
            <Text weight="semibold">{coordinateText}</Text>
          ) : (
            <Text color="secondary">{placeholder}</Text>
          )}
        </Pressable>
        <IconButton
          icon="refresh"
          label={t('position.refresh')}
          onPress={capture.refreshPosition}
        />
        <IconButton icon="map-outline" label={t('position.openMap')} onPress={capture.pickOnMap} />
      </View>
      <PositionNotice capture={capture} onType={() => setIsTyping(true)} />
      {isTyping && (
        <CoordinateSheet
          initialText={coordinateText}
          onSubmit={capture.setCoordinates}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}
