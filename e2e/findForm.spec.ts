import { buildFind } from '../dev/records/builders';
import { SAMPLE_TAXA } from '../dev/records/sampleTaxa';
import type { PreviewApp } from '../scripts/preview/PreviewApp';
import {
  createExcursion,
  enterUnverifiedName,
  openActiveExcursion,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import { expect, test } from './support/fixtures';

const ROBIN = buildFind({ ...SAMPLE_TAXA.robin, observedAt: 1 });
const ORIOLE = buildFind({ ...SAMPLE_TAXA.oriole, observedAt: 2 });

async function fillNewFind(app: PreviewApp) {
  await createExcursion(app);
  await openFindForm(app);
  await enterUnverifiedName(app, 'Sedge');
}

async function openSecondOfTwoFinds(app: PreviewApp) {
  await openActiveExcursion(app, { finds: [ROBIN, ORIOLE] });
  await app.getByTestId('find').first().click();
}

test('saves one find for a double tap', async ({ app }) => {
  await fillNewFind(app);

  await app.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.getByTestId('find').first().waitFor();

  expect((await app.readRecords()).finds).toHaveLength(1);
});

test('keeps the form on a full disk, and saves on retry', async ({ app }) => {
  await fillNewFind(app);
  await app.setSimulation({ isDiskFull: true });
  await app.getTextbox('Notes').fill('On the bank');
  await app.pressButton('Save');
  await app.getText('storage is full').waitFor();

  await app.setSimulation({ isDiskFull: false });
  await app.pressButton('Try again');
  await app.getByTestId('find').waitFor();

  expect((await app.readRecords()).finds).toMatchObject([
    { scientificName: 'Sedge', notes: 'On the bank' },
  ]);
});

test('asks before closing a changed form', async ({ app }) => {
  await fillNewFind(app);

  await app.pressButton('Close');
  await app.pressDialogButton('Keep editing');

  await expect(app.getByTestId('species')).toContainText('Sedge');
});

test('opens one empty form for a double tap on "Save and next"', async ({ app }) => {
  await fillNewFind(app);

  await app.getButton('Save and next').click({ clickCount: 2, delay: 150 });
  await app.getText('Scientific, English or German name').waitFor();
  await enterUnverifiedName(app, 'Rush');
  await saveFindForm(app);

  await expect(app.getByTestId('find')).toHaveText([/Rush/, /Sedge/]);
});

test('takes time and position again if the next form is filled minutes later', async ({ app }) => {
  await app.page.clock.install();
  await openSecondOfTwoFinds(app);
  await app.pressButton('Save and next');
  await app.getText('Choose species').waitFor();
  await app.page.clock.fastForward('10:00');
  await app.setSimulation({ lat: 48.3, accuracyM: 12 });
  const arrivalMs = await app.page.evaluate(() => Date.now());

  await enterUnverifiedName(app, 'Rush');
  await saveFindForm(app);

  const { finds } = await app.readRecords();
  expect(finds.filter(({ observedAt }) => observedAt >= arrivalMs)).toMatchObject([{ lat: 48.3 }]);
});

test('steps to the previous find', async ({ app }) => {
  await openSecondOfTwoFinds(app);

  await app.pressButton('Previous find');

  await expect(app.getByTestId('species')).toContainText('European Robin');
});

test('offers to save changes before stepping to another find', async ({ app }) => {
  await openSecondOfTwoFinds(app);
  await app.getTextbox('Notes').fill('Singing');

  await app.pressButton('Previous find');
  await app.pressDialogButton('Save');

  await expect(app.getByTestId('species')).toContainText('European Robin');
  expect((await app.readRecords()).finds).toMatchObject([ROBIN, { notes: 'Singing' }]);
});

test('writes nothing when an unchanged find is saved', async ({ app }) => {
  await openSecondOfTwoFinds(app);

  await saveFindForm(app);

  expect((await app.readRecords()).finds).toEqual([ROBIN, ORIOLE]);
});

test('saves an edited time', async ({ app }) => {
  await fillNewFind(app);

  await app.pressButton(/^Time:/);
  await app.getTextbox('Time').fill('2027-06-15T00:30');
  await app.pressButton('Done');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { observedAt: Date.parse('2027-06-14T22:30:00Z'), utcOffsetMinutes: 120 },
  ]);
});

test('restores a deleted find with Undo', async ({ app }) => {
  const find = buildFind({ notes: 'On the bank', count: 3 });
  await openActiveExcursion(app, { finds: [find] });
  await app.getByTestId('find').click();
  await app.pressButton('Delete find');
  await app.pressDialogButton('Delete find');
  await app.getText('No finds yet').waitFor();

  await app.pressButton('Undo');
  await app.getByTestId('find').waitFor();

  expect((await app.readRecords()).finds).toEqual([find]);
});
