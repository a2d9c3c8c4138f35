import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { SharedDirectoryService } from '~/services/sharedDirectory';

// Android 11 and later refuse the storage root and Download, so the picker opens in Documents.
const ANDROID_DOCUMENTS_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADocuments';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

// The URI of a file in a picked directory cannot be derived from the file's name.
function findEntry(directory: Directory, name: string): File | Directory | undefined {
  return directory.list().find((entry) => entry.name === name);
}

// Garbage collection can close a handle on a picked file during a write; `copy` streams natively.
async function copyToPickedDirectory(source: File, directory: Directory): Promise<boolean> {
  try {
    await source.copy(directory);
    const copy = findEntry(directory, source.name);
    if (copy && copy.size !== source.size)
      throw new Error(`copy of ${source.name} has ${copy.size} of ${source.size} bytes`);
    return true;
  } catch (error) {
    // Some storage providers have URIs without file names, so `findEntry` misses their files.
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    findEntry(directory, source.name)?.delete();
    throw error;
  }
}

export const sharedDirectory: SharedDirectoryService = {
  // On Android, `Paths.document` is private storage that a computer cannot see.
  getFixedDirectoryUri: () => (Platform.OS === 'ios' ? Paths.document.uri : null),

  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync(ANDROID_DOCUMENTS_URI)).uri;
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
      throw error;
    }
  },

  isAccessible: async (directoryUri) => new Directory(directoryUri).exists,

  // A top-level directory's name starts with its volume, as in `primary:Documents`.
  getDirectoryName: (directoryUri) => new Directory(directoryUri).name.replace(/^.*:(?=.)/, ''),

  async addFile(sourceUri, directoryUri) {
    const source = new File(sourceUri);
    const directory = new Directory(directoryUri);
    if (findEntry(directory, source.name)) return false;
    if (Platform.OS === 'android') return copyToPickedDirectory(source, directory);
    await source.move(directory);
    return true;
  },
};
