import type { Services } from '~/services/services';
import { type Archive, getJobDirectory } from './exportJob';

/**
 * Puts `archive` into the shared directory and returns its name there, which has a numbered suffix
 * if the directory already holds a file named `archive.fileName`.
 */
export async function saveArchive(
  { files, sharedDirectory }: Pick<Services, 'files' | 'sharedDirectory'>,
  archive: Archive,
  directoryUri: string,
): Promise<string> {
  let { uri, fileName } = archive;
  for (let suffix = 2; !(await sharedDirectory.addFile(uri, directoryUri)); suffix += 1) {
    fileName = archive.fileName.replace(/(\.zip)?$/, `_${suffix}.zip`);
    const renamedUri = files.getCacheUri(`${getJobDirectory(archive.jobId)}/${fileName}`);
    await files.moveFile(uri, renamedUri);
    uri = renamedUri;
  }
  return fileName;
}
