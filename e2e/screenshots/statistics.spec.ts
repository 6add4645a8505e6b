import { openApp, test } from "../support/fixtures";
import { captureState } from "../support/screenshot";

/** Defined by the preview's entry point. */
declare const offhandRuntime: { statistics: { store: { setState: (state: object) => void } } };

test("empty Statistics", async ({ page }) => {
  await openApp(page, { path: "/statistics" });
  await captureState(page, "statistics-empty");
});

test("Statistics with completions", async ({ page }) => {
  await openApp(page, { path: "/statistics", scenario: "demo" });
  await captureState(page, "statistics-7-days");
  await page.getByRole("button", { name: /^Tuesday/ }).tap();
  await captureState(page, "statistics-selected-bar");
  await page.getByRole("radio", { name: "30 days" }).tap();
  await captureState(page, "statistics-30-days");
  await page.getByRole("button", { name: /December 29/ }).tap();
  await page.getByTestId("tip-card").scrollIntoViewIfNeeded();
  await captureState(page, "statistics-30-days-selected-bar");
  await page.evaluate(() => offhandRuntime.statistics.store.setState({ hasRebuildFailed: true }));
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureState(page, "statistics-rebuild-failed");
});
