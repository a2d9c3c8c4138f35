import { buildExcursion, buildFind, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { MS_PER_HOUR } from '~/lib/time/localTime';
import {
  activateExcursion,
  endActiveExcursion,
  endIdleExcursion,
  getActiveExcursion,
  hasIdleExcursion,
} from './activeExcursion';
import { getExcursion } from './excursions';

const ACTIVE_EXCURSION = buildExcursion({ startedAt: 0, updatedAt: 0 });

it('ends the active excursion when another starts', async () => {
  const database = await createTestDatabase({
    excursions: [ACTIVE_EXCURSION, buildExcursion({ id: 'second' })],
  });

  await database.write((transaction) => activateExcursion(transaction, 'second', 5000));

  expect((await getExcursion(database, EXCURSION_ID))?.endedAt).toBe(5000);
});

it('ends no excursion before its start if the clock was set back', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion({ startedAt: 5000, updatedAt: 5000 })],
  });

  await database.write((transaction) => endActiveExcursion(transaction, 1000));

  expect((await getExcursion(database, EXCURSION_ID))?.endedAt).toBe(5000);
});

it('keeps the start time of a resumed excursion', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion({ startedAt: 1000, endedAt: 2000 })],
  });

  await database.write((transaction) => activateExcursion(transaction, EXCURSION_ID, 5000));

  expect((await getActiveExcursion(database))?.startedAt).toBe(1000);
});

it('ends an excursion at its last find after 12 idle hours', async () => {
  const database = await createTestDatabase({
    excursions: [ACTIVE_EXCURSION],
    finds: [buildFind({ observedAt: MS_PER_HOUR })],
  });

  await database.write((transaction) => endIdleExcursion(transaction, 13 * MS_PER_HOUR));

  expect((await getExcursion(database, EXCURSION_ID))?.endedAt).toBe(MS_PER_HOUR);
});

it('is not idle within 12 hours of the last find', async () => {
  const database = await createTestDatabase({
    excursions: [ACTIVE_EXCURSION],
    finds: [buildFind({ observedAt: 2 * MS_PER_HOUR })],
  });

  expect(await hasIdleExcursion(database, 13 * MS_PER_HOUR)).toBe(false);
});

it('is not idle just after an old excursion was resumed', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion({ startedAt: 0, endedAt: 1, updatedAt: 1 })],
  });

  await database.write((transaction) =>
    activateExcursion(transaction, EXCURSION_ID, 100 * MS_PER_HOUR),
  );

  expect(await hasIdleExcursion(database, 101 * MS_PER_HOUR)).toBe(false);
});
