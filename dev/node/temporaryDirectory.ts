import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'fundort-'));
}

export function removeDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Runs `task` with a new directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryDirectory();
  try {
    return await task(directory);
  } finally {
    removeDirectory(directory);
  }
}
