import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { CompactSpeciesName } from '~/components/sites/CompactSpeciesName';
import type { SpeciesHistory } from '~/lib/monitoring/speciesHistory';
import { getSpeciesKey } from '~/lib/taxa/identification';
import type { SiteReport } from '~/operations/sites';
import { OccurrenceCell } from './OccurrenceCell';
import { SpeciesTableHeader } from './SpeciesTableHeader';
import { SpeciesTableSummary } from './SpeciesTableSummary';
import { useValueComparison, type ValueComparison } from './useValueComparison';
import { useVisitColumns, type VisitColumn } from './useVisitColumns';

interface SpeciesRowProps {
  history: SpeciesHistory;
  columns: VisitColumn[];
  comparison: ValueComparison;
}

function SpeciesRow({ history, columns, comparison }: SpeciesRowProps): ReactElement {
  return (
    <View
      testID="speciesHistory"
      className="min-h-12 flex-row items-center border-b border-inset bg-surface py-1.5 pl-4 pr-2"
    >
      <CompactSpeciesName identification={history} />
      {columns.map((column) => (
        <OccurrenceCell
          key={column.visit.id}
          history={history}
          column={column}
          valueText={comparison.formatValues(history, column)}
        />
      ))}
    </View>
  );
}

interface SpeciesTableProps {
  /** Scrolls with the table, above it. */
  header: ReactElement;
  report: SiteReport;
}

/** The species-by-visit table. Its rows are virtualized and its columns paged. */
export function SpeciesTable({ header, report }: SpeciesTableProps): ReactElement {
  const { surveys, histories, comparableAttributes } = report;
  const visitColumns = useVisitColumns(surveys);
  const comparison = useValueComparison(comparableAttributes, visitColumns.columns);
  return (
    <SectionList
      sections={histories.length > 0 ? [{ data: histories }] : []}
      keyExtractor={getSpeciesKey}
      stickySectionHeadersEnabled
      onLayout={visitColumns.measureTable}
      ListHeaderComponent={
        <>
          {header}
          <SpeciesTableSummary surveys={surveys} histories={histories} comparison={comparison} />
        </>
      }
      renderSectionHeader={() => <SpeciesTableHeader {...visitColumns} />}
      renderItem={({ item }) => (
        <SpeciesRow history={item} columns={visitColumns.columns} comparison={comparison} />
      )}
    />
  );
}
