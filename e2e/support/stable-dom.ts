import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 10;
// A state with a spinner never stops changing.
const MAX_FRAME_COUNT = 120;

/** Reanimated animates inline styles, which Playwright's `animations` option does not stop. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      await document.fonts.ready;
      let previousHtml = "";
      let unchangedCount = 0;
      for (let frame = 0; frame < maxFrameCount && unchangedCount < stableFrameCount; frame += 1) {
        await new Promise(requestAnimationFrame);
        const html = document.body.innerHTML;
        unchangedCount = html === previousHtml ? unchangedCount + 1 : 0;
        previousHtml = html;
      }
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
