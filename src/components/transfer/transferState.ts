import type { OperationOptions, Progress } from '~/lib/async/cancellation';
import type { Archive, JobRequest } from '~/operations/export/exportJob';

/** `stage` and `detail` are translated. */
export interface BuildProgress extends Progress {
  stage: string;
  detail?: string;
}

export interface TransferRequest extends JobRequest {
  /** The subject of the e-mail. */
  subject: string;
  /** Writes the zip at `uri`. Resolves with translated warnings about its content. */
  buildArchive(uri: string, options: OperationOptions<BuildProgress>): Promise<string[]>;
  /** The zip was saved, downloaded, or passed to another app and not known to be discarded. */
  onDelivered?(): void;
}

export interface ServingState {
  phase: 'serving';
  archive: Archive;
  warnings: string[];
  onDownloaded(): void;
}

export interface SavedState {
  phase: 'saved';
  fileName: string;
  byteCount: number;
  directoryUri: string;
  warnings: string[];
}

export type TransferState =
  | { phase: 'idle' }
  | { phase: 'building'; progress: BuildProgress }
  | ServingState
  | SavedState
  | { phase: 'failed'; error: unknown; request: TransferRequest };
