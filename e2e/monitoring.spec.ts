import { buildMeasurement, buildSeries, buildSite, SITE_ID } from '../dev/records/builders';
import { buildSampleRecords } from '../dev/records/sampleRecords';
import { chooseFormats, exportToComputer } from './pages/export';
import { addValue, fillSeriesForm, openSeries, openSite } from './pages/monitoring';
import { createExcursion } from './pages/recording';
import { expect, test } from './support/fixtures';

/** The sample records, with one value of a series at the plot that was visited in two years. */
function buildPlotRecords() {
  const records = buildSampleRecords();
  records.series.push(buildSeries({ siteId: records.sites[0]!.id, name: 'Sward height' }));
  records.measurements.push(buildMeasurement({ at: Date.parse('2026-05-10T08:00Z'), value: 24 }));
  return records;
}

test('acceptance check 11: values 5 and 7 give two rows and two points', async ({ app }) => {
  await createExcursion(app);
  await app.openTab('Series');
  await fillSeriesForm(app, 'Pond 2 gauge');
  await app.pressButton('Save');

  await addValue(app, '5');
  await addValue(app, '7');

  await expect(app.getByTestId('measurement')).toHaveText([/7 cm$/, /5 cm$/]);
  await expect(app.getByTestId('chartPoint')).toHaveCount(2);
  await expect(app.getByTestId('statistic')).toHaveText(['Min5', 'Mean6', 'Max7']);
});

test('the first visit to a site asks for its observers', async ({ app }) => {
  await app.insertRecords({ sites: [buildSite()] });
  await openSite(app, 'Gravel pit');

  await app.pressButton('Start visit');
  await app.getTextbox('Observers').fill('B. Lang');
  await app.pressButton('Save');
  await app.getTextbox('Add a species').waitFor();

  expect((await app.readRecords()).excursions).toMatchObject([
    { name: 'Gravel pit', siteId: SITE_ID, observers: 'B. Lang' },
  ]);
});

test('a revisit continues the species list and the series of the year before', async ({ app }) => {
  await app.page.clock.setSystemTime('2027-05-09T10:00:00+02:00');
  await app.insertRecords(buildPlotRecords());
  await openSite(app, 'Garchinger Heide');

  await app.pressButton('Start visit');
  await expect(app.getByTestId('expectedSpecies')).toHaveCount(5);
  await app.pressButton('Record Bromus erectus');
  await app.setSimulation({ accuracyM: 80 });
  await app.pressButton('Not found: Linum perenne');
  await expect(app.getByTestId('expectedSpecies')).toHaveText([/Adonis/, /Carex/, /Pulsatilla/]);
  await app.openTab('Series');
  await openSeries(app, 'Sward height');
  await addValue(app, '31');
  await expect(app.getByTestId('measurement')).toHaveText([
    /^9 May 2027.*31 cm/,
    /^10 May 2026.*24 cm/,
  ]);
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect(app.getByTestId('visit').first()).toContainText('May 20271 species · A. Müller');
  await expect(app.getText('So far on this visit: 0 new, 4 missing')).toBeVisible();
  const flaxCells = app.getByTestId('speciesHistory').filter({ hasText: 'Linum' }).getByRole('img');
  await expect(flaxCells.nth(1)).toHaveAccessibleName('10 May 2026 · new · +');
  await expect(flaxCells.nth(2)).toHaveAccessibleName('9 May 2027 · not found');
});

test("a site's export has the values, finds and absences of all years", async ({ app }) => {
  const records = buildPlotRecords();
  const locationID = records.sites[0]!.id;
  await app.insertRecords(records);
  await openSite(app, 'Garchinger Heide');

  await app.pressButton('Export');
  await chooseFormats(app, ['CSV', 'Simple Darwin Core']);
  const { archive } = await exportToComputer(app);

  expect(archive.readTable('measurements.csv')).toMatchObject([
    { seriesName: 'Sward height', siteName: 'Garchinger Heide, plot 3', value: '24', unit: 'cm' },
  ]);
  const occurrences = archive.readTable('occurrence.csv');
  expect(occurrences.filter((row) => row.scientificName === 'Pulsatilla patens')).toMatchObject([
    { locationID, occurrenceStatus: 'present' },
    { locationID, occurrenceStatus: 'absent' },
  ]);
});

test('a double tap on an earlier species records one find', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await openSite(app, 'Garchinger Heide');
  await app.pressButton('Start visit');

  await app.getButton('Record Adonis vernalis').dblclick({ delay: 100 });

  await expect(app.getButton('Record Bromus erectus')).toBeEnabled();
  await expect(app.getByTestId('find')).toHaveText([/Adonis vernalis/]);
});

test("a double tap on a new site's Save stays on that site", async ({ app }) => {
  await app.openTab('Sites');
  await app.pressButton('New site');
  await app.getTextbox('Name').fill('Spring fen');
  await expect(app.getByTestId('position')).toContainText('Fixed');

  await app.getButton('Save').dblclick({ delay: 100 });

  await expect(app.getButton('Start visit')).toBeVisible();
  expect(await app.readRecords()).toMatchObject({
    sites: [{ name: 'Spring fen' }],
    excursions: [],
  });
});

