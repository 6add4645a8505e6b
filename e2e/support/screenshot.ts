import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../scripts/workspace";
import { expect, test } from "./fixtures";

const STABLE_FRAME_COUNT = 10;
// A state with a spinner never stops changing.
const MAX_FRAME_COUNT = 120;

/** Reanimated animates inline styles, which Playwright's `animations` option does not stop. */
async function waitForStableDom(page: Page): Promise<void> {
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

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode analyzes in place. The default opens a second page, which blurs a focused field.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Saves `screenshots/<project>/<name>.png`, and fails the test on a serious axe violation. */
export async function captureState(page: Page, name: string): Promise<void> {
  await waitForStableDom(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, "screenshots", test.info().project.name, `${name}.png`),
    animations: "disabled",
  });
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
