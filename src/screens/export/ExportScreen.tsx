import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { type ExportScope, getExportSummary } from '~/db/exportScope';
import { useQuery } from '~/hooks/useQuery';
import { joinDetails } from '~/lib/text';
import type { RootScreenProps } from '~/navigation/types';
import { ExportForm } from './ExportForm';
import { getExportTitle, hasSelection } from './useExport';

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ExportScope>(route.params);
  const query = useQuery(getExportSummary, scope);
  const subtitle =
    query.data && hasSelection(query.data)
      ? joinDetails([
          getExportTitle(query.data, t),
          t('counts.finds', { count: query.data.findCount }),
        ])
      : undefined;
  return (
    <Screen title={t('common.export')} subtitle={subtitle} dismissal="close">
      <QueryView query={query}>
        {(summary) =>
          hasSelection(summary) || summary.storedExcursionCount > 0 ? (
            <ExportForm summary={summary} onScopeChange={setScope} />
          ) : (
            <EmptyState
              icon="share-outline"
              title={t('export.emptyTitle')}
              message={t('export.emptyMessage')}
              action={{
                label: t('excursions.new'),
                icon: 'add',
                onPress: () => navigation.replace('ExcursionForm', {}),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
