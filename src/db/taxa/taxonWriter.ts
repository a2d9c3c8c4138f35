import type { ChecklistName } from '~/lib/taxa/checklist';
import type { Database } from '../connection';
import { createSegmentWriter } from './segmentWriter';
import {
  completeTaxonDatabase,
  insertTaxonDatabase,
  type NewTaxonDatabase,
} from './taxonDatabases';

const BATCH_ROW_COUNT = 5_000;
const IMPORT_SEGMENT_ROW_COUNT = 5 * BATCH_ROW_COUNT;

/** Await each call before the next. After a rejection, call `deleteTaxonDatabase`. */
export interface TaxonWriter {
  /** Takes any number of names, and writes them in batches. */
  addNames(names: readonly ChecklistName[]): Promise<void>;
  /** Writes the remaining names and makes the database visible. Returns its record count. */
  completeDatabase(): Promise<number>;
}

export async function createTaxonWriter(
  database: Database,
  taxonDatabase: NewTaxonDatabase,
): Promise<TaxonWriter> {
  await insertTaxonDatabase(database, taxonDatabase);
  let segmentWriter = createSegmentWriter(database, taxonDatabase);
  let recordCount = 0;

  return {
    async addNames(names) {
      for (const name of names) {
        segmentWriter.bufferName(name);
        recordCount += 1;
        if (recordCount % BATCH_ROW_COUNT === 0) await segmentWriter.flushNames();
        // A bundled database is written on a computer, and one segment is the fastest to search.
        if (taxonDatabase.kind === 'imported' && recordCount % IMPORT_SEGMENT_ROW_COUNT === 0) {
          segmentWriter = createSegmentWriter(database, taxonDatabase);
        }
      }
    },
    async completeDatabase() {
      await segmentWriter.flushNames();
      await completeTaxonDatabase(database, taxonDatabase.id, recordCount);
      return recordCount;
    },
  };
}
