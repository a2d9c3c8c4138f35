import { test as base, expect } from '@playwright/test';
import { cp } from 'node:fs/promises';
import { withTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { PreviewApp } from '../../scripts/preview/PreviewApp';
import { startPreviewServer } from '../../scripts/preview/previewServer';

interface TestFixtures {
  /** A started app without records. A test fails if the page throws or leaves the machine. */
  app: PreviewApp;
  /** Makes the app install the species databases, which otherwise are there already. */
  isFirstStart: boolean;
  profileDirectory: string;
}

interface WorkerFixtures {
  previewUrl: string;
  /** A profile after the first start. Copying it is several times faster than installing. */
  installedProfileDirectory: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isFirstStart: [false, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, runTests) => {
      const server = await startPreviewServer();
      await runTests(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  installedProfileDirectory: [
    async ({ previewUrl }, runTests) => {
      await withTemporaryDirectory(async (profileDirectory) => {
        const app = await PreviewApp.launch({ url: previewUrl, profileDirectory });
        await app.start();
        await app.waitForReferenceInstall();
        await app.close();
        await runTests(profileDirectory);
      });
    },
    { scope: 'worker' },
  ],

  profileDirectory: async ({ installedProfileDirectory, isFirstStart }, runTest) => {
    await withTemporaryDirectory(async (directory) => {
      if (!isFirstStart) await cp(installedProfileDirectory, directory, { recursive: true });
      await runTest(directory);
    });
  },

  app: async ({ previewUrl, profileDirectory, timezoneId }, runTest, testInfo) => {
    const app = await PreviewApp.launch({ url: previewUrl, profileDirectory, timezoneId });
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
