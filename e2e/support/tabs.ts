import type { Page } from "@playwright/test";

export function openTab(
  page: Page,
  name: "List" | "Statistics" | "History" | "Settings",
): Promise<void> {
  return page.getByRole("tab", { name }).tap();
}
