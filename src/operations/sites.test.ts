import { getActiveExcursion } from '~/db/activeExcursion';
import { countSiteDependents } from '~/db/sites';
import { BASIC_TEMPLATE_ID } from '~/lib/entities';
import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildSeries,
  buildSite,
  buildTemplate,
  SITE_ID,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { readRecords } from '../../dev/records/recordSet';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { deleteSite, saveSite, startVisit } from './sites';

const site = buildSite();

describe('startVisit', () => {
  const defaults = { defaultTemplateId: BASIC_TEMPLATE_ID, defaultObservers: 'J. Okafor' };
  const excursions = [
    buildExcursion({ id: 'first', siteId: SITE_ID, date: '2024-05-12', observers: 'B. Lang' }),
    buildExcursion({
      id: 'last',
      siteId: SITE_ID,
      date: '2025-05-11',
      observers: 'A. Müller',
      templateId: TEMPLATE_ID,
    }),
    buildExcursion({ id: 'planned', siteId: SITE_ID, date: '2999-05-01' }),
  ];

  it("activates a new excursion with the last visit's template and observers", async () => {
    const database = await createTestDatabase({
      templates: [buildTemplate()],
      sites: [site],
      excursions,
    });

    await startVisit(database, site, defaults);

    expect(await getActiveExcursion(database)).toMatchObject({
      name: 'Gravel pit',
      siteId: SITE_ID,
      templateId: TEMPLATE_ID,
      observers: 'A. Müller',
    });
  });

  it("uses the default template if the last visit's is deleted", async () => {
    const templates = [buildTemplate({ deletedAt: 1 })];
    const database = await createTestDatabase({ templates, sites: [site], excursions });

    await startVisit(database, site, defaults);

    expect((await getActiveExcursion(database))?.templateId).toBe(BASIC_TEMPLATE_ID);
  });

  it('uses the default observers for a first visit', async () => {
    const database = await createTestDatabase({ sites: [site] });

    await startVisit(database, site, defaults);

    expect((await getActiveExcursion(database))?.observers).toBe('J. Okafor');
  });

  it('creates no second visit while one is active', async () => {
    const database = await createTestDatabase({ sites: [site] });

    await startVisit(database, site, defaults);
    await startVisit(database, site, defaults);

    expect((await readRecords(database)).excursions).toHaveLength(1);
  });
});

describe('a site with a visit and a series', () => {
  const records = {
    sites: [site],
    excursions: [buildExcursion({ siteId: SITE_ID })],
    finds: [buildFind({ id: 'find' })],
    series: [buildSeries({ siteId: SITE_ID })],
    measurements: [buildMeasurement(), buildMeasurement()],
  };

  it('keeps its dependents when it is edited', async () => {
    const database = await createTestDatabase(records);

    await saveSite(database, { ...site, name: 'Renamed' }, site);

    expect(await countSiteDependents(database, SITE_ID)).toEqual({
      seriesCount: 1,
      valueCount: 2,
      visitCount: 1,
    });
  });

  it('is deleted with its series, and leaves its excursions', async () => {
    const database = await createTestDatabase(records);

    await deleteSite(database, SITE_ID);

    expect(await readRecords(database)).toMatchObject({
      sites: [],
      series: [],
      measurements: [],
      excursions: [{ siteId: null }],
      finds: [{ id: 'find' }],
    });
  });
});
