import type { PreviewApp } from '../scripts/preview/PreviewApp';
import type { Attribute } from '../src/lib/entities';
import {
  createExcursion,
  enterUnverifiedName,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import { buildAttributes, getChip } from './pages/templates';
import { expect, test } from './support/fixtures';

const LAYER: Partial<Attribute> = {
  label: 'Layer',
  type: 'choice',
  options: ['herb', 'tree'],
  required: true,
};
const LEVEL: Partial<Attribute> = { label: 'Level', type: 'number', unit: 'm', min: -1, max: 50 };

async function startFind(app: PreviewApp, ...attributes: Partial<Attribute>[]) {
  await app.insertRecords({ attributes: buildAttributes(...attributes) });
  await createExcursion(app);
  await openFindForm(app);
  await enterUnverifiedName(app, 'Sedge 4');
}

test('a negative number with a comma keeps each keystroke and survives saving twice', async ({
  app,
}) => {
  await startFind(app, LEVEL);

  for (const expectedText of ['-', '-0', '-0,', '-0,5']) {
    await app.getTextbox('Level').press(expectedText.slice(-1));
    await expect(app.getTextbox('Level')).toHaveValue(expectedText);
  }
  await saveFindForm(app);
  await app.getByTestId('find').click();
  await expect(app.getTextbox('Level')).toHaveValue('-0.5');
  await saveFindForm(app);

  const { finds } = await app.readRecords();
  expect(Object.values(finds[0]!.values)).toEqual([-0.5]);
});

test('saving scrolls to the first error', async ({ app }) => {
  const textAttributes = Array.from({ length: 10 }, () => ({ label: 'Remark' }));
  await startFind(app, ...textAttributes, LEVEL, ...textAttributes, LAYER);
  await app.getTextbox('Level').fill('75');
  await app.getTextbox('Notes').click();

  await app.pressButton('Save');

  await expect(app.getText('Enter a value from -1 to 50 m.')).toBeInViewport();
});

test('a long option list is searchable, and a second tap clears a boolean', async ({ app }) => {
  const options = Array.from({ length: 500 }, (_, index) => `Trap ${index}`);
  await startFind(
    app,
    { label: 'Trap', type: 'choice', options },
    { label: 'Ringed', type: 'boolean' },
  );

  await app.pressButton('Trap: Choose');
  await app.getTextbox('Search').fill('499');
  await app.selectOption('Trap 499');
  await getChip(app, 'no').click();
  await expect(getChip(app, 'no')).toBeChecked();
  await getChip(app, 'no').click();
  await saveFindForm(app);

  const { finds } = await app.readRecords();
  expect(Object.values(finds[0]!.values)).toEqual(['Trap 499']);
});

test('quick entry uses a locked required value, and opens the form without it', async ({ app }) => {
  await startFind(app, LAYER);
  await getChip(app, 'herb').click();
  await app.pressButton('Carry over Layer to the next finds');
  await saveFindForm(app);

  await app.pressButton('Add another find of Sedge 4');
  await expect(app.getByTestId('find')).toHaveText([/herb/, /herb/]);
  await app.pressButton('Stop carrying over Layer: herb');
  await app.pressButton('Add another find of Sedge 4');

  await expect(getChip(app, 'herb')).not.toBeChecked();
});

test('typed text, an own attribute and a lock survive a termination', async ({ app }) => {
  await startFind(app, LEVEL);
  await app.pressButton('Add attribute');
  await app.pressButton('Voucher number');
  await app.pressButton('This find only');
  await app.getTextbox('Voucher number').fill('AM 17');
  await app.pressButton('Carry over Level to the next finds');
  await app.getTextbox('Level').fill('-0,');
  // Queued behind the write of the draft.
  await app.readRecords();

  await app.start();
  await app.pressButton('Resume find');

  await expect(app.getTextbox('Level')).toHaveValue('-0,');
  await expect(app.getTextbox('Voucher number')).toHaveValue('AM 17');
  await expect(app.getButton('Stop carrying over Level')).toBeVisible();
});
