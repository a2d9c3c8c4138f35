import { buildActiveExcursion, buildExcursion, buildFind } from '../../dev/records/builders';
import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { enterUnverifiedName, openActiveExcursion, openFindForm } from '../pages/recording';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('first excursion', async ({ app }) => {
  await captureScreen(app, 'excursions-empty');
  await app.pressButton('New excursion');
  await app.pressButton('Save');
  await captureScreen(app, 'excursion-form-invalid');
  await app.getTextbox('Name').fill('Isarauen North');
  await captureDialog(app, 'excursion-form-discard', app.getButton('Close'));
  await app.pressButton('Save');
  await app.getText('No finds yet').waitFor();
  await captureScreen(app, 'finds-empty-active');
});

test('sample data', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Isarauen North');
  await captureScreen(app, 'finds-ended');
  await captureDialog(app, 'finds-resume', app.getButton('Resume excursion'));
  await app.pressButton('Resume excursion');
  await app.pressDialogButton('Resume excursion');
  await app
    .getButton(/^Add another find/)
    .first()
    .waitFor();
  await captureScreen(app, 'finds-active');
  await app.getByTestId('find').first().click();
  await captureScreen(app, 'find-saved');
  await app.pressButton('Close');
  await app.openTab(/^Species/);
  await captureScreen(app, 'finds-species');
  await app.pressButton('Edit');
  await captureDialog(app, 'excursion-delete', app.getButton('Delete excursion'));
  await app.pressButton('Close');
  await app.pressButton('Back');
  await captureScreen(app, 'excursions-filled');
  await app.swipeHorizontally(app.getByTestId('excursion').nth(1), -180);
  await captureScreen(app, 'excursions-swiped');
  await app.pressButton('Search');
  await app.getTextbox('Excursion or species').fill('Lynx');
  await captureScreen(app, 'excursions-no-match');
});

test('position states', async ({ app }) => {
  await app.page.clock.install();
  await openActiveExcursion(app);
  await app.setSimulation({ locationAccess: 'denied' });
  await openFindForm(app);
  await app.pressButton('Save');
  await captureScreen(app, 'find-location-denied');
  await enterUnverifiedName(app, 'Small sedge');
  await captureDialog(app, 'find-no-position', app.getButton('Save'));
  await captureDialog(app, 'find-type-coordinates', app.getButton('Type coordinates'));
  await app.setSimulation({ locationAccess: 'granted', hasLocationSignal: false });
  await app.getText('Waiting for a signal').waitFor();
  await captureScreen(app, 'find-acquiring');
  await app.page.clock.fastForward('00:31');
  await captureScreen(app, 'find-no-signal');
  await app.pressButton('No position');
  await app.setSimulation({ isDiskFull: true });
  await app.pressButton('Save');
  await captureScreen(app, 'find-storage-full');
  await app.start();
  await captureScreen(app, 'excursions-draft-and-low-storage');
});

test('very long names', async ({ app }) => {
  await openActiveExcursion(app, {
    excursions: [
      buildActiveExcursion({
        name: 'Naturschutzgebiet Isarauen zwischen Hangenham und Moosburg, Nordabschnitt',
      }),
    ],
    finds: [
      buildFind({
        scientificName: 'Dactylorhiza maculata subsp. transsilvanica var. hunyadensis',
        author: '(Schur) Soó ex Landwehr & H. Baumann',
        vernacularDe: 'Siebenbürgisches Schmalblättriges Fleckenknabenkraut',
        vernacularEn: 'Transylvanian narrow-leaved heath spotted orchid',
        enteredName: 'Orchis maculata var. transsilvanica',
        nameStatus: 'synonym',
        count: 125_000,
      }),
    ],
  });
  await captureScreen(app, 'finds-long-names');
  await app.getByTestId('find').click();
  await captureScreen(app, 'find-long-names');
  await app.start();
  await captureScreen(app, 'excursions-long-names');
});

test('loading and errors', async ({ app }) => {
  await app.insertRecords({ excursions: [buildExcursion()] });
  await app.getByTestId('excursion').waitFor();
  await app.setSimulation({ databaseReads: 'pending' });
  await app.getByTestId('excursion').click();
  await captureScreen(app, 'excursion-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await captureScreen(app, 'excursion-error');
  await app.page.reload();
  await app.getText('could not be opened').waitFor();
  await captureScreen(app, 'startup-error');
  await app.setSimulation({ databaseReads: 'working' });
  await app.start();
  await app.page.evaluate(() => window.previewControls.executeScript('PRAGMA user_version = 99'));
  await app.page.reload();
  await app.getText('Update Fundort').waitFor();
  await captureScreen(app, 'startup-newer-version');
});

test('menu', async ({ app }) => {
  await app.openTab('Menu');
  await captureScreen(app, 'menu');
  await app.openMenuEntry('Settings');
  await captureScreen(app, 'settings');
  await captureDialog(app, 'settings-coordinates', app.getButton(/^Coordinates/));
  await app.pressButton('Back');
  await app.openMenuEntry('About');
  await captureScreen(app, 'about');
});
