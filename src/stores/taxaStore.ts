import { createStore, type StoreApi } from 'zustand';
import type { Database } from '~/db/connection';
import { openImportedDatabase, openReferenceDatabase, type TaxonStorage } from '~/db/taxa/schema';
import { deleteIncompleteDatabases } from '~/db/taxa/taxonDatabases';
import type { Services } from '~/services/services';

export interface TaxaState {
  status: 'closed' | 'opening' | 'installing' | 'ready' | 'failed';
  /** Null until `status` is `ready`. */
  storage: TaxonStorage | null;
  /** Why the last attempt to open failed, or null. */
  error: unknown;
  /** Opens both files, installing `reference.db` if necessary. Call it again to retry. */
  openTaxa(): Promise<void>;
}

export function createTaxaStore({
  sqlite,
  referenceDatabase,
}: Pick<Services, 'sqlite' | 'referenceDatabase'>): StoreApi<TaxaState> {
  let reference: Database | null = null;

  return createStore<TaxaState>((set, get) => ({
    status: 'closed',
    storage: null,
    error: null,
    async openTaxa() {
      if (get().status !== 'closed' && get().status !== 'failed') return;
      set({ status: 'opening', error: null });
      try {
        reference ??= await openReferenceDatabase(
          await referenceDatabase.openConnection(() => set({ status: 'installing' })),
        );
        const imported = await openImportedDatabase(sqlite);
        // Incomplete databases are invisible, so a failed deletion can wait for the next start.
        const deletion = deleteIncompleteDatabases(imported).catch(() => undefined);
        set({ status: 'ready', storage: { reference, imported } });
        await deletion;
      } catch (error) {
        set({ status: 'failed', error });
      }
    },
  }));
}
