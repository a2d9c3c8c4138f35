import type { Page } from '@playwright/test';

/**
 * Scales all text as a phone's text size setting would; the browser has no such setting. React
 * Native Web drops the props that limit scaling, so they are read from the React tree.
 */
export function setTextScale(page: Page, scale: number) {
  return page.locator('main').evaluate((frame, requestedScale) => {
    for (const element of frame.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let allowedScale = requestedScale;
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) allowedScale = 1;
        allowedScale = Math.min(allowedScale, maxFontSizeMultiplier ?? Infinity);
      }
      const factor = allowedScale / Number(element.dataset.textScale ?? 1);
      element.dataset.textScale = String(allowedScale);
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (element.style[property])
          element.style[property] = `${parseFloat(element.style[property]) * factor}px`;
      }
    }
  }, scale);
}
