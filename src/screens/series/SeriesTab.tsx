import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesRow } from '~/components/series/SeriesRow';
import { ActionRow } from '~/components/ui/ActionRow';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryView } from '~/components/ui/QueryView';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import { listSeriesSummaries, type SeriesSummary } from '~/db/series';
import { useQuery } from '~/hooks/useQuery';
import type { ExcursionTabProps } from '~/navigation/types';

interface SeriesListProps {
  excursionId: string;
  summaries: SeriesSummary[];
}

function SeriesList({ excursionId, summaries }: SeriesListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAction = {
    icon: 'add',
    label: t('series.new'),
    onPress: (): void => navigation.navigate('SeriesForm', { excursionId }),
  } as const;

  function getSectionTitle({ siteName }: SeriesSummary): string {
    return siteName === null ? t('series.ownSection') : t('series.atSite', { name: siteName });
  }

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('series.emptyTitle')}
        message={t('series.emptyMessage')}
        action={createAction}
      />
    );
  }
  return (
    <FlashList
      {...TAB_LIST_PROPS}
      data={summaries}
      keyExtractor={(series) => series.id}
      ListFooterComponent={<ActionRow {...createAction} />}
      renderItem={({ item: series, index }) => (
        <>
          {series.siteId !== summaries[index - 1]?.siteId && (
            <SectionCaption title={getSectionTitle(series)} />
          )}
          <SeriesRow series={series} excursionId={excursionId} />
        </>
      )}
    />
  );
}

export function SeriesTab({ excursion }: ExcursionTabProps): ReactElement {
  const { id: excursionId, siteId } = excursion;
  const query = useQuery(listSeriesSummaries, { excursionId, siteId });
  return (
    <QueryView query={query}>
      {(summaries) => <SeriesList excursionId={excursionId} summaries={summaries} />}
    </QueryView>
  );
}
