import { CHECKLIST_DIRECTORY, REFERENCE_DIRECTORY } from './referenceFiles';
import { updateReference } from './updateReference';
import type { BuildReporter } from './writeReference';

const PROGRESS_INTERVAL_MS = 10_000;

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Reports on standard error, which keeps the output of `taxa:search` valid JSON. */
function createConsoleReporter(): BuildReporter {
  let lastProgressMs = 0;
  return {
    onProgress(databaseId, recordCount) {
      if (Date.now() - lastProgressMs < PROGRESS_INTERVAL_MS) return;
      lastProgressMs = Date.now();
      console.error(
        `Building reference.db: ${databaseId}, ${formatCount(recordCount)} names so far`,
      );
    },
    onComplete(databaseId, recordCount, skippedCounts) {
      const skippedCount = [...skippedCounts.values()].reduce((sum, count) => sum + count, 0);
      console.error(
        `${databaseId}: ${formatCount(recordCount)} names, ${formatCount(skippedCount)} skipped`,
      );
      skippedCounts.forEach((count, reason) =>
        console.error(`  ${formatCount(count)} skipped: ${reason}`),
      );
    },
  };
}

/** Brings the repository's `reference.db` up to date, and prints the progress. */
export function runReferenceBuild(worldArchivePath?: string): Promise<'built' | 'current'> {
  return updateReference({
    checklistDirectory: CHECKLIST_DIRECTORY,
    outputDirectory: REFERENCE_DIRECTORY,
    worldArchivePath,
    reporter: createConsoleReporter(),
  });
}
