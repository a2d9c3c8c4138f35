import type { OperationOptions, Progress } from '../async/cancellation';

export interface BackupProgress extends Progress {
  /** What `completedCount` and `totalCount` count. */
  stage: 'records' | 'photos';
}

export type BackupOptions = OperationOptions<BackupProgress>;

/**
 * Starts `stage`. Returns the function that adds to its completed count, which calls `onProgress`
 * at most once per percent so that rendering does not slow the work.
 */
export function startStage(
  stage: BackupProgress['stage'],
  totalCount: number,
  onProgress: BackupOptions['onProgress'],
): (addedCount: number) => void {
  let completedCount = 0;
  let reportedPercent = -1;

  function addProgress(addedCount: number): void {
    completedCount += addedCount;
    const percent = Math.floor((100 * completedCount) / totalCount);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    onProgress?.({ stage, completedCount, totalCount });
  }

  if (totalCount > 0) addProgress(0);
  return addProgress;
}
