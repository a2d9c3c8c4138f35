import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { listVisits } from '~/db/visits';
import { useQuery } from '~/hooks/useQuery';
import type { RootScreenProps } from '~/navigation/types';
import { VisitRow } from './VisitRow';

export function VisitsScreen({ route }: RootScreenProps<'Visits'>): ReactElement {
  const { t } = useTranslation();
  const { siteId, siteName } = route.params;
  const query = useQuery(listVisits, siteId);
  return (
    <Screen title={t('visits.title')} subtitle={siteName}>
      <QueryView query={query}>
        {(visits) => (
          <FlashList
            data={visits}
            keyExtractor={(visit) => visit.id}
            renderItem={({ item: visit }) => <VisitRow visit={visit} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
