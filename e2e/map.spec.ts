import {
  buildExcursion,
  buildFind,
  buildSite,
  buildTemplate,
  TEMPLATE_ID,
} from '../dev/records/builders';
import { getCenterPx, pinchElement } from './pages/gestures';
import { longPressMap, openExcursionMap, openMap } from './pages/map';
import { enterUnverifiedName, saveFindForm } from './pages/recording';
import { expect, test } from './support/fixtures';

const excursions = [buildExcursion()];

test('shows a find at 51.48, 0 under the offline banner and opens it by its callout', async ({
  app,
}) => {
  await app.insertRecords({ excursions, finds: [buildFind({ lat: 51.48, lon: 0 })] });
  await openExcursionMap(app);
  await expect(app.getText('Map tiles unavailable offline')).toBeVisible();

  await app.getByTestId('marker').click();
  await expect(app.getByTestId('callout')).toContainText('Bellis perennis');
  await expect(app.getByTestId('callout')).toContainText('15 May 2027, 09:00');
  await app.getByTestId('callout').click();

  await expect(app.getByTestId('position')).toContainText('51.48000° N, 0.00000° E');
});

test('saves a long-pressed point as manual although a 3 m fix arrives', async ({ app }) => {
  await app.insertRecords({ excursions, finds: [buildFind({ lat: 50, lon: 8 })] });
  await openExcursionMap(app);

  await longPressMap(app, app.getByTestId('marker'), 100);
  await app.setSimulation({ accuracyM: 3 });
  await enterUnverifiedName(app, 'Voucher 7');
  await saveFindForm(app);

  await expect(app.getByTestId('marker')).toHaveCount(2);
  expect((await app.readRecords()).finds[1]).toMatchObject({
    lat: expect.closeTo(49.99931, 4),
    lon: expect.closeTo(8, 4),
    accuracyM: null,
    positionSource: 'manual',
  });
});

test('asks for the excursion after a long press on the map of all excursions', async ({ app }) => {
  await app.insertRecords({
    excursions: [...excursions, buildExcursion({ id: 'heath', name: 'Heath' })],
  });
  await openMap(app);

  await longPressMap(app, app.getByTestId('greyMap'));
  await app.selectOption('Heath');
  await enterUnverifiedName(app, 'Voucher 7');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { excursionId: 'heath', positionSource: 'manual' },
  ]);
});

test('colours markers by template, draws an absence hollow, and explains both', async ({ app }) => {
  await app.insertRecords({
    excursions,
    templates: [buildTemplate()],
    finds: [
      buildFind({ lat: 50, lon: 8 }),
      buildFind({ lat: 50.01, lon: 8, templateId: TEMPLATE_ID, count: 0 }),
      buildFind({ lat: null, lon: null }),
    ],
  });
  await openMap(app);

  const presence = app.getButton('1 find').getByTestId('findSymbol');
  const absence = app.getButton('1 absence').getByTestId('findSymbol');
  await expect(presence).toHaveCSS('background-color', 'rgb(213, 94, 0)');
  await expect(absence).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(absence).toHaveCSS('border-color', 'rgb(123, 79, 201)');
  await app.pressButton('Legend');
  await expect(app.getDialog()).toContainText('Breeding birds');
  await expect(app.getDialog()).toContainText('1 find has no position and is not shown.');
});

test('shows only the finds of the chosen species', async ({ app }) => {
  await app.insertRecords({
    excursions,
    finds: [buildFind(), buildFind({ scientificName: 'Adonis vernalis', lat: 50, lon: 8 })],
  });
  await openMap(app);

  await app.pressButton('Filter by species: All species');
  await app.selectOption('Adonis vernalis');
  await expect(app.getByTestId('scaleBar')).toHaveText('50 m');
  await app.getByTestId('marker').click();

  await expect(app.getByTestId('callout')).toContainText('Adonis vernalis');
});

test('zooms into a cluster, and lists the finds at one position', async ({ app }) => {
  await app.insertRecords({
    excursions,
    finds: [
      buildFind({ lat: 50, lon: 8, scientificName: 'Carex humilis', observedAt: 2 }),
      buildFind({ lat: 50, lon: 8, scientificName: 'Adonis vernalis', observedAt: 1 }),
      buildFind({ lat: 50.001, lon: 8 }),
      buildFind({ lat: 51, lon: 8 }),
    ],
  });
  await openMap(app);

  await app.pressButton('3 finds');
  await app.pressButton('2 finds');

  await expect(app.getByTestId('markerRecord')).toHaveText([/Carex humilis/, /Adonis vernalis/]);
});

test('opens a site by its callout', async ({ app }) => {
  await app.insertRecords({ sites: [buildSite()] });
  await openMap(app);

  await app.pressButton('1 site');
  await app.getByTestId('callout').click();

  await expect(app.page.getByRole('heading', { name: 'Gravel pit' })).toBeVisible();
});

test('moves the camera by dragging and with its buttons', async ({ app }) => {
  await app.insertRecords({ excursions, finds: [buildFind({ lat: 50, lon: 8 })] });
  await openMap(app);
  const marker = app.getByTestId('marker');
  const initialCenter = await getCenterPx(marker);

  await marker.hover();
  await app.page.mouse.down();
  await app.page.mouse.move(initialCenter.x, initialCenter.y + 150, { steps: 15 });
  await expect
    .poll(async () => (await getCenterPx(marker)).y)
    .toBeGreaterThan(initialCenter.y + 100);
  await app.page.mouse.up();

  await app.pressButton('My location');
  await expect(app.page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(marker).toHaveCount(0);

  await app.pressButton('Zoom in');
  await expect(app.getByTestId('scaleBar')).toHaveText('50 m');

  await app.pressButton('Fit all');
  await expect(marker).toBeInViewport();
  await expect(app.getByTestId('callout')).toHaveCount(0);
});

test('zooms with a pinch', async ({ app }) => {
  await openMap(app);
  await expect(app.getByTestId('scaleBar')).toHaveText('100 m');

  await pinchElement(app.getByTestId('greyMap'), 80, 380);

  await expect(app.getByTestId('scaleBar')).toHaveText('20 m');
});

test('moves a find to the position under the crosshair', async ({ app }) => {
  await app.insertRecords({ excursions, finds: [buildFind({ lat: 50, lon: 8 })] });
  await app.openExcursion('Isarauen North');
  await app.getByTestId('find').click();

  await app.pressButton('Set position on the map');
  await expect(app.getByTestId('centerCoordinates')).toHaveText('50.00000° N, 8.00000° E');
  await app.pressButton('My location');
  await expect(app.getByTestId('centerCoordinates')).toHaveText('48.24731° N, 11.67102° E');
  await app.pressButton('Use this position');
  await saveFindForm(app);

  expect((await app.readRecords()).finds).toMatchObject([
    { lat: 48.24731, lon: 11.67102, positionSource: 'manual' },
  ]);
});
