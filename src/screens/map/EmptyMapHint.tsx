import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { FLOATING_SHADOW } from '~/components/ui/theme';

/** The empty state. It floats, so that the map stays available for a long press. */
export function EmptyMapHint({ omittedFindCount }: { omittedFindCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="none"
      className="mt-1 flex-row gap-2 rounded-2xl border border-outline bg-surface p-3"
      style={FLOATING_SHADOW}
    >
      <Icon name="location-outline" color="accent" />
      <View className="flex-1">
        <Text role="heading" weight="semibold">
          {t('map.emptyTitle')}
        </Text>
        <Text variant="label" color="secondary">
          {omittedFindCount > 0 && `${t('map.omittedFinds', { count: omittedFindCount })} `}
          {t('map.longPressHint')}
        </Text>
      </View>
    </View>
  );
}
