import { readFile } from 'node:fs/promises';
import { buildExcursion, buildFind, TEMPLATE_ID } from '../dev/records/builders';
import { withPreviewApp } from '../scripts/preview/PreviewApp';
import {
  createExcursion,
  enterUnverifiedName,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import {
  buildAttributes,
  dragAttribute,
  getChip,
  importTemplateFile,
  openTemplate,
  runTemplateAction,
} from './pages/templates';
import { expect, test } from './support/fixtures';

test('acceptance check 5: an inline attribute saved to the template is in the next find', async ({
  app,
}) => {
  await createExcursion(app);
  await openFindForm(app);
  await enterUnverifiedName(app, 'Shrike');
  await app.getTextbox('Notes').fill('On a hawthorn');

  await app.pressButton('Add attribute');
  await app.getTextbox('Label').fill('Sex');
  await getChip(app, 'Choice').click();
  await app.getTextbox('Options').fill('male\nfemale\nunknown');
  await expect(app.getTextbox('Key')).toHaveValue('sex');
  await app.pressButton('Save to template');
  await getChip(app, 'female').click();
  await expect(app.getTextbox('Notes')).toHaveValue('On a hawthorn');
  await saveFindForm(app);
  await expect(app.getByTestId('find')).toContainText('female');
  await openFindForm(app);

  const chips = app.page
    .getByRole('radiogroup', { name: 'Sex' })
    .getByRole('radio', { checked: false });
  await expect(chips).toHaveText(['male', 'female', 'unknown']);
});

test('acceptance check 6: a shared template has the same attributes in order on a second device', async ({
  app,
}) => {
  await app.openMenuEntry('Templates');
  await app.pressButton('New template');
  await app.getTextbox('Name').fill('Ringing');
  for (const preset of ['Sex', 'Life stage', 'Voucher number']) {
    await app.pressButton('Add attribute');
    await app.pressButton(preset);
    await app.pressButton('Done');
  }
  await app.pressButton('Reorder with buttons');
  await app.pressButton('Move Voucher number up');
  await app.pressButton('Save');
  const download = app.page.waitForEvent('download');
  await runTemplateAction(app, 'Ringing', 'Share');
  const content = await readFile(await (await download).path(), 'utf8');

  await withPreviewApp(async (secondApp) => {
    await secondApp.openMenuEntry('Templates');
    await importTemplateFile(secondApp, content);
    await openTemplate(secondApp, 'Ringing');

    await expect(secondApp.getByTestId('attribute')).toHaveText([
      /SexChoice · 3 options/,
      /Voucher numberText/,
      /Life stageChoice · 7 options/,
    ]);
  });
});

test('dragging reorders attributes, and closing asks before the order is lost', async ({ app }) => {
  await app.insertRecords({
    attributes: buildAttributes({ label: 'Soil' }, { label: 'Host' }, { label: 'Trap' }),
  });
  await app.openMenuEntry('Templates');
  await openTemplate(app, 'Basic find');

  await dragAttribute(app, 0, 2);
  await dragAttribute(app, 1, 0);
  await app.pressButton('Close');
  await app.pressDialogButton('Keep editing');
  await app.pressButton('Save');

  await expect(app.getByTestId('template')).toContainText('Version 2');
  await openTemplate(app, 'Basic find');
  await expect(app.getByTestId('attribute')).toHaveText([/Trap/, /Host/, /Soil/]);
});

test('repeated drags land on the target row in a scrolled list', async ({ app }) => {
  const labels = [...'ABCDEFGHIJKL'].map((letter) => ({ label: `Trap ${letter}` }));
  await app.insertRecords({ attributes: buildAttributes(...labels) });
  await app.openMenuEntry('Templates');
  await openTemplate(app, 'Basic find');
  await expect(app.getByTestId('attribute')).toHaveCount(12);
  await dragAttribute(app, 0, 2);
  await app.getButton('Add attribute').scrollIntoViewIfNeeded();

  await dragAttribute(app, 7, 9);
  await dragAttribute(app, 8, 6);
  await app.pressButton('Save');

  await expect(app.getByTestId('template')).toContainText('Version 2');
  const { attributes } = await app.readRecords();
  expect(attributes.map(({ order }) => order)).toEqual([2, 0, 1, 3, 4, 5, 7, 9, 8, 6, 10, 11]);
});

test('a template with 200 attributes refuses another at once', async ({ app }) => {
  await app.insertRecords({ attributes: buildAttributes(...Array(200).fill({})) });
  await app.openMenuEntry('Templates');
  await openTemplate(app, 'Basic find');

  // The list's end moves while its rows are rendered.
  await app.getButton('Add attribute').dispatchEvent('click');

  await expect(app.getText('A template can have at most 200 attributes.')).toBeVisible();
});

test('adding the key of a deleted attribute restores it with its values', async ({ app }) => {
  const attributes = buildAttributes({ label: 'Höhe', key: 'hoehe', type: 'number' });
  const finds = [buildFind({ values: { [attributes[0]!.id]: 12 } })];
  await app.insertRecords({ attributes, excursions: [buildExcursion()], finds });
  await app.openMenuEntry('Templates');
  await openTemplate(app, 'Basic find');
  await app.getByTestId('attribute').click();
  await expect(app.getText('key, type and unit can no longer be changed')).toBeVisible();
  await app.pressButton('Delete attribute');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Excursions');
  await app.openExcursion('Isarauen North');
  await app.getByTestId('find').click();

  await app.pressButton('Add attribute');
  await app.getTextbox('Label').fill('Höhe');
  await app.pressButton('This find only');
  await app.pressDialogButton('Restore attribute');

  await expect(app.getTextbox('Höhe')).toHaveValue('12');
  expect((await app.readRecords()).attributes).toMatchObject([{ findId: null, deletedAt: null }]);
});

test('a newer file asks before it updates, and a damaged one changes nothing', async ({ app }) => {
  const buildFile = (version: number) =>
    JSON.stringify({
      format: 'template/1',
      id: TEMPLATE_ID,
      name: 'Trees',
      version,
      attributes: [],
    });
  await app.openMenuEntry('Templates');
  await importTemplateFile(app, buildFile(1));
  await app.getText('“Trees” imported').waitFor();

  await importTemplateFile(app, buildFile(2));
  await app.pressDialogButton('Update template');
  await app.getText('updated to version 2').waitFor();
  await importTemplateFile(app, buildFile(3).slice(0, -1));

  await expect(app.getText('This file is damaged')).toBeVisible();
  await expect(app.getByTestId('template')).toHaveText([/Basic find/, /Trees.*Version\s2/]);
});

test('deleting the default template makes the built-in one the default', async ({ app }) => {
  await app.openMenuEntry('Templates');
  await runTemplateAction(app, 'Basic find', 'Duplicate');
  await app.pressButton('Make “Basic find (2)” the default');
  await app.getButton('Make “Basic find” the default').waitFor();

  await runTemplateAction(app, 'Basic find (2)', 'Delete');
  await app.pressDialogButton('Delete template');

  await expect(app.getByTestId('template')).toHaveText([/Basic findDefault/]);
});
