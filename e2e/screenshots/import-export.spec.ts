import { openApp, test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-page";
import { captureState } from "../support/screenshot";

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  database: { flushWrites: () => Promise<void> };
  adapters: { files: { shareFile: () => Promise<void> } };
};

const TODOIST_CSV = [
  "TYPE,CONTENT,DESCRIPTION",
  ...Array.from({ length: 12 }, (_, index) => `task,Task ${index},`),
  "task,,Without a title",
  `task,Write the novel,${"word ".repeat(2100)}`,
].join("\n");

test("export", async ({ page }) => {
  await openApp(page, { path: "/settings", scenario: "demo" });
  await page.getByRole("button", { name: "Export" }).tap();
  await captureState(page, "export");

  await page.evaluate(() => {
    offhandRuntime.adapters.files.shareFile = () => Promise.reject(new Error("ENOSPC"));
  });
  await page.getByRole("button", { name: /^Backup/ }).tap();
  await page.getByRole("alert").waitFor();
  await captureState(page, "export-error");
});

test("import", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await captureState(page, "import-choose");

  await chooseImportFile(page, "prices.csv", "item,price");
  await page.getByText("doesn’t have the columns").waitFor();
  await captureState(page, "import-error");

  await chooseImportFile(page, "Home.csv", TODOIST_CSV);
  await page.getByText("Found 12 tasks").waitFor();
  await captureState(page, "import-preview");

  await page.getByRole("button", { name: "Import 12 tasks" }).tap();
  await page.getByText("Imported 12 tasks").waitFor();
  await captureState(page, "import-result");
});

test("import progress", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseImportFile(page, "list.txt", "Task\n".repeat(16_000));
  await page.getByText(/^Found /).waitFor();
  // Only the first of the file's two batches is saved, which holds the screen in this state.
  await page.evaluate(() => {
    const results = [Promise.resolve()];
    offhandRuntime.database.flushWrites = () => results.pop() ?? new Promise(() => undefined);
  });
  await page.getByRole("button", { name: /^Import / }).tap();
  await page.getByText("Importing…").waitFor();
  await captureState(page, "import-progress");
});
