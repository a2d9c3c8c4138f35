import { buildFind } from '../dev/records/builders';
import { SAMPLE_TAXA } from '../dev/records/sampleTaxa';
import {
  enterUnverifiedName,
  openActiveExcursion,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import { expect, test } from './support/fixtures';

const ROBIN = buildFind({ ...SAMPLE_TAXA.robin, lat: 48, count: 1, observedAt: 0, createdAt: 0 });
const ROBIN_CHIP = 'Add another find of European Robin';

test('records a new species with two taps and typing', async ({ app }) => {
  await openActiveExcursion(app);
  await app.setSimulation({ lat: 48.1, lon: 11.1 });

  await app.getTextbox('Add a species').click();
  await app.page.keyboard.type('sylatr');
  await app.getByTestId('taxon').filter({ hasText: 'Sylvia atricapilla' }).first().click();
  await app.getByTestId('find').waitFor();

  expect((await app.readRecords()).finds).toMatchObject([
    { scientificName: 'Sylvia atricapilla', lat: 48.1, lon: 11.1, count: 1 },
  ]);
});

test('keeps the search field focused after a find', async ({ app }) => {
  await openActiveExcursion(app);

  await app.getTextbox('Add a species').fill('Sedge');
  await app.pressButton('Keep “Sedge” as typed');
  await app.getByTestId('find').waitFor();

  await expect(app.getTextbox('Add a species')).toBeFocused();
});

test('records a repeat with one tap, at the position of that moment', async ({ app }) => {
  await openActiveExcursion(app, { finds: [ROBIN] });

  await app.setSimulation({ lat: 48.1, accuracyM: 4 });
  await app.pressButton(ROBIN_CHIP);
  await app.setSimulation({ lat: 48.1027, accuracyM: 12 });
  await app.pressButton(ROBIN_CHIP);
  await expect(app.getByTestId('find')).toHaveCount(3);

  expect((await app.readRecords()).finds.map((find) => find.lat)).toEqual([48, 48.1, 48.1027]);
});

test('records exactly ten finds for ten quick taps on one spot', async ({ app }) => {
  await openActiveExcursion(app, {
    finds: [buildFind(SAMPLE_TAXA.blueTit), buildFind(SAMPLE_TAXA.blueTit), ROBIN],
  });

  await app.getButton(ROBIN_CHIP).click({ clickCount: 10, delay: 20 });
  await app.getText('Finds 13').waitFor();

  await expect(app.getButton(ROBIN_CHIP)).toContainText('11');
});

test('records one find for a double tap on a result that covers a chip', async ({ app }) => {
  await openActiveExcursion(app, { finds: [ROBIN, buildFind(SAMPLE_TAXA.blueTit)] });
  await app.getTextbox('Add a species').fill('Sedge');

  await app.getButton('Keep “Sedge” as typed').dblclick();
  await app.getByTestId('find').filter({ hasText: 'Sedge' }).waitFor();

  expect((await app.readRecords()).finds).toHaveLength(3);
});

test('removes a quick find with Undo', async ({ app }) => {
  await openActiveExcursion(app, { finds: [ROBIN] });
  await app.pressButton(ROBIN_CHIP);
  await app.getText('Finds 2').waitFor();

  await app.pressButton('Undo');
  await app.getText('Finds 1').waitFor();

  expect((await app.readRecords()).finds).toEqual([ROBIN]);
});

test('raises a count from its row, and back to uncounted with Undo', async ({ app }) => {
  await openActiveExcursion(app, { finds: [buildFind({ count: null })] });

  await app.pressButton('Raise the count of Bellis perennis');
  await expect(app.page.getByTestId('count')).toHaveText('1');
  await app.pressButton('Undo');

  await expect(app.page.getByTestId('count')).toHaveText('');
});

test('opens the form with the species if the fix is inaccurate', async ({ app }) => {
  await openActiveExcursion(app, { finds: [ROBIN] });
  await app.setSimulation({ accuracyM: 80 });

  await app.pressButton(ROBIN_CHIP);

  await expect(app.getByTestId('species')).toContainText('European Robin');
});

test('retries a failed quick find with its original position', async ({ app }) => {
  await openActiveExcursion(app, { finds: [ROBIN] });
  await app.setSimulation({ isDiskFull: true, lat: 48.1 });
  await app.pressButton(ROBIN_CHIP);
  await app.getText('storage is full').waitFor();

  await app.setSimulation({ isDiskFull: false, lat: 48.2 });
  await app.pressButton('Try again');
  await app.getText('Finds 2').waitFor();

  expect((await app.readRecords()).finds.map((find) => find.lat)).toEqual([48, 48.1]);
});

test('has no quick entry bar once the excursion has ended', async ({ app }) => {
  await openActiveExcursion(app);

  await app.pressButton('End excursion');
  await app.pressDialogButton('End excursion');

  await expect(app.getTextbox('Add a species')).toBeHidden();
});

test('resumes a draft after a restart somewhere else', async ({ app }) => {
  await openActiveExcursion(app);
  await app.setSimulation({ lat: 48.1 });
  await openFindForm(app);
  await app.getTextbox('Count').fill('7');
  await app.getTextbox('Notes').fill('On the bank');
  await enterUnverifiedName(app, 'Sedge');
  await app.waitForWrites();
  await app.start();
  await app.setSimulation({ lat: 49, accuracyM: 2 });

  await app.pressButton('Resume find');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { scientificName: 'Sedge', count: 7, notes: 'On the bank', lat: 48.1 },
  ]);
});
