import { createStore, type StoreApi } from 'zustand';
import type { Database } from '~/db/connection';
import { CancelledError } from '~/lib/async/cancellation';
import {
  type ImportProgress,
  type ImportResult,
  importSpeciesList,
} from '~/operations/speciesImport/importSpeciesList';
import { openSpeciesList, type SpeciesList } from '~/operations/speciesImport/openSpeciesList';
import type { PickedDocument } from '~/services/documentPicker';
import type { Services } from '~/services/services';

/** One fixed path, so that terminated imports leave at most one copy in the cache. */
const LIST_CACHE_PATH = 'species-list';
const INITIAL_PROGRESS: ImportProgress = { stage: 'validating', completedCount: 0, totalCount: 0 };

export interface ImportRequest {
  fileName: string;
  databaseName: string;
  list: SpeciesList;
}

export type ImportJob =
  | { status: 'idle' }
  | { status: 'opening' }
  | { status: 'previewing'; request: ImportRequest }
  | { status: 'running'; name: string; progress: ImportProgress; isCancelling: boolean }
  | { status: 'completed'; name: string; result: ImportResult }
  /** `request` is null if the file could not be opened. */
  | { status: 'failed'; name: string; error: unknown; request: ImportRequest | null };

/** The one import at a time. No method rejects: a failure becomes the job's status. */
export interface ImportJobState {
  job: ImportJob;
  /** Takes ownership of `pickedDocument` and prepares its preview. */
  openDocument(pickedDocument: PickedDocument): Promise<void>;
  runImport(database: Database, request: ImportRequest): Promise<void>;
  cancelImport(): void;
  /** Returns a failed import to its preview, with the user's settings. */
  reopenPreview(): void;
  /** Discards a preview, a result or a failure, and deletes the copy of the file. */
  dismissJob(): Promise<void>;
}

function suggestDatabaseName(fileName: string): string {
  return fileName.replace(/\.(csv|tsv|tab|txt)$/i, '').replaceAll('_', ' ');
}

export function createImportJobStore({ files }: Pick<Services, 'files'>): StoreApi<ImportJobState> {
  let abortController: AbortController | null = null;

  // The system purges the cache directory, so a failed deletion needs no report.
  function deleteListFile(): Promise<void> {
    return files.deleteFile(files.getCacheUri(LIST_CACHE_PATH)).catch(() => undefined);
  }

  return createStore<ImportJobState>((set, get) => ({
    job: { status: 'idle' },

    async openDocument({ uri: pickedUri, name: fileName }) {
      set({ job: { status: 'opening' } });
      try {
        const uri = files.getCacheUri(LIST_CACHE_PATH);
        await files.moveFile(pickedUri, uri);
        const list = await openSpeciesList(files, uri);
        const request = { fileName, databaseName: suggestDatabaseName(fileName), list };
        set({ job: { status: 'previewing', request } });
      } catch (error) {
        await deleteListFile();
        set({ job: { status: 'failed', name: fileName, error, request: null } });
      }
    },

    async runImport(database, request) {
      if (get().job.status !== 'previewing') return;
      const { list, databaseName: name } = request;
      abortController = new AbortController();
      const { signal } = abortController;
      function setProgress(progress: ImportProgress): void {
        set({ job: { status: 'running', name, progress, isCancelling: signal.aborted } });
      }

      setProgress(INITIAL_PROGRESS);
      try {
        const options = { signal, onProgress: setProgress };
        const result = await importSpeciesList({ database, files }, list, name, options);
        await deleteListFile();
        set({ job: { status: 'completed', name, result } });
      } catch (error) {
        if (error instanceof CancelledError) await get().dismissJob();
        else set({ job: { status: 'failed', name, error, request } });
      }
    },

    cancelImport() {
      const { job } = get();
      if (job.status !== 'running') return;
      abortController?.abort();
      set({ job: { ...job, isCancelling: true } });
    },

    reopenPreview() {
      const { job } = get();
      if (job.status === 'failed' && job.request) {
        set({ job: { status: 'previewing', request: job.request } });
      }
    },

    dismissJob() {
      set({ job: { status: 'idle' } });
      return deleteListFile();
    },
  }));
}
