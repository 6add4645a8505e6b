import { expect, openApp, test } from "./support/fixtures";
import { chooseImportFile } from "./support/import-page";
import { getButton } from "./support/locators";
import { runSync, updateFakeAccount } from "./support/sync-page";
import { VIEWPORTS } from "./support/viewports";

test.use({ viewport: VIEWPORTS["320"], fontScale: 2 });

test("body text doubles", async ({ page }) => {
  await openApp(page, { path: "/settings" });

  await expect(page.getByText("Default time")).toHaveCSS("font-size", "32px");
});

test("a screen title stops growing at 135%", async ({ page }) => {
  await openApp(page, { path: "/settings" });

  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("font-size", "40.5px");
});

test("a dialog with a long message keeps its buttons in view", async ({ page }) => {
  await openApp(page);
  await runSync(page);
  await updateFakeAccount(page, { id: "second-account" });

  await runSync(page);

  await expect(getButton(page, "Not now")).toBeInViewport({ ratio: 1 });
});

test("an import preview opens at its headline", async ({ page }) => {
  await openApp(page, { path: "/import" });

  await chooseImportFile(page, "list.txt", "Buy milk\nBuy tea");

  await expect(page.getByText("Found 2 tasks")).toBeInViewport({ ratio: 1 });
});
