import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';
import { openSqliteConnection } from '~/adapters/sqliteConnection';
import type { ReferenceDatabaseService } from '~/services/referenceDatabase';
import manifest from '../../assets/reference/manifest.json';
import assetId from '../../assets/reference/reference.db';
import { simulationStore } from './simulationStore';

const FILE_NAME = 'reference.db';

/** The browser's SQLite cannot rename a file, so this entry marks the copy as complete. */
const INSTALLED_VERSION_KEY = 'installedReferenceVersion';

async function installDatabase(): Promise<void> {
  localStorage.removeItem(INSTALLED_VERSION_KEY);
  await deleteDatabaseAsync(FILE_NAME);
  await deleteDatabaseAsync(`${FILE_NAME}-journal`);
  if (simulationStore.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
  await importDatabaseFromAssetAsync(FILE_NAME, { assetId });
  localStorage.setItem(INSTALLED_VERSION_KEY, manifest.version);
}

export const referenceDatabase: ReferenceDatabaseService = {
  async openConnection(onInstallStart) {
    if (localStorage.getItem(INSTALLED_VERSION_KEY) !== manifest.version) {
      onInstallStart();
      await installDatabase();
    }
    return openSqliteConnection(FILE_NAME);
  },
};
