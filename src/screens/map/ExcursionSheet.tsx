import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { QueryView } from '~/components/ui/QueryView';
import { Sheet } from '~/components/ui/Sheet';
import { listExcursionOptions } from '~/db/mapLists';
import { useActiveExcursion } from '~/hooks/useActiveExcursion';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';

interface ExcursionSheetProps {
  onSelect: (excursionId: string) => void;
  onClose: () => void;
}

/** Asks for the excursion of a find that was placed on the map of all excursions. */
export function ExcursionSheet({ onSelect, onClose }: ExcursionSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const activeExcursion = useActiveExcursion();
  const query = useQuery(listExcursionOptions);
  const title = t('map.chooseExcursion');

  function openExcursionForm(): void {
    onClose();
    navigation.navigate('ExcursionForm', {});
  }

  if (!query.data?.length) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="trail-sign-outline"
              title={t('excursions.emptyTitle')}
              message={t('map.noExcursionMessage')}
              action={{ label: t('excursions.new'), icon: 'add', onPress: openExcursionForm }}
            />
          )}
        </QueryView>
      </Sheet>
    );
  }
  const options = query.data.map(({ id, name, date }) => ({
    value: id,
    label: name,
    description: joinDetails([
      formatDate(date, language),
      id === activeExcursion?.id && t('recording.badge'),
    ]),
  }));
  return <OptionSheet title={title} options={options} onSelect={onSelect} onClose={onClose} />;
}
