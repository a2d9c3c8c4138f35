import type { SharedDirectoryService } from '~/services/sharedDirectory';
import type { FakeEnvironment } from './simulation';

const DIRECTORY_NAME = 'Documents';

export function createFakeSharedDirectory({
  simulation,
  files,
  deliverFile,
}: FakeEnvironment): SharedDirectoryService {
  function getUriInMode(mode: 'fixed' | 'picked'): string | null {
    return simulation.getState().exportDirectory === mode
      ? files.getCacheUri(DIRECTORY_NAME)
      : null;
  }
  return {
    getFixedDirectoryUri: () => getUriInMode('fixed'),
    pickDirectory: async () => getUriInMode('picked'),
    isAccessible: async (directoryUri) => directoryUri === getUriInMode('picked'),
    getDirectoryName: () => DIRECTORY_NAME,
    async addFile(sourceUri, directoryUri) {
      const targetUri = `${directoryUri}/${sourceUri.split(/[\\/]/).pop()}`;
      if ((await files.getByteCount(targetUri)) !== null) return false;
      await files.moveFile(sourceUri, targetUri);
      await deliverFile(targetUri);
      return true;
    },
  };
}
