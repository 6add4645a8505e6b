import { expect, test } from "./support/fixtures";
import { openList } from "./support/list-page";
import { VIEWPORTS } from "./support/viewports";

const TASKS = {
  seed: {
    tasks: [
      { title: "Plan the trip", subtasks: [{ title: "Book flights" }] },
      { title: "Buy stamps" },
    ],
  },
};

test.use({ viewport: VIEWPORTS.tablet });

for (const sizeName of ["tablet", "tablet-portrait"] as const) {
  test(`the ${sizeName} viewport shows the detail beside the list`, async ({ page }) => {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    const list = await openList(page, TASKS);
    await list.openDetail("Plan the trip");
    await expect(page.getByText("Book flights")).toBeInViewport({ ratio: 1 });
    await expect(list.getRow("Buy stamps")).toBeInViewport({ ratio: 1 });
  });
}

test("editing a title on a tablet selects its task", async ({ page }) => {
  const list = await openList(page, TASKS);
  await list.editTitle("Plan the trip");
  await expect(page.getByText("Book flights")).toBeVisible();
});

test("deleting the selected task empties the detail pane", async ({ page }) => {
  const list = await openList(page, TASKS);
  await list.openDetail("Plan the trip");
  await list.deleteTask("Plan the trip");
  await expect(page.getByText("No task selected")).toBeVisible();
});

test("a draft survives a rotation that changes the layout", async ({ page }) => {
  const list = await openList(page, TASKS);
  await list.addButton.tap();
  await list.entryField.fill("Half a thou");
  await page.setViewportSize({ width: 744, height: 1133 });
  await page.getByTestId("detail-pane").waitFor({ state: "detached" });
  await expect(list.entryField).toHaveValue("Half a thou");
});
