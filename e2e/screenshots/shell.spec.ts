import { openApp, test } from "../support/fixtures";
import { openList } from "../support/list-page";
import { captureState } from "../support/screenshot";
import { failStorageWrites, replaceManifest } from "../support/storage-faults";

test("an unknown link", async ({ page }) => {
  await openApp(page, { path: "/no-such-screen" });
  await captureState(page, "shell-unknown-link");
});

test("storage that cannot be opened", async ({ page }) => {
  await openApp(page);
  await replaceManifest(page, "{");
  await openApp(page);
  await captureState(page, "shell-storage-unreadable");

  await replaceManifest(page, JSON.stringify({ version: 99 }));
  await openApp(page);
  await captureState(page, "shell-storage-newer-format");
});

test("a failed write", async ({ page }) => {
  const list = await openList(page, { path: "/add" });
  await failStorageWrites(page);
  await list.submitEntry("Buy stamps");
  await page.getByRole("button", { name: "Retry" }).waitFor();
  await captureState(page, "shell-write-failure");
});

test("a render error", async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { value: null }),
  );
  await openApp(page, {
    path: "/schedule?taskId=stamps",
    seed: { tasks: [{ id: "stamps", title: "Buy stamps" }] },
  });
  await page.getByText("Something went wrong").waitFor();
  await captureState(page, "shell-error-boundary");
});
