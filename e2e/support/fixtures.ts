import { test as base, expect } from '@playwright/test';
import { PreviewApp } from '../../scripts/preview/PreviewApp';

/** `app` is a started fresh install. A test fails if the page throws or leaves the machine. */
export const test = base.extend<{ app: PreviewApp }>({
  app: async ({ timezoneId }, runTest, testInfo) => {
    const app = await PreviewApp.launch(timezoneId);
    const problems: string[] = [];
    app.page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    app.page.on('request', (request) => {
      if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()))
        problems.push(`request to ${request.url()}`);
    });
    try {
      await app.start();
      await runTest(app);
      if (testInfo.status !== testInfo.expectedStatus) {
        await app.page.screenshot({ path: testInfo.outputPath('failure.png') });
      }
    } finally {
      await app.close();
      expect(problems).toEqual([]);
    }
  },
});

export { expect };
