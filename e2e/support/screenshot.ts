import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../scripts/workspace";
import { expect, test } from "./fixtures";
import { waitForStableDom } from "./stable-dom";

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
