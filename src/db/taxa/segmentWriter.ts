import { ORGANISM_GROUPS } from '~/lib/entities';
import type { ChecklistName } from '~/lib/taxa/checklist';
import { getNameKey } from '~/lib/taxa/nameKeys';
import {
  getBasePriority,
  getPriority,
  listSearchTerms,
  listSuffixTerms,
  TERM_KINDS,
} from '~/lib/taxa/searchTerms';
import type { SqlValue } from '~/services/sqlite';
import type { Database, Transaction } from '../connection';
import type { NewTaxonDatabase } from './taxonDatabases';

/** The values of a row after `segmentId`, in the schema's column order. */
type Row = SqlValue[];

export interface SegmentWriter {
  bufferName(name: ChecklistName): void;
  /** Writes the buffered names in one transaction. */
  flushNames(): Promise<void>;
}

async function insertSegment(transaction: Transaction, databaseId: string): Promise<number> {
  const segment = await transaction.getFirstRow<{ id: number }>(
    'INSERT INTO segments (databaseId) VALUES (?) RETURNING id',
    [databaseId],
  );
  if (!segment) throw new Error(`no segment was inserted for databaseId ${databaseId}`);
  return segment.id;
}

async function insertRows(
  transaction: Transaction,
  table: string,
  segmentId: number,
  rows: readonly Row[],
): Promise<void> {
  const columns = rows[0]?.map((_value, index) => `value ->> ${index}`);
  if (!columns) return;
  // A name can yield one term twice, as the epithets of Abies alba subsp. alba do.
  await transaction.runStatement(
    `INSERT OR IGNORE INTO ${table} SELECT ?, ${columns.join(', ')} FROM json_each(?)`,
    [segmentId, JSON.stringify(rows)],
  );
}

export function createSegmentWriter(
  database: Database,
  { id: databaseId, kind: databaseKind }: NewTaxonDatabase,
): SegmentWriter {
  const classificationIds = new Map<string, number>();
  const buffers = { classifications: [] as Row[], names: [] as Row[], terms: [] as Row[] };
  let segmentId: number | null = null;
  let nameCount = 0;

  function bufferClassification({ rank, family, kingdom, organismGroup }: ChecklistName): number {
    const key = `${rank}\0${family}\0${kingdom}\0${organismGroup}`;
    let id = classificationIds.get(key);
    if (id === undefined) {
      id = classificationIds.size;
      classificationIds.set(key, id);
      buffers.classifications.push([id, rank, family, kingdom, organismGroup]);
    }
    return id;
  }

  function bufferTerms(name: ChecklistName, nameId: number): void {
    const nameKey = getNameKey(name.scientificName);
    const priority = getPriority(name, nameKey, databaseKind);
    const groupIndex = name.organismGroup && ORGANISM_GROUPS.indexOf(name.organismGroup);
    const terms = listSearchTerms(name, nameKey);
    // Suffixes would triple the duration and size of a large import.
    if (databaseKind !== 'imported') terms.push(...listSuffixTerms(name.vernacularDe));
    for (const { kind, text } of terms) {
      buffers.terms.push([TERM_KINDS[kind], priority, text, nameId, groupIndex, 0]);
    }
    const basePriority = getBasePriority(nameKey);
    if (priority !== basePriority) {
      buffers.terms.push([TERM_KINDS.scientificName, basePriority, nameKey, nameId, groupIndex, 1]);
    }
  }

  return {
    bufferName(name) {
      nameCount += 1;
      buffers.names.push([
        nameCount,
        bufferClassification(name),
        name.scientificName,
        name.author,
        name.acceptedName,
        name.isMisapplied ? 1 : 0,
        name.vernacularDe,
        name.vernacularEn,
      ]);
      bufferTerms(name, nameCount);
    },
    async flushNames() {
      if (buffers.names.length === 0) return;
      await database.write(
        async (transaction) => {
          segmentId ??= await insertSegment(transaction, databaseId);
          for (const [table, rows] of Object.entries(buffers)) {
            await insertRows(transaction, table, segmentId, rows.splice(0));
          }
        },
        { isSilent: true },
      );
    },
  };
}
