import { openApp, test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-page";
import { captureState } from "../support/screenshot";

declare const offhandRuntime: { database: { flushWrites: () => Promise<void> } };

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
  await chooseImportFile(page, "list.txt", "Task\n".repeat(6000));
  // Only the first batch is saved, which holds the screen in this state.
  await page.getByText(/^Found /).waitFor();
  await page.evaluate(() => {
    const results = [Promise.resolve()];
    offhandRuntime.database.flushWrites = () => results.pop() ?? new Promise(() => undefined);
  });
  await page.getByRole("button", { name: /^Import / }).tap();
  await page.getByText("Importing…").waitFor();
  await captureState(page, "import-progress");
});
