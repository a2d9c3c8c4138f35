import { buildExcursion, buildFind, buildSite, EXCURSION_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { listExcursionOptions, listMapSpecies, listMarkerRecords } from './mapLists';

it('lists the sites of the markers, then their newest finds up to the limit', async () => {
  const database = await createTestDatabase({
    sites: [buildSite({ id: 'site' })],
    excursions: [buildExcursion()],
    finds: ['a', 'b', 'c', 'd'].map((id, observedAt) => buildFind({ id, observedAt })),
  });

  const records = await listMarkerRecords(database, ['a', 'b', 'c', 'site'], 2);

  expect(records.map(({ id }) => id)).toEqual(['site', 'c', 'b']);
});

describe('listMapSpecies', () => {
  const grayling = { scientificName: 'Thymallus thymallus', vernacularDe: 'Äsche' };
  const records = {
    excursions: [buildExcursion(), buildExcursion({ id: 'other' })],
    finds: [buildFind(), buildFind(grayling), buildFind({ ...grayling, excursionId: 'other' })],
  };

  it('sums the finds of all excursions, most finds first', async () => {
    expect(await listMapSpecies(await createTestDatabase(records), null, '', 10)).toMatchObject([
      { scientificName: 'Thymallus thymallus', findCount: 2 },
      { scientificName: 'Bellis perennis', findCount: 1 },
    ]);
  });

  it("filters one excursion's species by vernacular name", async () => {
    const database = await createTestDatabase(records);

    expect(await listMapSpecies(database, EXCURSION_ID, 'äsche', 10)).toMatchObject([
      { scientificName: 'Thymallus thymallus', findCount: 1 },
    ]);
  });
});

it('offers the active excursion first, then the newest', async () => {
  const database = await createTestDatabase({
    excursions: [
      buildExcursion({ id: 'older', date: '2026-05-01' }),
      buildExcursion({ id: 'newer', date: '2027-05-01' }),
      buildExcursion({ id: 'active', date: '2025-05-01', startedAt: 1 }),
    ],
  });

  const options = await listExcursionOptions(database);

  expect(options.map(({ id }) => id)).toEqual(['active', 'newer', 'older']);
});
