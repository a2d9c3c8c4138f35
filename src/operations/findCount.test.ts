import { buildExcursion, buildFind } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getFind } from '~/db/finds';
import { incrementFindCount } from './quickEntry';

it('raises an uncounted find to 1', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind({ id: 'find', count: null })],
  });

  expect(await incrementFindCount(database, 'find')).toEqual({ previousCount: null, count: 1 });
});

it('adds ten concurrent increments', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind({ id: 'find', count: 1 })],
  });

  await Promise.all(Array.from({ length: 10 }, () => incrementFindCount(database, 'find')));

  expect((await getFind(database, 'find'))?.count).toBe(11);
});
