import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTile } from '~/components/DateTile';
import { Badge } from '~/components/ui/Badge';
import { Icon, type IconName } from '~/components/ui/Icon';
import { type SwipeAction, SwipeableRow } from '~/components/ui/SwipeableRow';
import { Text } from '~/components/ui/Text';
import type { ExcursionSummary } from '~/db/excursions';
import { useExcursionDeletion } from '~/hooks/useExcursionDeletion';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { getTemplateName } from '~/lib/templates/templateName';
import { joinDetails } from '~/lib/text';
import { formatTime } from '~/lib/time/formatTime';
import { getDeviceTime } from '~/lib/time/localTime';

function Statistic({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} />
      <Text variant="metadata" color="secondary">
        {text}
      </Text>
    </View>
  );
}

export function ExcursionCard({ excursion }: { excursion: ExcursionSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useExcursionDeletion();
  const { id, name, templateId, templateName, startedAt } = excursion;
  const isActive = isActiveExcursion(excursion);
  const subtitle = joinDetails([
    getTemplateName({ id: templateId, name: templateName }, t),
    !isActive && excursion.observers,
    isActive &&
      startedAt !== null &&
      t('recording.since', { time: formatTime(getDeviceTime(startedAt)) }),
  ]);
  const actions: SwipeAction[] = [
    {
      label: t('common.export'),
      icon: 'share-outline',
      onPress: () => navigation.navigate('Export', { excursionIds: [id] }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(excursion),
    },
  ];

  return (
    <View testID="excursion" className="mx-3 mb-2 overflow-hidden rounded-2xl border border-border">
      <SwipeableRow
        itemId={id}
        actions={actions}
        onPress={() => navigation.navigate('Excursion', { excursionId: id })}
        className="flex-row items-center gap-3 p-3"
      >
        <DateTile date={excursion.date} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {isActive && <Badge tone="success" label={t('recording.badge')} />}
          </View>
          <Text variant="metadata" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap gap-x-3">
            <Statistic
              icon="location-outline"
              text={t('counts.finds', { count: excursion.findCount })}
            />
            <Statistic
              icon="leaf-outline"
              text={t('counts.species', { count: excursion.speciesCount })}
            />
            <Statistic
              icon="camera-outline"
              text={t('counts.photos', { count: excursion.photoCount })}
            />
          </View>
        </View>
        <Icon name="chevron-forward" size={18} />
      </SwipeableRow>
    </View>
  );
}
