import type { Database } from '~/db/connection';
import { deleteTaxonDatabase } from '~/db/taxa/taxonDatabases';
import { createTaxonWriter } from '~/db/taxa/taxonWriter';
import type { OperationOptions, Progress } from '~/lib/async/cancellation';
import { createId } from '~/lib/ids';
import { createListPreview } from '~/lib/speciesList/listPreview';
import { SpeciesListError } from '~/lib/speciesList/speciesListError';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import type { ChecklistName } from '~/lib/taxa/checklist';
import { getToday } from '~/lib/time/localTime';
import type { FileService } from '~/services/files';
import type { SpeciesList } from './openSpeciesList';
import { readSpeciesRecords } from './readSpeciesRecords';

export interface ImportStorage {
  /** `imported.db`. */
  database: Database;
  files: FileService;
}

export interface ImportProgress extends Progress {
  /** Validation counts bytes; writing counts records. */
  stage: 'validating' | 'writing';
}

export interface ImportResult {
  importedCount: number;
  skippedCount: number;
}

/** A list does not state its language, so its vernacular name shows in both. */
function toChecklistName({ vernacular, acceptedName, ...fields }: SpeciesRecord): ChecklistName {
  return {
    ...fields,
    organismGroup: null,
    acceptedName: acceptedName ?? '',
    vernacularDe: vernacular,
    vernacularEn: vernacular,
  };
}

/**
 * Adds `list` as the database `databaseName`. It reads the file twice, so that a
 * `SpeciesListError` is thrown before anything is written. Any failure leaves no database.
 */
export async function importSpeciesList(
  { database, files }: ImportStorage,
  list: SpeciesList,
  databaseName: string,
  { onProgress, signal }: OperationOptions<ImportProgress> = {},
): Promise<ImportResult> {
  const { error: previewError } = createListPreview(list.sample, list.format);
  if (previewError) throw previewError;
  const { recordCount, skippedCount } = await readSpeciesRecords(files, list, {
    signal,
    onProgress: ({ byteCount }) =>
      onProgress?.({ stage: 'validating', completedCount: byteCount, totalCount: list.byteCount }),
  });
  if (recordCount === 0) throw new SpeciesListError('noNames');

  const id = createId();
  try {
    const writer = await createTaxonWriter(database, {
      id,
      name: databaseName,
      kind: 'imported',
      version: getToday(),
      importedAt: Date.now(),
    });
    await readSpeciesRecords(files, list, {
      signal,
      onRecords: (records) => writer.addNames(records.map(toChecklistName)),
      onProgress: ({ recordCount: completedCount }) =>
        onProgress?.({ stage: 'writing', completedCount, totalCount: recordCount }),
    });
    return { importedCount: await writer.completeDatabase(), skippedCount };
  } catch (error) {
    // On a full disk this fails too. The rows stay invisible and are deleted on the next start.
    await deleteTaxonDatabase(database, id).catch(() => undefined);
    throw error;
  }
}
