const SQLITE_DIRECTORY_NAME = 'expo-sqlite';
const TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 50;

async function isUnlocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // Opening a stream needs the lock. An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return true;
  } catch {
    return false;
  }
}

/**
 * After a reload, a busy SQLite worker of the previous page holds its file locks for some seconds,
 * and expo-sqlite never recovers from a failed first open. Gives up after `TIMEOUT_MS`, as when
 * another tab has the preview open.
 */
export async function waitForDatabaseLocks(): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(SQLITE_DIRECTORY_NAME, { create: true });
  for await (const entry of directory.values()) {
    while (entry.kind === 'file' && performance.now() < deadlineMs && !(await isUnlocked(entry))) {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
