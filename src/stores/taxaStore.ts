import { createStore, type StoreApi } from 'zustand';
import type { Services } from '~/services/services';

// TODO: not implemented yet.
export type TaxaState = { openTaxa(): Promise<void> };

export function createTaxaStore(_services: Services): StoreApi<TaxaState> {
  return createStore<TaxaState>(() => ({ openTaxa: async () => undefined }));
}
