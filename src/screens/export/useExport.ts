import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { BuildProgress } from '~/components/transfer/transferState';
import { type Transfer, useTransfer } from '~/components/transfer/useTransfer';
import type { ExportSummary } from '~/db/exportScope';
import { useLanguage } from '~/hooks/useLanguage';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useSetting } from '~/hooks/useSettings';
import type { ExcursionRow } from '~/lib/formats/exportRows';
import { getArchiveName } from '~/lib/formats/fileNames';
import { getToday } from '~/lib/time/localTime';
import { estimateExportSize } from '~/operations/export/estimateExportSize';
import { type ExportProgress, writeExportArchive } from '~/operations/export/writeExportArchive';

interface ExportActions {
  transfer: Transfer;
  estimatedByteCount: number;
  canExport: boolean;
  startExport(): Promise<void>;
}

function getSingleExcursion({ excursions, siteName }: ExportSummary): ExcursionRow | undefined {
  return siteName === null && excursions.length === 1 ? excursions[0] : undefined;
}

export function hasSelection({ excursions, siteName }: ExportSummary): boolean {
  return siteName !== null || excursions.length > 0;
}

export function getExportTitle(summary: ExportSummary, t: TFunction): string {
  const name = summary.siteName ?? getSingleExcursion(summary)?.name;
  return name ?? t('counts.excursions', { count: summary.excursions.length });
}

function translateProgress({ stage, ...progress }: ExportProgress, t: TFunction): BuildProgress {
  const detail = stage === 'photos' ? t('export.photoProgress', progress) : undefined;
  return { ...progress, stage: t(`export.stages.${stage}`), detail };
}

/** Exports the scope of `summary` with the remembered formats and options. */
export function useExport(summary: ExportSummary): ExportActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useRecordStorage();
  const transfer = useTransfer();
  const formats = useSetting('exportFormats');
  const includePhotos = useSetting('exportIncludesPhotos');
  const csvDialect = useSetting('csvDialect');
  const estimatedByteCount = estimateExportSize(summary, formats, includePhotos);

  function startExport(): Promise<void> {
    const title = getExportTitle(summary, t);
    const excursion = getSingleExcursion(summary);
    const request = { scope: summary.scope, title, formats, includePhotos, csvDialect, language };
    return transfer.startTransfer({
      subject: t('export.subject', { title }),
      fileName: getArchiveName(title, excursion?.date ?? getToday()),
      estimatedByteCount,
      contents: { excursionId: excursion?.id ?? null, formats, includePhotos },
      async buildArchive(uri, { signal, onProgress }) {
        const { missingPhotoCount: count } = await writeExportArchive(storage, request, uri, {
          signal,
          onProgress: (progress) => onProgress?.(translateProgress(progress, t)),
        });
        return count > 0 ? [t('export.missingPhotos', { count })] : [];
      },
    });
  }

  const canExport = hasSelection(summary) && formats.length > 0;
  return { transfer, estimatedByteCount, canExport, startExport };
}
