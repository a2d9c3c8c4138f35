import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildSeries,
  buildSite,
  EXCURSION_ID,
  SITE_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { listLinkableFinds, listSeriesSummaries } from './series';

it("lists an excursion's own series, then its site's, and no others", async () => {
  const database = await createTestDatabase({
    sites: [buildSite(), buildSite({ id: 'other' })],
    excursions: [buildExcursion(), buildExcursion({ id: 'other' })],
    series: [
      buildSeries({ id: 'site', name: 'A', siteId: SITE_ID }),
      buildSeries({ id: 'own', name: 'B' }),
      buildSeries({ id: 'otherSite', siteId: 'other' }),
      buildSeries({ id: 'otherExcursion', excursionId: 'other' }),
    ],
  });

  const summaries = await listSeriesSummaries(database, {
    excursionId: EXCURSION_ID,
    siteId: SITE_ID,
  });

  expect(summaries).toMatchObject([
    { id: 'own', siteName: null, recentSamples: [] },
    { id: 'site', siteName: 'Gravel pit', recentSamples: [] },
  ]);
});

it('summarizes a series with its latest 30 values, newest first', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    series: [buildSeries()],
    measurements: Array.from({ length: 40 }, (_, index) =>
      buildMeasurement({ at: -index, value: index + 0.1 }),
    ),
  });

  const [summary] = await listSeriesSummaries(database, {
    excursionId: EXCURSION_ID,
    siteId: null,
  });

  const values = summary!.recentSamples.map(({ value }) => value);
  expect([values[0], values.at(-1)]).toEqual([0.1, 29.1]);
});

it('offers no absence as the find of a series', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion()],
    finds: [buildFind({ id: 'uncounted', count: null }), buildFind({ id: 'absent', count: 0 })],
  });

  expect(await listLinkableFinds(database, EXCURSION_ID)).toMatchObject([{ id: 'uncounted' }]);
});
