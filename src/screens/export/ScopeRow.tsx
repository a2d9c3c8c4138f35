import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Sheet } from '~/components/ui/Sheet';
import type { ExportScope, ExportSummary } from '~/db/exportScope';
import { ExcursionPicker } from './ExcursionPicker';
import { hasSelection } from './useExport';

interface ScopeRowProps {
  summary: ExportSummary;
  onChange: (scope: ExportScope) => void;
}

/** Says what is selected, and opens the picker: at once if nothing is. */
export function ScopeRow({ summary, onChange }: ScopeRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(!hasSelection(summary));
  const { excursions, siteName } = summary;

  function confirmSelection(excursionIds: string[]): void {
    setIsPickerOpen(false);
    onChange({ excursionIds });
  }

  return (
    <>
      <ListRow
        title={t('export.choose')}
        description={
          siteName === null
            ? t('export.selection', {
                selectedCount: excursions.length,
                totalCount: summary.storedExcursionCount,
              })
            : t('export.allVisits')
        }
        leading={<Icon name="trail-sign-outline" color="accent" />}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={t('export.choose')} onClose={() => setIsPickerOpen(false)}>
          <ExcursionPicker
            initialIds={excursions.map(({ id }) => id)}
            onConfirm={confirmSelection}
          />
        </Sheet>
      )}
    </>
  );
}
