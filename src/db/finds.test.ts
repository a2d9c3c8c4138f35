import { buildExcursion, buildFind, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getFind, getFindSequence, listFindSummaries } from './finds';

it('reads a find back unchanged', async () => {
  const find = buildFind({
    lat: 51.48,
    lon: 0,
    count: 0,
    values: { height: -0.5, isFlowering: false },
    notes: "'; DROP TABLE finds; --",
  });
  const database = await createTestDatabase({ excursions: [buildExcursion()], finds: [find] });

  expect(await getFind(database, find.id)).toEqual(find);
});

it('steps through finds that share one time', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: ['a', 'b', 'c'].map((id) => buildFind({ id })),
  });

  expect(await getFindSequence(database, 'b')).toEqual({
    index: 1,
    findCount: 3,
    previousFindId: 'a',
    nextFindId: 'c',
  });
});

it.each([50, 5000])('lists a page of %d finds with one query', async (findCount) => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: Array.from({ length: findCount }, () => buildFind()),
  });
  const getRows = jest.spyOn(database, 'getRows');

  await listFindSummaries(database, EXCURSION_ID, '', 50);

  expect(getRows).toHaveBeenCalledTimes(1);
});
