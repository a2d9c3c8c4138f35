import path from 'node:path';
import { createDatabase, type Database } from '~/db/connection';
import { TAXA_SCHEMA } from '~/db/taxa/schema';
import { completeTaxonDatabase, insertTaxonDatabase } from '~/db/taxa/taxonDatabases';
import { createTaxonWriter } from '~/db/taxa/taxonWriter';
import { ORGANISM_GROUPS } from '~/lib/entities';
import type { TaxonDatabase } from '~/lib/taxa/checklist';
import { openNodeConnection } from '../../dev/node/sqlite';
import { withTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { readMetadata } from './coldpArchive';
import { readChecklist } from './readChecklist';
import { readVernacularsByTaxon } from './vernacularNames';

// The scratch file is discarded after any failure, so it needs no durability.
const BUILD_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA cache_size = -300000;
`;

export interface ChecklistSource extends Pick<TaxonDatabase, 'id' | 'kind'> {
  archivePath: string;
  /** Another archive whose vernacular names are kept where name and kingdom match. */
  vernacularArchivePath?: string;
}

export interface BuildReporter {
  onProgress(databaseId: string, recordCount: number): void;
  onComplete(databaseId: string, recordCount: number, skippedCounts: Map<string, number>): void;
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

async function writeSections(
  database: Database,
  version: string,
  groupCounts: Map<string | null, number>,
): Promise<void> {
  const emptyGroups = ORGANISM_GROUPS.filter((group) => !groupCounts.has(group));
  if (emptyGroups.length > 0) {
    throw new Error(`the world checklist has no names in these groups: ${emptyGroups.join(', ')}`);
  }
  for (const id of ORGANISM_GROUPS) {
    await insertTaxonDatabase(database, {
      id,
      name: id,
      kind: 'section',
      version,
      importedAt: null,
    });
    await completeTaxonDatabase(database, id, groupCounts.get(id) ?? 0);
  }
}

async function writeSource(
  database: Database,
  { id, kind, archivePath, vernacularArchivePath }: ChecklistSource,
  reporter: BuildReporter,
): Promise<void> {
  const metadata = await readMetadata(archivePath);
  const writer = await createTaxonWriter(database, { id, kind, importedAt: null, ...metadata });
  const skippedCounts = new Map<string, number>();
  const groupCounts = new Map<string | null, number>();
  const batches = readChecklist(archivePath, {
    vernacularOverrides: vernacularArchivePath
      ? await readVernacularsByTaxon(vernacularArchivePath)
      : undefined,
    onRowSkipped: (reason) => incrementCount(skippedCounts, reason),
  });
  let recordCount = 0;
  for await (const names of batches) {
    await writer.addNames(names);
    for (const name of names) incrementCount(groupCounts, name.organismGroup);
    recordCount += names.length;
    reporter.onProgress(id, recordCount);
  }
  if (recordCount === 0)
    throw new Error(
      `${archivePath} has no usable rows; expected a tab-separated, unquoted NameUsage.tsv whose first line names the columns scientificName and status`,
    );
  await writer.completeDatabase();
  reporter.onComplete(id, recordCount, skippedCounts);
  if (kind === 'world') await writeSections(database, metadata.version, groupCounts);
}

/** Writes `sources` to a new, compact database at `outputPath`. */
export function writeReference(
  sources: readonly ChecklistSource[],
  outputPath: string,
  reporter: BuildReporter,
): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const connection = openNodeConnection(path.join(directory, 'scratch.db'));
    try {
      await connection.executeScript(BUILD_PRAGMAS + TAXA_SCHEMA);
      const database = createDatabase(connection);
      // A commit per batch would write the same index pages hundreds of times.
      await database.write(async (transaction) => {
        const inTransaction: Database = { ...database, write: (task) => task(transaction) };
        for (const source of sources) await writeSource(inTransaction, source, reporter);
      });
      await connection.runStatement('VACUUM INTO ?', [outputPath]);
    } finally {
      await connection.close();
    }
  });
}
