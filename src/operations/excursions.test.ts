import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildPhoto,
  buildSeries,
  EXCURSION_ID,
} from '../../dev/records/builders';
import { readRecords } from '../../dev/records/recordSet';
import { createTestDatabase, createTestStorage } from '../../dev/testing/testStorage';
import { getActiveExcursion } from '~/db/activeExcursion';
import { getToday } from '~/lib/time/localTime';
import { createExcursion, deleteExcursion, updateExcursion } from './excursions';

it('activates an excursion that is created for today', async () => {
  const database = await createTestDatabase();

  const id = await createExcursion(database, buildExcursion({ date: getToday() }));

  expect((await getActiveExcursion(database))?.id).toBe(id);
});

it('does not activate an excursion for another day', async () => {
  const database = await createTestDatabase();

  await createExcursion(database, buildExcursion({ date: '2020-05-01' }));

  expect(await getActiveExcursion(database)).toBeNull();
});

it('keeps the finds of an edited excursion', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind()],
  });

  await updateExcursion(database, EXCURSION_ID, { name: 'Renamed' });

  expect((await readRecords(database)).finds).toHaveLength(1);
});

it('cascades a deletion to finds, photos, series and measurements', async () => {
  const storage = await createTestStorage({
    excursions: [buildExcursion()],
    finds: [buildFind()],
    photos: [buildPhoto()],
    series: [buildSeries()],
    measurements: [buildMeasurement()],
  });

  await deleteExcursion(storage, EXCURSION_ID);

  expect(await readRecords(storage.database)).toMatchObject({
    excursions: [],
    finds: [],
    photos: [],
    series: [],
    measurements: [],
  });
});
