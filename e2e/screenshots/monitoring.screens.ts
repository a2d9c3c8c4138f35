import { MS_PER_DAY, MS_PER_HOUR } from '~/lib/time/localTime';
import { buildExcursion, buildSeries, buildSite } from '../../dev/records/builders';
import {
  buildLoggerValues,
  buildLongTermSite,
  buildMeasurements,
} from '../../dev/records/monitoringRecords';
import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { openSeries, openSite } from '../pages/monitoring';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const CHART_CASES = [
  { series: { id: 'no-value', name: 'Well 1' }, values: [] },
  { series: { id: 'one-value', name: 'Well 2' }, values: [41] },
  {
    series: { id: 'equal-values', name: 'Spring', parameter: 'pH', unit: '' },
    values: [7.2, 7.2, 7.2],
    intervalMs: 365 * MS_PER_DAY,
  },
  {
    series: { id: 'negative', name: 'Frost hollow', parameter: 'Air temperature', unit: '°C' },
    values: [3.5, 0, -2.4, -4.8, -5.1, -1],
    intervalMs: 3 * MS_PER_HOUR,
  },
  { series: { id: 'equal-times', name: 'Replicates' }, values: [12, 15, 13], intervalMs: 0 },
  { series: { id: 'long', name: 'Logger' }, values: buildLoggerValues(10_000) },
  {
    series: {
      id: 'long-name',
      name: 'Grundwassermessstelle am nördlichen Altwasserarm',
      parameter: 'Phytoplanktonzelldichte',
      unit: 'Zellen pro Milliliter',
    },
    values: [1_250_000, 48_300_000, 9_120_500.5],
    intervalMs: 60 * MS_PER_DAY,
  },
];

test('series', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Isarauen North');
  await app.openTab('Series');
  await app.getText('No series yet').waitFor();
  await captureScreen(app, 'series-tab-empty');
  await app.pressButton('New series');
  await app.pressButton('Save');
  await captureScreen(app, 'series-form-errors');
  await app.pressButton('Find: No find');
  await app.getDialog().waitFor();
  await captureScreen(app, 'series-form-finds');

  await app.start();
  await openSite(app, 'Gravel pit');
  await captureScreen(app, 'site-with-series');
  await openSeries(app, 'Pond 2 gauge');
  await captureScreen(app, 'series');
  await app.getByTestId('chart').click();
  await captureScreen(app, 'series-point');
  await app.pressButton('Add value');
  await app.getTextbox('Value').waitFor();
  await captureScreen(app, 'value-form');
  await app.getTextbox('Value').fill('1,5x');
  await app.pressButton('Save');
  await captureScreen(app, 'value-form-error');
  await app.pressButton('Close');
  await app.pressDialogButton('Discard');
  await app.getByTestId('measurement').first().click();
  await captureDialog(app, 'value-delete', app.getButton('Delete value'));
  await app.pressButton('Close');
  await app.pressButton('Edit series');
  await app.getButton('Site: Gravel pit').waitFor();
  await captureScreen(app, 'series-form-saved');
  await captureDialog(app, 'series-delete', app.getButton('Delete series'));
});

test('charts', async ({ app }) => {
  await app.insertRecords({
    excursions: [buildExcursion()],
    series: CHART_CASES.map(({ series }) => buildSeries(series)),
    measurements: CHART_CASES.flatMap(({ series, values, intervalMs }) =>
      buildMeasurements(series.id, values, intervalMs),
    ),
  });
  await app.openExcursion('Isarauen North');
  await app.openTab('Series');
  await app.getByTestId('series').first().waitFor();
  await captureScreen(app, 'series-tab');
  for (const { series } of CHART_CASES) {
    await openSeries(app, series.name);
    await captureScreen(app, `series-${series.id}`);
    await app.pressButton('Back');
  }
  await app.setSimulation({ databaseReads: 'failing' });
  await app.getByTestId('series').first().click();
  await captureScreen(app, 'series-error');
});

test('sites', async ({ app }) => {
  await app.openTab('Sites');
  await app.getText('No sites yet').waitFor();
  await captureScreen(app, 'sites-empty');
  await app.pressButton('New site');
  await app.getText('Fixed').waitFor();
  await captureScreen(app, 'site-form');

  const records = buildSampleRecords();
  records.sites.push(buildSite({ name: 'Spring fen', lat: null, lon: null }));
  await app.insertRecords(records);
  await openSite(app, 'Spring fen');
  await captureScreen(app, 'site-empty');
  await app.pressButton('Back');
  await captureScreen(app, 'sites');
  await openSite(app, 'Garchinger Heide');
  await captureScreen(app, 'site');
  await app.getByTestId('speciesHistory').last().scrollIntoViewIfNeeded();
  await captureScreen(app, 'site-cover');
  await app.pressButton('Edit site');
  await captureDialog(app, 'site-delete', app.getButton('Delete site'));
  await app.setSimulation({ hasLocationSignal: false });
  await app.pressButton('Close');
  await captureScreen(app, 'site-no-signal');
  await app.setSimulation({ locationAccess: 'denied' });
  await app.getButton('Allow location').waitFor();
  await captureScreen(app, 'site-location-denied');
  await app.pressButton('Back');
  await captureScreen(app, 'sites-location-denied');
  await app.setSimulation({ databaseReads: 'pending' });
  await app.getByTestId('site').first().click();
  await captureScreen(app, 'site-loading');
});

test('revisit', async ({ app }) => {
  await app.insertRecords(buildLongTermSite());
  await openSite(app, 'Naturschutzgebiet');
  await captureScreen(app, 'site-long-name');
  await app.getText('Species by visit').evaluate((caption) => caption.scrollIntoView());
  await captureScreen(app, 'site-species');
  await app.pressButton('Earlier visits');
  await app.getByTestId('speciesHistory').last().scrollIntoViewIfNeeded();
  await captureScreen(app, 'site-species-earlier');
  await app.pressButton('All 8 visits');
  await app.getByTestId('visit').nth(7).waitFor();
  await captureScreen(app, 'site-visits');
  await app.pressButton('Back');
  await app.pressButton('Start visit');
  await app.getByTestId('expectedSpecies').first().waitFor();
  await captureScreen(app, 'visit-expected-species');
  await app.pressButton(/earlier species to check/);
  await captureScreen(app, 'visit-expected-species-collapsed');
});
