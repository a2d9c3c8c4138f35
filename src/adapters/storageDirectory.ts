import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Returns the private directory for databases and photos. On iOS, file sharing exposes all of
 * Documents for deletion, and `Paths` has no entry for Application Support.
 */
export function getStorageDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support')
    : Paths.document;
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}
