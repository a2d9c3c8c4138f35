import { createId } from '~/lib/ids';
import { writeFileBytes } from '~/operations/fileStreams';
import type { FileService } from '~/services/files';

/** A JPEG's start and end markers, with no image between them. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Writes a file into the cache directory, as the camera does, and returns its URI. */
export async function writeTestCapture(
  files: FileService,
  bytes: Uint8Array = EMPTY_JPEG,
): Promise<string> {
  const uri = files.getCacheUri(`${createId()}.jpg`);
  await writeFileBytes(files, uri, bytes);
  return uri;
}
