import type { Locator, Page } from '@playwright/test';
import { PHONE_VIEWPORT, type PreviewApp } from '../../scripts/preview/PreviewApp';
import { expect } from './fixtures';
import { setTextScale } from './textScale';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const MIN_TARGET_SIZE = 48;
const LAYOUT_DELAY_MS = 200;

const NORMAL_TEXT_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['en', 'de'].flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      viewport,
      language,
      colorScheme,
      textScale: 1,
    })),
  ),
);

const ALL_VARIANTS = [
  ...NORMAL_TEXT_VARIANTS,
  {
    name: 'de-large-text',
    viewport: PHONE_VIEWPORT,
    language: 'de',
    colorScheme: 'light' as const,
    textScale: 2,
  },
];

/** `VARIANTS=en-light-390,de-dark-320` limits a run to those variants. */
const selectedVariants = ALL_VARIANTS.filter(
  ({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true,
);

async function applyVariant(
  page: Page,
  { viewport, language, colorScheme }: (typeof ALL_VARIANTS)[number],
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((systemLanguage) => {
    Object.defineProperty(navigator, 'languages', { value: [systemLanguage], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Lists the visible controls that have no role, no label, or too small a touch target. */
function listInaccessibleControls(page: Page) {
  return page.locator('main').evaluate((frame, minSize) => {
    const controls = [...frame.querySelectorAll('button, input, textarea, [tabindex="0"]')];
    return controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const label = control.getAttribute('aria-label') || control.textContent;
        const hasRole = control.matches('button, input, textarea, [role]');
        const isAccessible = label && hasRole && Math.round(Math.min(width, height)) >= minSize;
        return isAccessible ? [] : [{ label, hasRole, width, height }];
      });
  }, MIN_TARGET_SIZE);
}

type CaptureStep = (saveScreenshot: () => Promise<void>) => Promise<void>;

async function captureVariants(page: Page, name: string, runStep: CaptureStep) {
  await page.mouse.move(0, 0);
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    await runStep(async () => {
      await setTextScale(page, variant.textScale);
      if (variant.textScale !== 1) await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${variant.name}/${name}.png`,
        animations: 'disabled',
      });
      expect.soft(await listInaccessibleControls(page), `${variant.name}/${name}`).toEqual([]);
      await setTextScale(page, 1);
    });
  }
  await applyVariant(page, ALL_VARIANTS[0]!);
}

/** Saves the current screen as `screenshots/<variant>/<name>.png`, and checks its controls. */
export function captureScreen(app: PreviewApp, name: string) {
  return captureVariants(app.page, name, (saveScreenshot) => saveScreenshot());
}

/** A dialog keeps the language in which it opened, so this presses `trigger` in each variant. */
export async function captureDialog(app: PreviewApp, name: string, trigger: Locator) {
  const element = (await trigger.elementHandle())!;
  await captureVariants(app.page, name, async (saveScreenshot) => {
    await element.dispatchEvent('click');
    await app.getDialog().waitFor();
    await saveScreenshot();
    await app.page.keyboard.press('Escape');
  });
}
