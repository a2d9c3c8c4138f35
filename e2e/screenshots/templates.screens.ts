import type { FileChooser } from '@playwright/test';
import { buildExcursion, buildFind, buildTemplate, TEMPLATE_ID } from '../../dev/records/builders';
import { createId } from '../../src/lib/ids';
import {
  buildAttributes,
  buildTemplateUpload,
  getChip,
  importTemplateFile,
  openTemplate,
} from '../pages/templates';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const templateId = TEMPLATE_ID;
const LONG_NAME = 'Monitoring häufiger Brutvögel in der Normallandschaft, Probeflächen Oberbayern';

function buildRecords() {
  const attributes = buildAttributes(
    { label: 'Sex', key: 'sex', type: 'choice', options: ['male', 'female', 'unknown'] },
    {
      label: 'Perch height',
      key: 'perch_height',
      type: 'number',
      unit: 'm',
      min: 0,
      max: 50,
      required: true,
    },
    {
      label: 'Territory',
      type: 'choice',
      options: [...'ABCDEFGHIJKL'].map((letter) => `Territory ${letter}`),
    },
    { label: 'Ringed', type: 'boolean' },
    { label: 'First seen', type: 'date' },
    {
      label: 'Entfernung zum nächstgelegenen Fließgewässer oder Stillgewässer',
      type: 'integer',
      unit: 'm',
      min: 0,
    },
    { label: 'Voucher number', key: 'voucher_number', deletedAt: 1 },
  ).map((attribute) => ({ ...attribute, templateId }));
  const values = Object.fromEntries(
    ['male', 1.5, 'Territory C', false, '2027-04-28'].map((value, index) => [
      attributes[index]!.id,
      value,
    ]),
  );
  return {
    attributes,
    templates: [
      buildTemplate({ version: 3, importedVersion: 3 }),
      buildTemplate({ id: createId(), name: LONG_NAME }),
    ],
    excursions: [buildExcursion({ templateId })],
    finds: [
      buildFind({
        templateId,
        values,
        scientificName: 'Lanius collurio',
        kingdom: 'Animalia',
        organismGroup: 'birds',
        count: 2,
      }),
      buildFind({ templateId, observedAt: 0 }),
    ],
  };
}

test('template list', async ({ app }) => {
  const records = buildRecords();
  const file = { format: 'template/1', id: templateId, name: 'Breeding birds', version: 4 };
  await app.insertRecords(records);
  await app.openMenuEntry('Templates');
  await captureScreen(app, 'templates-list');
  await captureDialog(app, 'templates-actions', app.getButton('Actions for “Breeding birds”'));
  const longNameCard = app.getByTestId('template').filter({ hasText: LONG_NAME });
  await app.swipeHorizontally(longNameCard, -180);
  await captureScreen(app, 'templates-swiped');
  await captureDialog(
    app,
    'templates-delete',
    longNameCard.getByRole('button', { name: 'Delete' }),
  );
  await importTemplateFile(
    app,
    JSON.stringify({ ...file, attributes: [{ ...records.attributes[0], key: 'Sex' }] }),
  );
  await app.getText('has an error').waitFor();
  await captureScreen(app, 'templates-import-error');
  for (const [name, unit] of [
    ['update', 'm'],
    ['conflict', 'cm'],
  ]) {
    const attributes = [{ ...records.attributes[1], unit }];
    const upload = buildTemplateUpload(JSON.stringify({ ...file, attributes }));
    const chooseFile = (chooser: FileChooser) => chooser.setFiles(upload);
    app.page.on('filechooser', chooseFile);
    await captureDialog(app, `templates-import-${name}`, app.getButton('Import template'));
    app.page.off('filechooser', chooseFile);
  }
  for (const databaseReads of ['failing', 'pending'] as const) {
    await app.pressButton('Back');
    await app.setSimulation({ databaseReads });
    await app.openMenuEntry('Templates');
    await captureScreen(app, `templates-${databaseReads}`);
  }
});

test('template editor', async ({ app }) => {
  await app.insertRecords(buildRecords());
  await app.openMenuEntry('Templates');
  await app.pressButton('New template');
  await app.pressButton('Save');
  await captureScreen(app, 'template-new');
  await app.pressButton('Close');
  await openTemplate(app, 'Breeding birds');
  await captureScreen(app, 'template-editor');
  await app.pressButton('Preview');
  await captureScreen(app, 'template-preview');
  await app.pressButton('Close');
  await app.getByTestId('attribute').nth(1).click();
  await captureScreen(app, 'attribute-with-values');
  await app.pressButton('Close');
  await app.pressButton('Reorder with buttons');
  await app.getButton('Restore Voucher number').scrollIntoViewIfNeeded();
  await captureScreen(app, 'template-move-buttons');
  await app.pressButton('Add attribute');
  await app.pressButton('Voucher number');
  await captureDialog(app, 'attribute-restore', app.getButton('Done'));
});

test('attributes of a find', async ({ app }) => {
  await app.insertRecords(buildRecords());
  await app.openExcursion('Isarauen North');
  await app.getByTestId('find').first().click();
  await app.pressButton('Carry over Sex to the next finds');
  await captureScreen(app, 'find-attributes');
  await captureDialog(app, 'find-attribute-picker', app.getButton('Territory: Territory C'));
  await app.pressButton('Add attribute');
  await captureScreen(app, 'attribute-new');
  await getChip(app, 'Choice').click();
  await app.pressButton('This find only');
  await captureScreen(app, 'attribute-errors');
  await app.pressButton('Braun-Blanquet cover');
  await captureScreen(app, 'attribute-preset');
  await app.pressButton('This find only');
  await getChip(app, '+').click();
  await captureScreen(app, 'find-own-attribute');
  await app.getTextbox('Perch height').fill('75');
  await app.pressButton('Save');
  await captureScreen(app, 'find-attribute-error');
  await captureDialog(app, 'find-step-unsaved', app.getButton('Previous find'));
  await app.start();
  await app.pressButton('Resume find');
  await captureScreen(app, 'find-resumed');
});
