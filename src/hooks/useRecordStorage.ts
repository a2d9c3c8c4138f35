import { useStore } from 'zustand';
import type { Database } from '~/db/connection';
import type { RecordStorage } from '~/operations/recordStorage';
import { useStores } from '~/stores/context';

export function useRecordStorage(): RecordStorage {
  const storage = useStore(useStores().records, (state) => state.storage);
  if (!storage) throw new Error('useRecordStorage was called before records.db was open');
  return storage;
}

export function useDatabase(): Database {
  return useRecordStorage().database;
}
