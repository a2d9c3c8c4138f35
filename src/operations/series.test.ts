import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildSeries,
  buildSite,
  EXCURSION_ID,
  SERIES_ID,
  SITE_ID,
} from '../../dev/records/builders';
import { readRecords } from '../../dev/records/recordSet';
import { createTestDatabase, createTestStorage } from '../../dev/testing/testStorage';
import { deleteExcursion } from './excursions';
import { deleteFind } from './findDeletion';
import { deleteSeries, saveSeries } from './series';

describe('saveSeries', () => {
  const fields = { name: 'Gauge', parameter: 'Level', unit: 'cm', siteId: SITE_ID, findId: null };

  it('makes the linked site the site of an excursion that has none', async () => {
    const database = await createTestDatabase({
      sites: [buildSite()],
      excursions: [buildExcursion()],
    });

    await saveSeries(database, { fields, savedSeries: null, excursionId: EXCURSION_ID });

    expect(await readRecords(database)).toMatchObject({
      excursions: [{ siteId: SITE_ID }],
      series: [{ siteId: SITE_ID, excursionId: null }],
    });
  });

  it('keeps the site of an excursion that has one', async () => {
    const database = await createTestDatabase({
      sites: [buildSite(), buildSite({ id: 'other' })],
      excursions: [buildExcursion({ siteId: 'other' })],
    });

    await saveSeries(database, { fields, savedSeries: null, excursionId: EXCURSION_ID });

    expect((await readRecords(database)).excursions).toMatchObject([{ siteId: 'other' }]);
  });

  it('moves a series with its values to the excursion when its site is removed', async () => {
    const savedSeries = buildSeries({ siteId: SITE_ID });
    const database = await createTestDatabase({
      sites: [buildSite()],
      excursions: [buildExcursion({ siteId: SITE_ID })],
      series: [savedSeries],
      measurements: [buildMeasurement({ value: 5 })],
    });

    await saveSeries(database, {
      fields: { ...fields, siteId: null },
      savedSeries,
      excursionId: EXCURSION_ID,
    });

    expect(await readRecords(database)).toMatchObject({
      series: [{ id: SERIES_ID, siteId: null, excursionId: EXCURSION_ID }],
      measurements: [{ value: 5 }],
    });
  });

  it('rejects a series with neither a site nor an excursion', async () => {
    const change = { fields: { ...fields, siteId: null }, savedSeries: null, excursionId: null };

    await expect(saveSeries(await createTestDatabase(), change)).rejects.toThrow(
      'siteId and excursionId must not both be null',
    );
  });
});

describe('deletion', () => {
  function createStorage() {
    return createTestStorage({
      sites: [buildSite()],
      excursions: [buildExcursion({ siteId: SITE_ID })],
      finds: [buildFind({ id: 'find' })],
      series: [
        buildSeries({ id: 'own', findId: 'find' }),
        buildSeries({ id: 'site', findId: 'find', siteId: SITE_ID }),
      ],
      measurements: [buildMeasurement({ seriesId: 'own' }), buildMeasurement({ seriesId: 'site' })],
    });
  }

  it("of an excursion removes its own series and keeps its site's", async () => {
    const storage = await createStorage();

    await deleteExcursion(storage, EXCURSION_ID);

    expect(await readRecords(storage.database)).toMatchObject({
      series: [{ id: 'site', findId: null }],
      measurements: [{ seriesId: 'site' }],
    });
  });

  it('of a find keeps its series and their values', async () => {
    const storage = await createStorage();

    await deleteFind(storage, 'find', 'keepPhotos');

    expect(await readRecords(storage.database)).toMatchObject({
      series: [{ findId: null }, { findId: null }],
      measurements: [{ seriesId: 'own' }, { seriesId: 'site' }],
    });
  });

  it('of a series removes only its own values', async () => {
    const { database } = await createStorage();

    await deleteSeries(database, 'site');

    expect((await readRecords(database)).measurements).toMatchObject([{ seriesId: 'own' }]);
  });
});
