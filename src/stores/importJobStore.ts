import { createStore, type StoreApi } from 'zustand';
import type { Services } from '~/services/services';

// TODO: not implemented yet.
export type ImportJobState = object;

export function createImportJobStore(_services: Services): StoreApi<ImportJobState> {
  return createStore<ImportJobState>(() => ({}));
}
