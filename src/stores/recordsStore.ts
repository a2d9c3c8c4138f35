import { createStore, type StoreApi } from 'zustand';
import { openRecordsDatabase } from '~/db/recordsDatabase';
import { createRecordStorage, type RecordStorage } from '~/operations/recordStorage';
import type { Services } from '~/services/services';

export interface RecordsState {
  /** Null until `records.db` is open. */
  storage: RecordStorage | null;
  /** Why the last attempt to open failed, or null. */
  error: unknown;
  openRecords(): Promise<void>;
}

export function createRecordsStore({
  sqlite,
  files,
}: Pick<Services, 'sqlite' | 'files'>): StoreApi<RecordsState> {
  return createStore<RecordsState>((set, get) => ({
    storage: null,
    error: null,
    async openRecords() {
      if (get().storage) return;
      set({ error: null });
      try {
        set({ storage: createRecordStorage(await openRecordsDatabase(sqlite), files) });
      } catch (error) {
        set({ error });
      }
    },
  }));
}
