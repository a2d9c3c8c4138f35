import { cpSync, readdirSync, rmSync } from 'node:fs';
import { createPendingPhoto } from '~/lib/photos/pendingPhoto';
import type { ImageResizer } from '~/services/imageResizer';
import { buildExcursion, buildFind, buildFix, EXCURSION_ID } from '../../dev/records/builders';
import { insertRecords, readRecords } from '../../dev/records/recordSet';
import { writeTestCapture } from '../../dev/testing/testCapture';
import { createFakeImageResizer } from '../../dev/fakes/imageResizer';
import { createTestDirectory, createTestStorage } from '../../dev/testing/testStorage';
import { deleteExcursion } from './excursions';
import { discardFindDraft } from './findDeletion';
import { saveFind } from './findForm';
import { deletePhoto, savePhoto, stagePhoto } from './photos';
import { createRecordStorage } from './recordStorage';

const FIND = buildFind({ id: 'find' });
const DISTANT_FIX = buildFix({ lat: 48.5, lon: 11.9 });

function listJpegFiles(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.endsWith('.jpg'));
}

/** Stages one photo for `FIND`, which is not saved yet. */
async function createStagedPhoto(captureBytes?: Uint8Array) {
  const directory = createTestDirectory();
  const storage = await createTestStorage({ excursions: [buildExcursion()] }, directory);
  const scope = { excursionId: EXCURSION_ID, findId: FIND.id };
  const photo = createPendingPhoto(scope, DISTANT_FIX, DISTANT_FIX.timestampMs);
  await stagePhoto(storage, photo, await writeTestCapture(storage.files, captureBytes));

  function saveStagedPhoto(runDuringResize?: () => Promise<unknown>): Promise<void> {
    const imageResizer: ImageResizer = {
      async resizeImage(uri) {
        const image = await createFakeImageResizer(storage).resizeImage(uri);
        await runDuringResize?.();
        return image;
      },
    };
    return savePhoto(storage, imageResizer, photo);
  }

  const readPhotos = async () => (await readRecords(storage.database)).photos;
  return { directory, storage, photo, saveStagedPhoto, readPhotos };
}

describe('savePhoto', () => {
  it('stores the relative path, size and position', async () => {
    const { photo, saveStagedPhoto, readPhotos } = await createStagedPhoto();

    await saveStagedPhoto();

    expect(await readPhotos()).toMatchObject([
      { fileUri: `photos/${photo.id}.jpg`, byteCount: 4, width: 2048, lat: 48.5, lon: 11.9 },
    ]);
  });

  it('leaves neither the original nor a temporary file', async () => {
    const { directory, photo, saveStagedPhoto } = await createStagedPhoto();

    await saveStagedPhoto();

    expect(listJpegFiles(directory)).toEqual([`storage/photos/${photo.id}.jpg`]);
  });

  it('links the photo to the draft of an unsaved find', async () => {
    const { saveStagedPhoto, readPhotos } = await createStagedPhoto();

    await saveStagedPhoto();

    expect(await readPhotos()).toMatchObject([{ findId: null, draftFindId: 'find' }]);
  });

  it('links the photo to a find that is saved during the resize', async () => {
    const { storage, saveStagedPhoto, readPhotos } = await createStagedPhoto();

    await saveStagedPhoto(() => saveFind(storage.database, FIND));

    expect(await readPhotos()).toMatchObject([{ findId: 'find', draftFindId: null }]);
  });

  it('leaves the find unchanged by a photo taken 30 km away', async () => {
    const { storage, saveStagedPhoto } = await createStagedPhoto();
    await insertRecords(storage.database, { finds: [FIND] });

    await saveStagedPhoto();

    expect((await readRecords(storage.database)).finds).toEqual([FIND]);
  });

  it('drops a photo whose draft is discarded with its photos during the resize', async () => {
    const { directory, storage, saveStagedPhoto, readPhotos } = await createStagedPhoto();

    await saveStagedPhoto(() => discardFindDraft(storage, FIND.id, 'deletePhotos'));

    expect(await readPhotos()).toEqual([]);
    expect(listJpegFiles(directory)).toEqual([]);
  });

  it('drops a photo whose excursion is deleted before the resize', async () => {
    const { directory, storage, saveStagedPhoto } = await createStagedPhoto();
    await deleteExcursion(storage, EXCURSION_ID);

    await saveStagedPhoto();

    expect(listJpegFiles(directory)).toEqual([]);
  });

  it('rejects a truncated JPEG and keeps only the original', async () => {
    const truncatedJpeg = Uint8Array.of(0xff, 0xd8, 0x00);
    const { directory, photo, saveStagedPhoto, readPhotos } =
      await createStagedPhoto(truncatedJpeg);

    await expect(saveStagedPhoto()).rejects.toThrow('truncated after 3 bytes');

    expect(await readPhotos()).toEqual([]);
    expect(listJpegFiles(directory)).toEqual([`storage/photos/${photo.id}.original.jpg`]);
  });

  it('keeps only the original if the row cannot be inserted', async () => {
    const { directory, storage, photo, saveStagedPhoto } = await createStagedPhoto();
    await storage.database.write((transaction) =>
      transaction.executeScript(`CREATE TRIGGER failInsert BEFORE INSERT ON photos
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
    );

    await expect(saveStagedPhoto()).rejects.toThrow('disk is full');

    expect(listJpegFiles(directory)).toEqual([`storage/photos/${photo.id}.original.jpg`]);
  });
});

it('finishes deleting the files of an excursion after a termination', async () => {
  const { directory, storage, saveStagedPhoto } = await createStagedPhoto();
  await saveStagedPhoto();
  await deleteExcursion({ ...storage, deleteOrphanedFiles: async () => undefined }, EXCURSION_ID);
  expect(listJpegFiles(directory)).toHaveLength(1);

  await createRecordStorage(storage.database, storage.files).deleteOrphanedFiles();

  expect(listJpegFiles(directory)).toEqual([]);
});

describe('after the storage directory moves', () => {
  async function createMovedPhoto() {
    const { directory: oldDirectory, photo, saveStagedPhoto } = await createStagedPhoto();
    await saveStagedPhoto();
    const directory = createTestDirectory();
    cpSync(oldDirectory, directory, { recursive: true });
    rmSync(`${oldDirectory}/storage/photos`, { recursive: true });
    return { directory, photoId: photo.id, storage: await createTestStorage({}, directory) };
  }

  it('resolves the stored path to the file', async () => {
    const { database, files } = (await createMovedPhoto()).storage;

    const [photo] = (await readRecords(database)).photos;

    expect(await files.getByteCount(files.getStorageUri(photo!.fileUri))).toBe(4);
  });

  it('deletes the file with its photo', async () => {
    const { directory, storage, photoId } = await createMovedPhoto();

    await deletePhoto(storage, photoId);

    expect(listJpegFiles(directory)).toEqual([]);
  });
});
