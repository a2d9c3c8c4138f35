import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '~/components/ui/Header';
import { IconButton } from '~/components/ui/IconButton';
import type { ExcursionSummary } from '~/db/excursions';
import { useLanguage } from '~/hooks/useLanguage';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';

export function ExcursionHeader({ excursion }: { excursion: ExcursionSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  // No-break spaces keep each number with its noun where the subtitle wraps.
  const counts = [
    t('counts.finds', { count: excursion.findCount }),
    t('counts.species', { count: excursion.speciesCount }),
  ].map((text) => text.replace(' ', '\u00a0'));
  const subtitle = joinDetails([formatDate(excursion.date, language), ...counts]);
  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.export')}
        onPress={() => navigation.navigate('Export', { excursionIds: [excursion.id] })}
      />
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ExcursionForm', { excursionId: excursion.id })}
      />
    </>
  );
  return <Header title={excursion.name} subtitle={subtitle} actions={actions} />;
}
