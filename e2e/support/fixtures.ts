import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";

import { API_URL } from "./environment";
import { waitForStableDom } from "./stable-dom";

export { expect };

/** Friday, 09:41 in New York. The clock keeps running from here. */
const START_TIME = new Date("2027-01-08T09:41:00-05:00");

export type TaskSeed = { title: string } & Record<string, unknown>;

export type Seed = {
  tasks?: TaskSeed[];
  people?: Record<string, unknown>[];
};

export type OpenAppOptions = {
  path?: string;
  /** The value of `?scenario=`, with its parameters: `demo`, `large&active=150&archived=0`. */
  scenario?: string;
  /** Records that the preview stores if its storage is empty. */
  seed?: Seed;
};

/** Defined by the preview's entry point. */
declare const offhandRuntime: { flushPendingWrites: () => Promise<void> };

export type DeviceOptions = {
  /** The system's text size, where 2 is 200%. */
  fontScale: number | undefined;
};

type Fixtures = {
  /** Uncaught exceptions of every page. The test fails unless this is empty when it ends. */
  pageErrors: Error[];
  /** Gives a browser context the test's clock, API address and text size. */
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** Creates a page with its own storage and clock, as on a second phone. */
  createDevicePage: () => Promise<Page>;
};

/**
 * Installs the fake clock but keeps real animation frames. With its timer-driven frames, a moving
 * element can stand still for two real frames, and Playwright would tap it as if it were stable.
 */
async function installClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    "globalThis.nativeFrames = { requestAnimationFrame, cancelAnimationFrame }",
  );
  await context.clock.install({ time: START_TIME });
  await context.addInitScript(`
    globalThis.requestAnimationFrame = (callback) =>
      nativeFrames.requestAnimationFrame.call(globalThis, () => callback(performance.now()));
    globalThis.cancelAnimationFrame = nativeFrames.cancelAnimationFrame;
  `);
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  fontScale: [undefined, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors.map((error) => error.stack || error.message)).toEqual([]);
  },
  prepareContext: async ({ fontScale, pageErrors }, provide) => {
    await provide(async (context) => {
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      await installClock(context);
      await context.addInitScript((globals) => Object.assign(globalThis, globals), {
        offhandApiUrl: API_URL,
        offhandFontScale: fontScale,
      });
    });
  },
  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },
  createDevicePage: async ({ browser, prepareContext }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function loadUrl(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.locator("#root").getByText(/\S/).filter({ visible: true }).first().waitFor();
  // A linked sheet stands still until it starts to slide in, so Playwright would tap it too early.
  if (await page.getByRole("dialog").count()) await waitForStableDom(page);
}

export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { path = "/", scenario, seed } = options;
  if (seed) {
    await page.addInitScript((value) => Object.assign(globalThis, { offhandSeed: value }), seed);
  }
  const separator = path.includes("?") ? "&" : "?";
  await loadUrl(page, scenario ? `${path}${separator}scenario=${scenario}` : path);
}

/** Discards everything in memory and starts the app again from its storage. */
export async function relaunchApp(page: Page, path = "/"): Promise<void> {
  await page.evaluate(() => offhandRuntime.flushPendingWrites());
  await loadUrl(page, path);
}
