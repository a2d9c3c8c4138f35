import {
  buildExcursion,
  buildFind,
  buildSite,
  buildTemplate,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { buildScatteredFinds } from '../../dev/records/scatteredFinds';
import { longPressMap, openExcursionMap, openMap } from '../pages/map';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('map without finds', async ({ app }) => {
  await app.setSimulation({ databaseReads: 'failing', locationAccess: 'denied' });
  await app.openTab('Map');
  await captureScreen(app, 'map-error');
  await app.setSimulation({ databaseReads: 'working' });
  await app.pressButton('Try again');
  await app.pressButton('My location');
  await captureScreen(app, 'map-location-denied');
  await app.setSimulation({ hasLocationSignal: false });
  await app.pressButton('Open Settings');
  await app.getText('Waiting for a signal').waitFor();
  await captureScreen(app, 'map-locating');
  await app.setSimulation({ hasLocationSignal: true });
  await expect(app.getByTestId('scaleBar')).toHaveText('100 m');
  await captureScreen(app, 'map-empty');
  await longPressMap(app, app.getByTestId('greyMap'));
  await app.getDialog().getByText('No excursions yet').waitFor();
  await captureScreen(app, 'map-no-excursion');
  await app.start();
  await app.setSimulation({ databaseReads: 'pending' });
  await app.openTab('Map');
  await captureScreen(app, 'map-loading');
});

test('map of the sample records', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await openMap(app);
  await captureScreen(app, 'map-all');
  await app.pressButton('1 site · 9 finds');
  await app.getByTestId('markerRecord').first().waitFor();
  await captureScreen(app, 'map-position-list');
  await app.pressDialogButton('Close');
  await app.pressButton('Legend');
  await captureScreen(app, 'map-legend');
  await app.pressDialogButton('Close');
  await app.pressButton('Map type');
  await captureScreen(app, 'map-style');
  await app.pressDialogButton('Close');
  await longPressMap(app, app.getByTestId('greyMap'));
  await captureScreen(app, 'map-choose-excursion');
  await app.pressDialogButton('Close');
  await app.openTab('Excursions');
  await openExcursionMap(app);
  await app.getButton('1 find').first().click();
  await app.getByTestId('callout').hover();
  await captureScreen(app, 'map-callout');
  await app.getByTestId('callout').click();
  await app.pressButton('Set position on the map');
  await app.getByTestId('centerCoordinates').waitFor();
  await captureScreen(app, 'map-position-picker');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressButton(/^Filter by species/);
  await captureScreen(app, 'map-species-list');
  await app.selectOption('Eurasian Blackcap');
  await app.getByTestId('marker').first().hover();
  await captureScreen(app, 'map-filtered');
});

test('map with many finds and long names', async ({ app }) => {
  await app.insertRecords({
    templates: [buildTemplate({ name: 'Orchid monitoring of the Lower Isar valley, long form' })],
    sites: [buildSite()],
    excursions: [buildExcursion()],
    finds: [
      ...buildScatteredFinds(400),
      buildFind({
        scientificName: 'Dactylorhiza incarnata subsp. ochroleuca var. straminea',
        vernacularEn: 'Straw-coloured early marsh orchid of calcareous fens',
        vernacularDe: 'Strohgelbes Fleischfarbenes Knabenkraut der Kalkflachmoore',
        templateId: TEMPLATE_ID,
        count: 0,
      }),
    ],
  });
  await openMap(app);
  await captureScreen(app, 'map-clusters');
  await app.pressButton(/^Filter by species/);
  await app.selectOption('Dactylorhiza');
  await app.pressButton('1 absence');
  await app.getByTestId('callout').hover();
  await captureScreen(app, 'map-long-names');
});
