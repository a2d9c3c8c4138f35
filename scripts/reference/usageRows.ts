import { readTable } from './coldpArchive';
import { type Classification, CLASSIFICATION_RANKS } from './organismGroups';

const USAGE_FILE_NAME = 'NameUsage.tsv';
const USAGE_COLUMNS = [
  'ID',
  'parentID',
  'status',
  'scientificName',
  'authorship',
  'rank',
  ...CLASSIFICATION_RANKS,
] as const;

/** Ends the traversal of an archive whose parent IDs form a cycle. */
const MAX_LINEAGE_LENGTH = 60;

export type UsageRow = Record<(typeof USAGE_COLUMNS)[number], string>;

export function readUsageRows(archivePath: string): AsyncGenerator<UsageRow[]> {
  return readTable(archivePath, USAGE_FILE_NAME, USAGE_COLUMNS);
}

/**
 * Reads the rows that another row names as its parent, by ID. They are cloned because V8 would
 * otherwise retain the whole chunk of the file that a field was sliced from.
 */
export async function readParentRows(archivePath: string): Promise<Map<string, UsageRow>> {
  const parentIds = new Set<string>();
  for await (const rows of readTable(archivePath, USAGE_FILE_NAME, ['parentID'])) {
    const ids = rows.map((row) => row.parentID).filter(Boolean);
    for (const id of structuredClone(ids)) parentIds.add(id);
  }
  const parentRows = new Map<string, UsageRow>();
  for await (const rows of readUsageRows(archivePath)) {
    const parents = rows.filter((row) => parentIds.has(row.ID));
    for (const parent of structuredClone(parents)) parentRows.set(parent.ID, parent);
  }
  return parentRows;
}

/** Lists `row` and its ancestors. The parent of a synonym is its accepted taxon. */
export function listLineage(row: UsageRow, parentRows: Map<string, UsageRow>): UsageRow[] {
  const lineage = [row];
  let parent = parentRows.get(row.parentID);
  while (parent && lineage.length < MAX_LINEAGE_LENGTH) {
    lineage.push(parent);
    parent = parentRows.get(parent.parentID);
  }
  return lineage;
}

/** Takes each rank from the nearest row of `lineage` that states it or has that rank. */
export function getClassification(lineage: readonly UsageRow[]): Classification {
  const classification = { family: '', order: '', class: '', kingdom: '' };
  for (const row of lineage) {
    for (const rank of CLASSIFICATION_RANKS) {
      classification[rank] ||= row[rank] || (row.rank === rank ? row.scientificName : '');
    }
  }
  return classification;
}
