import fc from 'fast-check';
import { buildExcursion, buildFind, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { upsertFind } from './finds';
import { listRecordedSpecies, listSpeciesTotals } from './speciesTotals';
import { deleteEntity } from './table';
import { EXCURSIONS, FINDS } from './tables';

it('counts homonyms of different kingdoms separately', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: ['Animalia', 'Plantae'].map((kingdom) =>
      buildFind({ scientificName: 'Oenanthe', kingdom }),
    ),
  });

  expect(await listSpeciesTotals(database, EXCURSION_ID)).toHaveLength(2);
});

it('lists the most recently recorded species first', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [
      buildFind({ scientificName: 'Adonis vernalis', createdAt: 1 }),
      buildFind({ scientificName: 'Carex humilis', createdAt: 2 }),
    ],
  });

  const species = await listRecordedSpecies(database, 10);

  expect(species.map(({ scientificName }) => scientificName)).toEqual([
    'Carex humilis',
    'Adonis vernalis',
  ]);
});

it('removes the species of a deleted excursion from the history', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind()],
  });

  await database.write((transaction) => deleteEntity(transaction, EXCURSIONS, EXCURSION_ID));

  expect(await database.getRows('SELECT * FROM recordedSpecies')).toEqual([]);
});

it('keeps the totals equal to a recount after any sequence of writes', async () => {
  const database = await createTestDatabase({ excursions: [buildExcursion()] });
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    scientificName: fc.constantFrom('Adonis vernalis', 'Carex humilis'),
    count: fc.option(fc.nat(2)),
    isDeletion: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change), async (changes) => {
      await database.write(async (transaction) => {
        for (const { isDeletion, ...fields } of changes) {
          await (isDeletion
            ? deleteEntity(transaction, FINDS, fields.id)
            : upsertFind(transaction, buildFind(fields)));
        }
      });

      expect(
        await database.getRows(
          'SELECT scientificName, findCount, presenceCount, individualCount FROM excursionSpecies ORDER BY 1',
        ),
      ).toEqual(
        await database.getRows(
          `SELECT scientificName, count(*) AS findCount, sum(count IS NOT 0) AS presenceCount,
             coalesce(sum(count), 0) AS individualCount
           FROM finds GROUP BY 1 ORDER BY 1`,
        ),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
