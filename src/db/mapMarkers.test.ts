import {
  buildExcursion,
  buildFind,
  buildSite,
  buildTemplate,
  EXCURSION_ID,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getLatestFindCoordinates, loadMapContent } from './mapMarkers';

const NO_FILTER = { excursionId: null, species: null };
const excursions = [buildExcursion()];

it('keeps a find at longitude 0 and counts the finds without a position', async () => {
  const finds = [buildFind({ id: 'a', lat: 51.48, lon: 0 }), buildFind({ lat: null, lon: null })];
  const database = await createTestDatabase({ excursions, finds });

  expect(await loadMapContent(database, NO_FILTER)).toMatchObject({
    markers: [{ id: 'a', kind: 'presence', lat: 51.48, lon: 0, colorIndex: 0 }],
    legendEntries: [{ name: 'Basic find', colorIndex: 0, markerCount: 1 }],
    omittedFindCount: 1,
  });
});

it('keeps seven decimal places of negative coordinates', async () => {
  const finds = [buildFind({ lat: -33.8567844, lon: -179.9999999 })];
  const database = await createTestDatabase({ excursions, finds });

  const { markers } = await loadMapContent(database, NO_FILTER);

  expect(markers).toMatchObject([{ lat: -33.8567844, lon: -179.9999999 }]);
});

it.each([
  [0, 'absence'],
  [null, 'presence'],
  [3, 'presence'],
])('treats count %s as %s', async (count, kind) => {
  const database = await createTestDatabase({ excursions, finds: [buildFind({ count })] });

  expect((await loadMapContent(database, NO_FILTER)).markers).toMatchObject([{ kind }]);
});

it("limits an excursion's map to its finds and its site, in their usual colour", async () => {
  const database = await createTestDatabase({
    templates: [buildTemplate()],
    sites: [buildSite({ id: 'ownSite' }), buildSite({ id: 'otherSite' })],
    excursions: [buildExcursion({ siteId: 'ownSite' }), buildExcursion({ id: 'other' })],
    finds: [buildFind({ excursionId: 'other' }), buildFind({ id: 'a', templateId: TEMPLATE_ID })],
  });

  const { markers } = await loadMapContent(database, { excursionId: EXCURSION_ID, species: null });

  expect(markers).toMatchObject([
    { id: 'ownSite', kind: 'site' },
    { id: 'a', colorIndex: 1 },
  ]);
});

it('omits a site without a position', async () => {
  const database = await createTestDatabase({ sites: [buildSite({ lat: null, lon: null })] });

  expect((await loadMapContent(database, NO_FILTER)).markers).toEqual([]);
});

it('filters by species without its homonym or any site', async () => {
  const species = { scientificName: 'Oenanthe', kingdom: 'Animalia' };
  const finds = [buildFind({ id: 'bird', ...species }), buildFind({ scientificName: 'Oenanthe' })];
  const database = await createTestDatabase({ sites: [buildSite()], excursions, finds });

  const { markers } = await loadMapContent(database, { excursionId: null, species });

  expect(markers).toMatchObject([{ id: 'bird' }]);
});

it('returns the coordinates of the latest find that has a position', async () => {
  const finds = [buildFind(), buildFind({ lat: 50, lon: 8 }), buildFind({ lat: null, lon: null })];
  const database = await createTestDatabase({ excursions, finds });

  expect(await getLatestFindCoordinates(database)).toEqual({ lat: 50, lon: 8 });
});
