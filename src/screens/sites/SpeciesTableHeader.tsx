import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '~/components/ui/IconButton';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDate } from '~/lib/time/formatTime';
import type { VisitColumn, VisitColumns } from './useVisitColumns';

function ColumnHeader({ visit, width }: VisitColumn): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('visits.open', { date: formatDate(visit.date, language) })}
      onPress={() => navigation.navigate('Excursion', { excursionId: visit.id })}
      className="min-h-12 items-center justify-center active:opacity-60"
      style={{ width }}
    >
      <Text
        variant="small"
        color="secondary"
        className="text-center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {formatDate(visit.date, language, 'dayMonth')}
      </Text>
      <Text variant="label" weight="semibold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {visit.date.slice(0, 'YYYY'.length)}
      </Text>
    </Pressable>
  );
}

export function SpeciesTableHeader({
  columns,
  hasEarlier,
  hasLater,
  showEarlier,
  showLater,
}: VisitColumns): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border bg-inset px-2">
      {hasEarlier || hasLater ? (
        <View className="flex-1 flex-row">
          <IconButton
            variant="outlined"
            icon="chevron-back"
            label={t('speciesTable.earlier')}
            isDisabled={!hasEarlier}
            onPress={showEarlier}
          />
          <IconButton
            variant="outlined"
            icon="chevron-forward"
            label={t('speciesTable.later')}
            isDisabled={!hasLater}
            onPress={showLater}
          />
        </View>
      ) : (
        <Text variant="label" weight="semibold" className="flex-1 pl-2">
          {t('speciesTable.species')}
        </Text>
      )}
      {columns.map((column) => (
        <ColumnHeader key={column.visit.id} {...column} />
      ))}
    </View>
  );
}
