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
  const subtitle = joinDetails([
    formatDate(excursion.date, language),
    t('counts.finds', { count: excursion.findCount }),
    t('counts.species', { count: excursion.speciesCount }),
  ]);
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
