import type { Locator, Page } from "@playwright/test";

import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { dragBy } from "./support/touch";
import { VIEWPORTS } from "./support/viewports";

const seed = { tasks: [{ id: "stamps", title: "Buy stamps" }] };
const PRESETS_PATH = "/schedule?taskId=stamps";
const FORM_PATH = "/schedule?taskId=stamps&expanded=1";

function getSheet(page: Page): Locator {
  return page.getByRole("dialog", { name: "When?" });
}

async function confirmPicker(page: Page): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name: "Done" }).tap();
}

test("a preset offers an Undo that names the new date", async ({ page }) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await getButton(page, "+1 month, Feb 8").tap();

  await expect(page.getByText("Deferred “Buy stamps” to Mon, Feb 8")).toBeVisible();
});

test("a picked date and time survive a relaunch", async ({ page }) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await getButton(page, "Pick a date").tap();
  await getButton(page, "Date, Tomorrow").tap();
  await getButton(page, "Next month").tap();
  await page.getByRole("radio", { name: "Tuesday, February 16" }).tap();
  await confirmPicker(page);
  await getButton(page, "Time, None").tap();
  await page.getByRole("radio", { name: "Hour 14" }).tap();
  await page.getByRole("radio", { name: "Minute 30" }).tap();
  await confirmPicker(page);
  await getButton(page, "Schedule for Tue, Feb 16").tap();

  await relaunchApp(page, "/task/stamps");
  await expect(getButton(page, "When, Tue, Feb 16, 2:30 PM")).toBeVisible();
});

test("the repeat editor summarizes the rule and lists its next dates", async ({ page }) => {
  await openApp(page, { path: FORM_PATH, seed });
  await getButton(page, "Repeat, Never").tap();
  await page.getByRole("radio", { name: "Weekly" }).tap();
  await getButton(page, "Increase interval").tap();
  await page.getByRole("checkbox", { name: "Monday" }).tap();

  await expect(page.getByText("Every 2 weeks on Monday and Saturday")).toBeVisible();
  await expect(page.getByRole("dialog").getByRole("listitem")).toHaveText([
    "Sat, Jan 9",
    "Mon, Jan 18",
    "Sat, Jan 23",
  ]);
});

test("a repeat chosen in the form is saved with the date", async ({ page }) => {
  await openApp(page, { path: "/task/stamps", seed });
  await getButton(page, "When, No date").tap();
  await getSheet(page).getByRole("button", { name: "Repeat, Never" }).tap();
  await page.getByRole("radio", { name: "Monthly" }).tap();
  await getButton(page, "Done").tap();
  await getButton(page, "Schedule for Sat, Jan 9").tap();

  await expect(getSheet(page)).toBeHidden();
  await expect(getButton(page, "Repeat, Monthly")).toBeVisible();
});

test("switching between this sheet and the Delegate picker leaves one sheet open", async ({
  page,
}) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await getButton(page, "Delegate, Nobody").tap();
  await page.getByRole("button", { name: /^When,/ }).tap();
  await page.getByRole("radio", { name: "Tuesday, January 12" }).tap();
  await getButton(page, "Delegate, Nobody").tap();

  await expect(getButton(page, "When, Tuesday")).toBeVisible();
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(1);
});

test("dragging the sheet down dismisses it", async ({ page }) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await dragBy(page, page.getByRole("heading", { name: "When?" }), { dy: 160 });

  await expect(getSheet(page)).toBeHidden();
});

test("a short drag that starts on a preset neither applies it nor dismisses the sheet", async ({
  page,
}) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await dragBy(page, getButton(page, "+1 week, Jan 15"), { dy: 50 });

  await getButton(page, "Pick a date").tap();
  await expect(getButton(page, "Date, Tomorrow")).toBeVisible();
});

test("a tap outside the sheet dismisses it", async ({ page }) => {
  await openApp(page, { path: PRESETS_PATH, seed });
  await page.getByTestId("sheet-backdrop").tap({ position: { x: 100, y: 20 } });

  await expect(getSheet(page)).toBeHidden();
});

test.describe("on a small phone", () => {
  test.use({ viewport: VIEWPORTS["320"] });

  test("the form opens scrolled into view", async ({ page }) => {
    await openApp(page, { path: FORM_PATH, seed });

    await expect(getButton(page, "Repeat, Never")).toBeInViewport({ ratio: 0.9 });
  });

  test("a drag scrolls the sheet back to its presets", async ({ page }) => {
    await openApp(page, { path: FORM_PATH, seed });
    await expect(getButton(page, "+1 week, Jan 15")).not.toBeInViewport();
    await dragBy(page, getButton(page, "Date, Tomorrow"), { dy: 280 });

    await expect(getButton(page, "+1 week, Jan 15")).toBeInViewport();
  });

  test("a day is a full touch target", async ({ page }) => {
    await openApp(page, { path: FORM_PATH, seed });

    const box = await page.getByRole("radio", { name: "Monday, January 11" }).boundingBox();
    expect(box?.width).toBeGreaterThanOrEqual(44);
  });

  test("a weekday is a full touch target", async ({ page }) => {
    await openApp(page, { path: "/repeat?taskId=stamps", seed });
    await page.getByRole("radio", { name: "Weekly" }).tap();

    const box = await page.getByRole("checkbox", { name: "Monday" }).boundingBox();
    expect(box?.width).toBeGreaterThanOrEqual(44);
  });
});
