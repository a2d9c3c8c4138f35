import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDate } from '~/lib/time/formatTime';
import { BAR_MAX_FONT_SCALE, Text } from './ui/Text';

/** The day of the month above its weekday. `date` is `YYYY-MM-DD`. */
export function DateTile({ date }: { date: string }): ReactElement {
  const language = useLanguage();
  return (
    <View
      aria-label={formatDate(date, language)}
      className="min-h-[52px] min-w-[52px] items-center justify-center rounded-[10px] bg-inset p-1"
    >
      <Text variant="header" weight="bold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {Number(date.slice(-2))}
      </Text>
      <Text
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="-mt-1"
      >
        {formatDate(date, language, 'weekday')}
      </Text>
    </View>
  );
}
