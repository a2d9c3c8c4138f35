import path from 'node:path';
import { CancelledError } from '~/lib/async/cancellation';
import { createId } from '~/lib/ids';
import { buildExcursion, buildFind, buildPhoto } from '../../../dev/records/builders';
import {
  buildBackupFile,
  createStorageWithFiles,
  readStorageContents,
  writeBackupFile,
} from '../../../dev/testing/testBackups';
import { createTestStorage } from '../../../dev/testing/testStorage';
import { createRecordStorage } from '../recordStorage';
import expectedFixtureContents from './fixtures/backup1.expected.json';
import { previewRestore } from './previewRestore';
import { restoreBackup } from './restoreBackup';

const excursions = [buildExcursion()];
const photo = buildPhoto();
const records = { excursions, photos: [photo] };

// The fixture stands for the backups that users hold. Never regenerate it.
it('restores the frozen backup/1 fixture', async () => {
  const storage = await createTestStorage();

  await restoreBackup(storage, path.join(__dirname, 'fixtures/backup1.zip'));

  expect(await readStorageContents(storage)).toMatchObject(expectedFixtureContents);
});

it('previews the new and the updated records, and changes nothing', async () => {
  const [unchangedFind, editedFind] = [buildFind(), buildFind()];
  const storage = await createTestStorage({
    excursions,
    finds: [unchangedFind, { ...editedFind, updatedAt: 1 }],
  });
  const finds = [unchangedFind, editedFind, buildFind(), buildFind()];
  const contentsBefore = await readStorageContents(storage);

  const { changes } = await previewRestore(storage, await buildBackupFile({ ...records, finds }));

  expect(changes).toMatchObject({
    excursions: { totalCount: 1, newCount: 0, updatedCount: 0 },
    finds: { totalCount: 4, newCount: 2, updatedCount: 1 },
    photos: { totalCount: 1, newCount: 1, updatedCount: 0 },
  });
  expect(await readStorageContents(storage)).toEqual(contentsBefore);
});

describe('photo files', () => {
  it('restores the record of a photo whose file was missing at the backup', async () => {
    const uri = await writeBackupFile(await createTestStorage(records));
    const storage = await createTestStorage();

    const { missingPhotoCount } = await previewRestore(storage, uri);
    await restoreBackup(storage, uri);

    expect(missingPhotoCount).toBe(1);
    expect((await readStorageContents(storage)).photos).toEqual([photo]);
  });

  it('supplies a file that is missing on this phone', async () => {
    const storage = await createTestStorage(records);

    await restoreBackup(storage, await buildBackupFile(records));

    const { photos, photoFiles } = await readStorageContents(storage);
    expect(photoFiles).toEqual({ [path.basename(photos[0]!.fileUri)]: `image of ${photo.id}` });
  });

  it('does not overwrite the file of another photo', async () => {
    const localPhoto = buildPhoto({ fileUri: photo.fileUri });
    const storage = await createStorageWithFiles({ excursions, photos: [localPhoto] });

    await restoreBackup(storage, await buildBackupFile(records));

    const { photos, photoFiles } = await readStorageContents(storage);
    expect(photos.map(({ fileUri }) => photoFiles[path.basename(fileUri)])).toEqual([
      `image of ${localPhoto.id}`,
      `image of ${photo.id}`,
    ]);
  });
});

describe('a photo of an unsaved find', () => {
  const draftFindId = createId();
  const draftRecords = { excursions, photos: [{ ...photo, draftFindId }] };

  it('becomes a photo of the excursion on another phone', async () => {
    const storage = await createTestStorage();

    await restoreBackup(storage, await buildBackupFile(draftRecords));

    expect((await readStorageContents(storage)).photos).toEqual([photo]);
  });

  it('stays with its draft on the same phone', async () => {
    const storage = await createStorageWithFiles(draftRecords);

    await restoreBackup(storage, await writeBackupFile(storage));

    expect((await readStorageContents(storage)).photos).toEqual([{ ...photo, draftFindId }]);
  });
});

describe('an interrupted restore', () => {
  it.each(['photos', 'records'])('changes nothing if cancelled after the %s', async (lastStage) => {
    const storage = await createTestStorage();
    const contentsBefore = await readStorageContents(storage);
    const controller = new AbortController();

    const restore = restoreBackup(storage, await buildBackupFile(records), {
      signal: controller.signal,
      onProgress({ stage, completedCount, totalCount }) {
        if (stage === lastStage && completedCount === totalCount) controller.abort();
      },
    });

    await expect(restore).rejects.toThrow(CancelledError);
    expect(await readStorageContents(storage)).toEqual(contentsBefore);
  });

  it('changes nothing if the disk fills at the second photo', async () => {
    const { database, files } = await createTestStorage();
    const openWriter = jest
      .fn()
      .mockImplementationOnce(files.openWriter)
      .mockRejectedValue(new Error('ENOSPC: no space left on device'));
    const storage = createRecordStorage(database, { ...files, openWriter });
    const contentsBefore = await readStorageContents(storage);
    const uri = await buildBackupFile({ excursions, photos: [photo, buildPhoto()] });

    await expect(restoreBackup(storage, uri)).rejects.toThrow('ENOSPC');

    expect(await readStorageContents(storage)).toEqual(contentsBefore);
  });
});

it('refuses a backup that does not fit the free space', async () => {
  const { database, files } = await createTestStorage();
  const storage = createRecordStorage(database, { ...files, getFreeByteCount: async () => 500 });

  await expect(restoreBackup(storage, await buildBackupFile(records))).rejects.toMatchObject({
    name: 'InsufficientSpaceError',
    freeByteCount: 500,
  });
});
