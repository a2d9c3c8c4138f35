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

async function fillNewFind(app: PreviewApp) {
  await createExcursion(app);
  await openFindForm(app);
  await enterUnverifiedName(app, 'Sedge');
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

test('opens an empty form after "Save and next"', async ({ app }) => {
  await fillNewFind(app);

  await app.pressButton('Save and next');
  await app.getText('Choose species').waitFor();
  await enterUnverifiedName(app, 'Rush');
  await saveFindForm(app);

  await expect(app.getByTestId('find')).toHaveText([/Rush/, /Sedge/]);
});

test('steps to the previous find', async ({ app }) => {
  await openActiveExcursion(app, {
    finds: [
      buildFind({ ...SAMPLE_TAXA.robin, observedAt: 1 }),
      buildFind({ ...SAMPLE_TAXA.oriole, observedAt: 2 }),
    ],
  });
  await app.getByTestId('find').first().click();

  await app.pressButton('Previous find');

  await expect(app.getByTestId('species')).toContainText('European Robin');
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
