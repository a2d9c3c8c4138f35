import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '~/components/ui/Notice';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { CheckboxRow } from '~/components/ui/ToggleRow';
import type { ExportCounts } from '~/db/exportScope';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { EXPORT_FORMATS, type ExportFormat } from '~/lib/entities';

const POINT_FORMATS: ExportFormat[] = ['kml', 'gpx'];

/** The format checkboxes, and notices about what the chosen formats leave out. */
export function FormatSection({ counts }: { counts: ExportCounts }): ReactElement {
  const { t } = useTranslation();
  const formats = useSetting('exportFormats');
  const updateSettings = useUpdateSettings();
  const { unpositionedFindCount, measurementCount } = counts;
  const pointFormatNames = POINT_FORMATS.filter((format) => formats.includes(format))
    .map((format) => t(`export.formats.${format}.label`))
    .join(t('export.formatSeparator'));

  function setFormat(changedFormat: ExportFormat, isChecked: boolean): void {
    const exportFormats = EXPORT_FORMATS.filter((format) =>
      format === changedFormat ? isChecked : formats.includes(format),
    );
    updateSettings({ exportFormats });
  }

  return (
    <>
      <SectionCaption title={t('export.formatsSection')} />
      {EXPORT_FORMATS.map((format) => (
        <CheckboxRow
          key={format}
          title={t(`export.formats.${format}.label`)}
          description={t(`export.formats.${format}.hint`)}
          isChecked={formats.includes(format)}
          onChange={(isChecked) => setFormat(format, isChecked)}
        />
      ))}
      {formats.length === 0 && <Notice tone="error" message={t('export.noFormat')} />}
      {unpositionedFindCount > 0 && pointFormatNames !== '' && (
        <Notice
          tone="warning"
          message={t('export.omittedFinds', {
            count: unpositionedFindCount,
            formats: pointFormatNames,
          })}
        />
      )}
      {measurementCount > 0 && !formats.includes('csv') && (
        <Notice
          tone="warning"
          message={t('export.omittedMeasurements', { count: measurementCount })}
        />
      )}
    </>
  );
}