test('a tap on a chart point shows its value', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await openSite(app, 'Gravel pit');
  await openSeries(app, 'Pond 2 gauge');

  const point = (await app.getByTestId('chartPoint').nth(3).boundingBox())!;
  await app.page.mouse.click(point.x, point.y);

  await expect(app.getByTestId('chartTooltip')).toHaveText('49 cm12 Apr 2026, 08:10');
});

test('a value with an existing time adds a row, which can be edited and deleted', async ({
  app,
}) => {
  await app.insertRecords(buildSampleRecords());
  await openSite(app, 'Gravel pit');
  await openSeries(app, 'Pond 2 gauge');
  const latestRows = app.getByTestId('measurement').filter({ hasText: '3 May 2026, 08:10' });

  await addValue(app, '-0,5', '2026-05-03T08:10');
  await expect(latestRows).toHaveText([/-0\.5 cm/, /41 cm/]);

  await latestRows.first().click();
  await expect(app.getTextbox('Value')).toHaveValue('-0.5');
  await app.getTextbox('Value').fill('1,5');
  await app.pressButton('Save');
  await expect(latestRows).toHaveText([/1\.5 cm/, /41 cm/]);

  await latestRows.first().click();
  await app.pressButton('Delete value');
  await app.pressDialogButton('Delete value');
  await expect(latestRows).toHaveText([/41 cm/]);
  await app.pressButton('Undo');
  await expect(latestRows).toHaveText([/1\.5 cm/, /41 cm/]);
});

test('sites follow the position of the user, nearest first', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openTab('Sites');
  await app.pressButton('New site');
  await app.getTextbox('Name').fill('Spring fen');
  await expect(app.getByTestId('position')).toContainText('Fixed');
  await app.pressButton('Save');
  await expect(app.getByTestId('course')).toContainText('Too close for a direction');

  await app.setSimulation({ lat: 48.2913, lon: 11.6526 });

  await expect(app.getByTestId('course')).toContainText('5.1 kmSouth · 164°');
  await app.pressButton('Back');
  await expect(app.getByTestId('site')).toHaveText([
    /Garchinger Heide.*111\smS$/,
    /Gravel pit.*4\.5\skmSE$/,
    /Spring fen.*5\.1\skmS$/,
  ]);
});

test("linking a series to a new site makes that the excursion's site", async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Isarauen North');
  await app.openTab('Series');
  await fillSeriesForm(app, 'Well 1');
  await app.pressButton('Find: No find');
  await app.selectOption('Cypripedium calceolus');

  await app.pressButton('Link to a new site');
  await expect(app.getByTestId('position')).toContainText('Fixed');
  await app.getTextbox('Name').fill('Orchid stand');
  await app.pressButton('Save');
  await app.getButton('Site: Orchid stand').waitFor();
  await app.pressButton('Save');

  await expect(app.getText('Site: Orchid stand · Find: Cypripedium calceolus')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByTestId('series')).toHaveText([/Well 1/]);
  await app.pressButton('Edit');
  await expect(app.getButton('Site: Orchid stand')).toBeVisible();
});

test("deleting an excursion removes its own series and keeps the site's", async ({ app }) => {
  const records = buildSampleRecords();
  records.series.push(buildSeries({ excursionId: records.excursions.at(-1)!.id, name: 'Air' }));
  await app.insertRecords(records);
  await app.openExcursion('Gravel pit ponds');
  await app.pressButton('Edit');

  await app.pressButton('Delete excursion');
  await expect(app.getDialog()).toContainText(
    'Its own series and that series’ values are deleted too. The site’s series is kept.',
  );
  await app.pressDialogButton('Delete excursion');

  await expect(app.getByTestId('excursion')).toHaveCount(3);
  expect((await app.readRecords()).series).toMatchObject([{ name: 'Pond 2 gauge' }]);
});

test('deleting a site states what goes with it, and keeps its excursion', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await openSite(app, 'Gravel pit');
  await app.pressButton('Edit site');

  await app.pressButton('Delete site');
  await expect(app.getDialog()).toContainText(
    'This deletes the site with 1 series and 7 values. Its excursion is kept',
  );
  await app.pressDialogButton('Delete site');

  await expect(app.getByTestId('site')).toHaveText([/Garchinger Heide/]);
  await app.openTab('Excursions');
  await expect(app.getText('Gravel pit ponds')).toBeVisible();
});

test('deleting a series returns to its list', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Gravel pit ponds');
  await app.openTab('Series');
  await openSeries(app, 'Pond 2 gauge');
  await app.pressButton('Edit series');

  await app.pressButton('Delete series');
  await app.pressDialogButton('Delete series');

  await expect(app.getText('No series yet')).toBeVisible();
});
