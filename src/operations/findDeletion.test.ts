import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildPhoto,
  buildSeries,
} from '../../dev/records/builders';
import { readRecords } from '../../dev/records/recordSet';
import { createTestStorage } from '../../dev/testing/testStorage';
import { writeFileBytes } from './fileStreams';
import { deleteFind, restoreFind } from './findDeletion';

const PHOTO = buildPhoto({ findId: 'find' });
const RECORDS = {
  excursions: [buildExcursion()],
  finds: [buildFind({ id: 'find', values: { own: 'wet' } })],
  attributes: [buildAttribute({ id: 'own', findId: 'find' })],
  photos: [PHOTO],
  series: [buildSeries({ findId: 'find' })],
};

it('keeps the photos with the excursion if asked to', async () => {
  const storage = await createTestStorage(RECORDS);

  await deleteFind(storage, 'find', 'keepPhotos');

  expect((await readRecords(storage.database)).photos).toEqual([{ ...PHOTO, findId: null }]);
});

it('deletes the photo files if asked to', async () => {
  const storage = await createTestStorage(RECORDS);
  const photoUri = storage.files.getStorageUri(PHOTO.fileUri);
  await writeFileBytes(storage.files, photoUri, new Uint8Array(1));

  await deleteFind(storage, 'find', 'deletePhotos');

  expect(await storage.files.getByteCount(photoUri)).toBeNull();
});

it('restores a find with its attributes, photos and series', async () => {
  const storage = await createTestStorage(RECORDS);
  const originalRecords = await readRecords(storage.database);

  await restoreFind(storage.database, await deleteFind(storage, 'find', 'keepPhotos'));

  expect(await readRecords(storage.database)).toEqual(originalRecords);
});
