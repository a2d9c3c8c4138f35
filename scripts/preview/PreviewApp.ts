import { chromium, type FileChooser, type Locator, type Page } from '@playwright/test';
import which from 'which';
import type { Simulation } from '../../dev/fakes/simulation';
import { withTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import type { RecordSet } from '../../dev/records/recordSet';
import { startPreviewServer } from './previewServer';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 30_000;

interface LaunchOptions {
  url: string;
  /** The browser profile, which stands for the phone's storage. An empty one is a fresh install. */
  profileDirectory: string;
  timezoneId?: string;
}

/** Drives the exported preview in Chromium. */
export class PreviewApp {
  private constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  static async launch({
    url,
    profileDirectory,
    timezoneId = 'Europe/Berlin',
  }: LaunchOptions): Promise<PreviewApp> {
    // An incognito context keeps files in memory, and installs reference.db ten times slower.
    const context = await chromium.launchPersistentContext(profileDirectory, {
      executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = context.pages()[0] ?? (await context.newPage());
    return new PreviewApp(page, url);
  }

  /** Starts the app, or starts it again as after a termination. */
  async start(): Promise<void> {
    await this.page.goto(this.url);
    await this.page.getByRole('tablist').waitFor();
  }

  close(): Promise<void> {
    return this.page.context().close();
  }

  setSimulation(changes: Partial<Simulation>): Promise<void> {
    return this.page.evaluate((values) => window.previewControls.setSimulation(values), changes);
  }

  /** Stores `records`, with a picture for each photo, and restarts the app. */
  async insertRecords(records: RecordSet): Promise<void> {
    // Playwright's own argument serialization is too slow for 100,000 finds.
    const json = JSON.stringify(records);
    await this.page.evaluate(
      (text) => window.previewControls.insertRecords(JSON.parse(text)),
      json,
    );
    await this.start();
  }

  readRecords(): Promise<Required<RecordSet>> {
    return this.page.evaluate(() => window.previewControls.readRecords());
  }

  /** Resolves once the writes that the current frame started are committed. */
  waitForWrites(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.waitForWrites());
  }

  async waitForReferenceInstall(): Promise<void> {
    await this.page.waitForFunction(() => localStorage.getItem('installedReferenceVersion'));
  }

  listFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.previewControls.listFiles());
  }

  /** A string `name` must match the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTextbox(name: string): Locator {
    const options = { name, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  /** Ignores the screens that the current one covers. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getDialog(): Locator {
    return this.page.getByRole('dialog');
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  pressDialogButton(name: string | RegExp): Promise<void> {
    return this.getDialog().getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button that opens the document picker, and picks a path or an in-memory file. */
  async pickFile(
    buttonName: string | RegExp,
    file: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /** Picks an option in the open sheet. */
  selectOption(name: string | RegExp): Promise<void> {
    return this.getDialog().getByRole('radio', { name }).click();
  }

  openTab(name: string | RegExp): Promise<void> {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openMenuEntry(title: string): Promise<void> {
    await this.openTab('Menu');
    await this.pressButton(new RegExp(`^${title}`));
  }

  async openExcursion(name: string): Promise<void> {
    await this.getByTestId('excursion').filter({ hasText: name }).first().click();
    await this.getButton('Edit').waitFor();
  }

  /** Drags from the centre of `target` by `distance` pixels; a negative one drags left. */
  async swipeHorizontally(target: Locator, distance: number): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error(`target ${String(target)} is not visible`);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, {
      steps: 10,
    });
    await this.page.mouse.up();
  }
}

/** Runs `task` on a fresh install once its species databases are ready, and then closes it. */
export async function withPreviewApp<Result>(
  task: (app: PreviewApp) => Promise<Result>,
): Promise<Result> {
  const server = await startPreviewServer();
  return withTemporaryDirectory(async (profileDirectory) => {
    const app = await PreviewApp.launch({ url: server.url, profileDirectory });
    try {
      await app.start();
      await app.waitForReferenceInstall();
      return await task(app);
    } finally {
      await app.close();
    }
  }).finally(server.close);
}
