import { buildExcursion, buildFind, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import type { Database } from './connection';
import { getExcursionSummary, listExcursionSummaries } from './excursions';

async function listNames(database: Database, filterText: string) {
  return (await listExcursionSummaries(database, filterText, 10)).map(
    (excursion) => excursion.name,
  );
}

it('lists the newest excursion first', async () => {
  const database = await createTestDatabase({
    excursions: [
      buildExcursion({ id: 'a', name: 'April', date: '2027-04-01' }),
      buildExcursion({ id: 'b', name: 'May', date: '2027-05-01' }),
    ],
  });

  expect(await listNames(database, '')).toEqual(['May', 'April']);
});

it('does not count an absence as a species', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind(), buildFind(), buildFind({ scientificName: 'Adonis vernalis', count: 0 })],
  });

  expect(await getExcursionSummary(database, EXCURSION_ID)).toMatchObject({
    findCount: 3,
    speciesCount: 1,
  });
});

it.each(['ISAR', 'äsche', 'asche', 'thymallus'])(
  'finds an excursion by "%s"',
  async (filterText) => {
    const database = await createTestDatabase({
      excursions: [
        buildExcursion({ name: 'Isar' }),
        buildExcursion({ id: 'other', name: 'Heath' }),
      ],
      finds: [buildFind({ scientificName: 'Thymallus thymallus', vernacularDe: 'Äsche' })],
    });

    expect(await listNames(database, filterText)).toEqual(['Isar']);
  },
);

it.each(['*', '?', '[', '%'])('treats "%s" in a filter as text', async (character) => {
  const database = await createTestDatabase({
    excursions: [buildExcursion({ name: `Plot ${character}` }), buildExcursion({ id: 'other' })],
  });

  expect(await listNames(database, character)).toEqual([`Plot ${character}`]);
});
