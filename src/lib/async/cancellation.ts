/** Thrown by an operation whose `AbortSignal` was aborted. */
export class CancelledError extends Error {
  constructor() {
    super('operation cancelled by its AbortSignal');
    this.name = 'CancelledError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** The last parameter of every long-running operation. */
export interface OperationOptions<OperationProgress = Progress> {
  onProgress?: (progress: OperationProgress) => void;
  signal?: AbortSignal;
}
