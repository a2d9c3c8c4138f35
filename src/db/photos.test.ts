import { buildExcursion, buildFind, buildPhoto, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { listPhotos, type PhotoOrder } from './photos';

async function queryPhotoIds(findId: string | null, order: PhotoOrder, limit?: number) {
  const database = await createTestDatabase({
    excursions: [buildExcursion(), buildExcursion({ id: 'otherExcursion' })],
    finds: [buildFind({ id: 'savedFind' })],
    photos: [
      buildPhoto({ id: 'second', takenAt: 2, findId: 'savedFind' }),
      buildPhoto({ id: 'first', takenAt: 1 }),
      buildPhoto({ id: 'third', takenAt: 3, draftFindId: 'unsavedFind' }),
      buildPhoto({ id: 'unrelated', excursionId: 'otherExcursion' }),
    ],
  });
  const photos = await listPhotos(database, { excursionId: EXCURSION_ID, findId }, order, limit);
  return photos.map((photo) => photo.id);
}

it('lists every photo of an excursion in chronological order', async () => {
  expect(await queryPhotoIds(null, 'oldestFirst')).toEqual(['first', 'second', 'third']);
});

it('lists the newest photos up to the limit', async () => {
  expect(await queryPhotoIds(null, 'newestFirst', 2)).toEqual(['third', 'second']);
});

it('lists the photos of a saved find', async () => {
  expect(await queryPhotoIds('savedFind', 'oldestFirst')).toEqual(['second']);
});

it('lists the photos of an unsaved find', async () => {
  expect(await queryPhotoIds('unsavedFind', 'oldestFirst')).toEqual(['third']);
});
