import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { installReference } from '~/operations/installReference';
import type { ReferenceDatabaseService } from '~/services/referenceDatabase';
import manifest from '../../assets/reference/manifest.json';
import { files } from './files';
import { openSqliteConnection } from './sqliteConnection';
import { ensureDirectory, getStorageDirectory } from './storageDirectory';

export const referenceDatabase: ReferenceDatabaseService = {
  async openConnection(onInstallStart) {
    // On iOS only the cache is left out of iCloud backups. A purged copy is installed again.
    const parentDirectory = Platform.OS === 'ios' ? Paths.cache : getStorageDirectory();
    const directory = new Directory(parentDirectory, 'reference');
    const fileName = await installReference(files, {
      manifest,
      directoryUri: directory.uri.replace(/\/$/, ''),
      onInstallStart,
      async copyBundledFile(targetUri) {
        ensureDirectory(directory);
        await new File(Paths.bundle, 'reference.db').copy(new File(targetUri));
      },
    });
    return openSqliteConnection(fileName, directory.uri);
  },
};
