import type { FileService } from '~/services/files';
import type { ReferenceManifest } from '~/services/referenceDatabase';

export interface InstallOptions {
  manifest: ReferenceManifest;
  /** A directory that holds nothing but the installed database. */
  directoryUri: string;
  /** Copies the bundled file to `targetUri`, and creates the parent directory. */
  copyBundledFile(targetUri: string): Promise<void>;
  onInstallStart(): void;
}

/**
 * Installs the bundled database unless this version is there, and returns its file name. Only a
 * complete copy gets that name, so an interrupted installation is repeated at the next start.
 */
export async function installReference(
  files: FileService,
  { manifest, directoryUri, copyBundledFile, onInstallStart }: InstallOptions,
): Promise<string> {
  const fileName = `reference-${manifest.version}.db`;
  const installedUri = `${directoryUri}/${fileName}`;
  const partialUri = `${installedUri}.partial`;
  if ((await files.getByteCount(installedUri)) === manifest.byteCount) return fileName;

  onInstallStart();
  // Older versions go first, so that the phone never needs the space for two.
  await files.deleteDirectory(directoryUri);
  try {
    await copyBundledFile(partialUri);
    const byteCount = await files.getByteCount(partialUri);
    if (byteCount !== manifest.byteCount) {
      throw new Error(
        `the copy of reference.db has ${byteCount} bytes, expected ${manifest.byteCount}`,
      );
    }
    await files.moveFile(partialUri, installedUri);
    return fileName;
  } finally {
    await files.deleteFile(partialUri);
  }
}
