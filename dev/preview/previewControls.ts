import { createDatabase, type Database } from '~/db/connection';
import type { Simulation } from '../fakes/simulation';
import { insertRecords, readRecords, type RecordSet } from '../records/recordSet';
import { browserFiles, listFileUris } from './browserFiles';
import { getOpenConnection, waitForWrites } from './browserSqlite';
import { writeSamplePhotoFiles } from './samplePhotoFiles';
import { simulationStore } from './simulationStore';

/** What the control panel, the end-to-end tests and the benchmarks can do to the preview. */
export interface PreviewControls {
  setSimulation(changes: Partial<Simulation>): void;
  /** Stores `records`, with a sample picture for each photo. The app shows them after a reload. */
  insertRecords(records: RecordSet): Promise<void>;
  readRecords(): Promise<Required<RecordSet>>;
  /** Lists the URIs of all files in the storage and cache directories. */
  listFiles(): Promise<string[]>;
  executeScript(sql: string): Promise<void>;
  waitForWrites(): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

function getRecordsDatabase(): Database {
  return createDatabase(getOpenConnection('records.db'));
}

export const previewControls: PreviewControls = {
  setSimulation: (changes) => simulationStore.setState(changes),
  async insertRecords(records) {
    const photos = await writeSamplePhotoFiles(records.photos ?? []);
    await waitForWrites();
    await insertRecords(getRecordsDatabase(), { ...records, photos });
  },
  waitForWrites,
  readRecords: () => waitForWrites().then(() => readRecords(getRecordsDatabase())),
  listFiles: async () => [
    ...(await listFileUris(browserFiles.getStorageUri(''))),
    ...(await listFileUris(browserFiles.getCacheUri(''))),
  ],
  executeScript: (sql) => getOpenConnection('records.db').executeScript(sql),
};
