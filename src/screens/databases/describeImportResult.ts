import type { TFunction } from 'i18next';
import { joinDetails } from '~/lib/text';
import type { ImportResult } from '~/operations/speciesImport/importSpeciesList';

export function describeImportResult(result: ImportResult, t: TFunction): string {
  return joinDetails([
    t('speciesImport.imported', { count: result.importedCount }),
    result.skippedCount > 0 && t('speciesImport.skipped', { count: result.skippedCount }),
  ]);
}
