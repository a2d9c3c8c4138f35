import { buildExcursion, buildFind } from '../dev/records/builders';
import { SAMPLE_TAXA } from '../dev/records/sampleTaxa';
import { openActiveExcursion } from './pages/recording';
import { expect, test } from './support/fixtures';

test('requires a name', async ({ app }) => {
  await app.pressButton('New excursion');

  await app.pressButton('Save');

  await expect(app.getText('Enter a name.')).toBeVisible();
});

test('deletes a swiped excursion after a confirmation with its find count', async ({ app }) => {
  await app.insertRecords({ excursions: [buildExcursion()], finds: [buildFind(), buildFind()] });

  await app.swipeHorizontally(app.getByTestId('excursion'), -180);
  await app.pressButton('Delete');
  await expect(app.getDialog()).toContainText('2 finds');
  await app.pressDialogButton('Delete excursion');

  await expect(app.getText('No excursions yet')).toBeVisible();
});

test('leaves one screen for a double tap on Close', async ({ app }) => {
  await app.insertRecords({ excursions: [buildExcursion()] });
  await app.openExcursion('Isarauen North');
  await app.pressButton('Edit');
  await app.getTextbox('Name').waitFor();

  await app.getButton('Close').dblclick({ delay: 30 });

  await expect(app.getButton('Edit')).toBeVisible();
});

test('searches excursions by species', async ({ app }) => {
  await app.insertRecords({
    excursions: [buildExcursion(), buildExcursion({ id: 'other', name: 'Heath' })],
    finds: [buildFind(SAMPLE_TAXA.shrike)],
  });

  await app.pressButton('Search');
  await app.getTextbox('Excursion or species').fill('shrike');

  await expect(app.getByTestId('excursion')).toHaveText([/Isarauen North/]);
});

test('totals the finds of each species', async ({ app }) => {
  await openActiveExcursion(app, {
    finds: [2, 3].map((count) => buildFind({ ...SAMPLE_TAXA.robin, count })),
  });

  await app.openTab('Species 1');

  await expect(app.getByTestId('speciesTotal')).toHaveText([/2 finds · 5 individuals/]);
});

test('filters finds by name', async ({ app }) => {
  await openActiveExcursion(app, {
    finds: [buildFind(SAMPLE_TAXA.robin), buildFind(SAMPLE_TAXA.oriole)],
  });

  await app.pressButton('Filter by name');
  await app.getTextbox('Filter by name').fill('pirol');

  await expect(app.getByTestId('find')).toHaveText([/Golden Oriole/]);
});

test('mounts a bounded number of rows for 5,000 finds', async ({ app }) => {
  await openActiveExcursion(app, { finds: Array.from({ length: 5000 }, () => buildFind()) });
  await app.getByTestId('find').nth(4).waitFor();

  expect(await app.getByTestId('find').count()).toBeLessThan(30);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('shows the date of an excursion unshifted', async ({ app }) => {
    await app.insertRecords({ excursions: [buildExcursion({ date: '2027-05-01' })] });

    await app.openExcursion('Isarauen North');

    await expect(app.getText(/^1 May 2027/)).toBeVisible();
  });
});
