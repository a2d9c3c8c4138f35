import { buildExcursion, buildFind } from '../dev/records/builders';
import {
  createExcursion,
  enterUnverifiedName,
  openActiveExcursion,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import { expect, test } from './support/fixtures';

test('offers other ways to a position after 30 s without a fix', async ({ app }) => {
  await app.page.clock.install();
  await openActiveExcursion(app);
  await app.setSimulation({ hasLocationSignal: false });
  await app.page.clock.fastForward('02:00');
  await openFindForm(app);
  await app.getText('Waiting for a signal').waitFor();

  await app.page.clock.fastForward('00:31');

  await expect(app.page.getByRole('status').getByRole('button')).toHaveText([
    /Try again/,
    /Place on map/,
    /Type coordinates/,
    /No position/,
  ]);
});

test('captures the position once precise location is allowed in Settings', async ({ app }) => {
  await app.setSimulation({ locationAccess: 'approximate' });
  await createExcursion(app);
  await openFindForm(app);
  await app.getText('only gets your approximate location').waitFor();

  await app.pressButton('Open Settings');

  await expect(app.getByTestId('position')).toContainText('Fixed');
});

test('saves typed coordinates while location is switched off', async ({ app }) => {
  await app.setSimulation({ locationAccess: 'disabled' });
  await createExcursion(app);
  await openFindForm(app);
  await enterUnverifiedName(app, 'Sedge');

  await app.pressButton('Type coordinates');
  await app.getTextbox('Latitude and longitude').fill('51,48 0');
  await app.pressButton('Use these coordinates');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { lat: 51.48, lon: 0, positionSource: 'manual' },
  ]);
});

test('keeps position and time when a find is edited 30 km away', async ({ app }) => {
  const find = buildFind({ lat: 48.5, accuracyM: 12, observedAt: 1_000_000_000_123 });
  await openActiveExcursion(app, { finds: [find] });
  await app.getByTestId('find').click();

  await app.getTextbox('Notes').fill('Checked at home');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { notes: 'Checked at home', lat: 48.5, accuracyM: 12, observedAt: 1_000_000_000_123 },
  ]);
});

test('asks for the position of a find in an earlier excursion', async ({ app }) => {
  await app.insertRecords({ excursions: [buildExcursion({ date: '2020-05-01' })] });
  await app.openExcursion('Isarauen North');

  await openFindForm(app);

  await expect(app.getText('Where was this find?')).toBeVisible();
});
