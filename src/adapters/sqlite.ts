import { Directory } from 'expo-file-system';
import type { SqliteService } from '~/services/sqlite';
import { openSqliteConnection } from './sqliteConnection';
import { ensureDirectory, getStorageDirectory } from './storageDirectory';

export const sqlite: SqliteService = {
  async openConnection(fileName) {
    const directory = ensureDirectory(new Directory(getStorageDirectory(), 'databases'));
    return openSqliteConnection(fileName, directory.uri);
  },
};
