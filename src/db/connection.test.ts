import { buildExcursion, buildFind, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { Database } from './connection';
import { getExcursion, upsertExcursion } from './excursions';
import { upsertFind } from './finds';

function writeAndFail(database: Database) {
  return database
    .write(async (transaction) => {
      await upsertExcursion(transaction, buildExcursion());
      await yieldToEventLoop();
      throw new Error('injected failure');
    })
    .catch(() => undefined);
}

it('rolls back a transaction that rejects', async () => {
  const database = await createTestDatabase();

  await writeAndFail(database);

  expect(await getExcursion(database, EXCURSION_ID)).toBeNull();
});

it('hides an open transaction from a concurrent read', async () => {
  const database = await createTestDatabase();

  const [, excursion] = await Promise.all([
    writeAndFail(database),
    getExcursion(database, EXCURSION_ID),
  ]);

  expect(excursion).toBeNull();
});

it('commits a write that overlaps a failing one', async () => {
  const database = await createTestDatabase();

  await Promise.all([
    writeAndFail(database),
    database.write((transaction) => upsertExcursion(transaction, buildExcursion({ id: 'second' }))),
  ]);

  expect(await getExcursion(database, 'second')).toMatchObject({ id: 'second' });
});

it('enforces foreign keys', async () => {
  const database = await createTestDatabase();

  await expect(
    database.write((transaction) => upsertFind(transaction, buildFind())),
  ).rejects.toThrow('FOREIGN KEY');
});

it.each([
  [false, 1],
  [true, 0],
])('with isSilent %s, notifies a subscriber %d times', async (isSilent, expectedCount) => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((transaction) => upsertExcursion(transaction, buildExcursion()), {
    isSilent,
  });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
