import type { Locator, Page } from "@playwright/test";

export type Box = { x: number; y: number; width: number; height: number };

export function getButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole("button", { name, exact: true });
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}
