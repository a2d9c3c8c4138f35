import type { PreviewApp } from '../scripts/preview/PreviewApp';
import { openActiveExcursion, openFindForm } from './pages/recording';
import { expect, test } from './support/fixtures';

async function changeSetting(app: PreviewApp, title: string, option: string | RegExp) {
  await app.openMenuEntry('Settings');
  await app.pressButton(new RegExp(`^${title}`));
  await app.selectOption(option);
}

test('switches the language at once', async ({ app }) => {
  await changeSetting(app, 'Language', 'Deutsch');

  await expect(app.page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('switches the theme at once', async ({ app }) => {
  await changeSetting(app, 'Theme', 'Dark');

  await expect(app.getButton(/^Theme/)).toHaveCSS('background-color', 'rgb(17, 24, 39)');
});

test('shows degrees, minutes and seconds after a restart', async ({ app }) => {
  await changeSetting(app, 'Coordinates', 'Degrees, minutes, seconds');

  await openActiveExcursion(app);
  await openFindForm(app);

  await expect(app.getByTestId('position')).toContainText('48°14′50.3″ N');
});

test('applies the accuracy threshold to new finds', async ({ app }) => {
  await changeSetting(app, 'Accuracy warning', /±10\s/);
  await app.setSimulation({ accuracyM: 12 });

  await openActiveExcursion(app);
  await openFindForm(app);

  await expect(app.getByTestId('position')).toContainText('Acquiring · ±12 m');
});

test('fills in the default observers', async ({ app }) => {
  await app.openMenuEntry('Settings');
  await app.getTextbox('Default observers').fill('A. Müller');
  await app.pressButton('Back');

  await app.pressButton('Start an excursion');

  await expect(app.getTextbox('Observers')).toHaveValue('A. Müller');
});
