import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { Screen } from '~/components/ui/Screen';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import { joinDetails } from '~/lib/text';
import type { RootScreenProps } from '~/navigation/types';
import { loadSeriesReport, type SeriesReport } from '~/operations/series';
import { MeasurementRow } from './MeasurementRow';
import { SeriesCard } from './SeriesCard';

interface MeasurementListProps {
  report: SeriesReport;
  onEndReached: (loadedRowCount: number) => void;
}

function MeasurementList({ report, onEndReached }: MeasurementListProps): ReactElement {
  const { t } = useTranslation();
  const { series, statistics, chartMeasurements, tableMeasurements } = report;
  if (!statistics) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('measurements.emptyTitle')}
        message={t('measurements.emptyMessage')}
      />
    );
  }
  // FlashList would mount a new first row last, so the view order would not be chronological.
  return (
    <FlatList
      data={tableMeasurements}
      keyExtractor={(measurement) => measurement.id}
      onEndReached={() => onEndReached(tableMeasurements.length)}
      ListHeaderComponent={
        <>
          <SeriesCard unit={series.unit} statistics={statistics} measurements={chartMeasurements} />
          <SectionCaption title={t('measurements.count', { count: statistics.valueCount })} />
        </>
      }
      renderItem={({ item }) => <MeasurementRow measurement={item} unit={series.unit} />}
    />
  );
}

export function SeriesScreen({ navigation, route }: RootScreenProps<'Series'>): ReactElement {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const query = useQuery(loadSeriesReport, seriesId, rowLimit);
  if (!query.data) return <QueryScreen title={t('series.title')} query={query} />;

  const { name, parameter, unit, siteName, findName } = query.data.series;
  return (
    <Screen
      title={name}
      subtitle={joinDetails([
        parameter,
        unit,
        siteName && t('series.atSite', { name: siteName }),
        findName && t('series.ofFind', { name: findName }),
      ])}
      actions={
        <IconButton
          icon="create-outline"
          label={t('series.edit')}
          onPress={() => navigation.navigate('SeriesForm', route.params)}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('measurements.add')}
          onPress={() => navigation.navigate('MeasurementForm', { seriesId })}
        />
      }
    >
      <MeasurementList report={query.data} onEndReached={raiseRowLimit} />
    </Screen>
  );
}
