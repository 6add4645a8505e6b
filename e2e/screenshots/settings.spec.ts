import { openApp, test } from "../support/fixtures";
import { captureState } from "../support/screenshot";

test("Settings, the gesture guide and About", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await captureState(page, "settings");
  await page.getByRole("button", { name: "Gestures" }).tap();
  await captureState(page, "settings-gestures");
  await page.getByText("Swipe left to delete").scrollIntoViewIfNeeded();
  await captureState(page, "settings-gestures-swipes");
  await page.getByText("Clear, beside Done").scrollIntoViewIfNeeded();
  await captureState(page, "settings-gestures-taps");
  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByRole("button", { name: "About" }).tap();
  await captureState(page, "settings-about");
});
