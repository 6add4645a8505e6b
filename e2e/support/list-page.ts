import type { Locator, Page } from "@playwright/test";

import { expect, openApp, type OpenAppOptions } from "./fixtures";
import { type Box, getBox } from "./locators";
import { type ActiveTouch, getCenter, startPan, startTouch } from "./touch";

type Section = "collected" | "processed" | "delegated" | "done";
type SwipeActionLabel = "Done" | "Defer" | "Schedule" | "Delegate";

const EDGE_MARGIN_PX = 30;
/** A dragged row starts to follow the finger only past Chromium's touch slop. */
const DRAG_ACTIVATION_PX = 16;

/** Returns the bounds of `locator` once it has stopped moving and nothing covers it. */
async function getSettledBox(locator: Locator): Promise<Box> {
  await locator.hover({ trial: true });
  return getBox(locator);
}

/** Operates the List by touch. The `start…` methods leave the finger down. */
export class ListPage {
  readonly list: Locator;
  readonly addButton: Locator;
  readonly entryField: Locator;
  readonly titleEditor: Locator;
  readonly undoButton: Locator;

  constructor(readonly page: Page) {
    this.list = page.getByTestId("task-list");
    this.addButton = page.getByRole("button", { name: "Add a task" });
    this.entryField = this.list.getByRole("textbox", { name: "New task" });
    this.titleEditor = this.list.getByRole("textbox", { name: "Task title" });
    this.undoButton = page.getByRole("button", { name: "Undo" });
  }

  getRows(section?: Section): Locator {
    return this.list.getByTestId(section ? `task-row-${section}` : /^task-row-/);
  }

  getRow(title: string): Locator {
    return this.getRows().filter({ has: this.page.getByText(title, { exact: true }) });
  }

  /** The mounted titles in order, for `toHaveText([...])`. */
  getTitles(section?: Section): Locator {
    return this.getRows(section).getByTestId("task-title");
  }

  getHeader(section: Section | "inbox"): Locator {
    return this.list.getByTestId(`${section}-header`);
  }

  getBadge(section: Section | "inbox"): Locator {
    return this.list.getByTestId(`${section}-count`);
  }

  async addTask(title: string): Promise<void> {
    await this.addButton.tap();
    await this.submitEntry(title);
    await expect(this.entryField).toBeHidden();
  }

  async submitEntry(title: string): Promise<void> {
    await this.entryField.fill(title);
    await this.entryField.press("Enter");
  }

  async editTitle(title: string): Promise<void> {
    await this.getRow(title).getByTestId("task-title").tap();
  }

  async tapIcon(title: string): Promise<void> {
    await this.getRow(title).getByTestId("task-icon").tap();
  }

  async openDetail(title: string): Promise<void> {
    await this.getRow(title).getByRole("button", { name: "Details for" }).tap();
  }

  /** Pulls down by `distance` points, or up if it is negative. */
  async startPull(distance: number): Promise<ActiveTouch> {
    const { x, y, width, height } = await getSettledBox(this.list);
    return startPan(this.page, { x: x + width / 2, y: y + height / 2 }, { dy: distance });
  }

  async pullDown(distance = 70): Promise<void> {
    await (await this.startPull(distance)).release();
  }

  async pullUp(distance = 100): Promise<void> {
    await (await this.startPull(-distance)).release();
  }

  /** Swipes right by `fraction` of the row's width, or left if it is negative. */
  async startSwipe(title: string, fraction: number): Promise<ActiveTouch> {
    const { x, y, width, height } = await getSettledBox(this.getRow(title));
    const startX = fraction > 0 ? x + EDGE_MARGIN_PX : x + width - EDGE_MARGIN_PX;
    return startPan(this.page, { x: startX, y: y + height / 2 }, { dx: width * fraction });
  }

  async swipeRow(title: string, fraction: number): Promise<void> {
    await (await this.startSwipe(title, fraction)).release();
  }

  async chooseSwipeAction(title: string, label: SwipeActionLabel): Promise<void> {
    await this.swipeRow(title, 0.55);
    await this.getRow(title).getByRole("button", { name: label, exact: true }).tap();
  }

  async completeTask(title: string): Promise<void> {
    await this.swipeRow(title, 0.8);
  }

  async deleteTask(title: string): Promise<void> {
    await this.swipeRow(title, -0.5);
  }

  /** Long-presses a row and moves it onto the row of `targetTitle`. */
  async startDrag(title: string, targetTitle: string): Promise<ActiveTouch> {
    // A row that is still closing after a swipe covers its title, and takes no long press.
    await getSettledBox(this.getRow(title).getByTestId("task-title"));
    const target = await getCenter(this.getRow(targetTitle));
    const origin = await getCenter(this.getRow(title));
    const touch = await startTouch(this.page, origin);
    await touch.holdStill();
    const dy = target.y - origin.y;
    await touch.moveBy({ dy: Math.sign(dy) * DRAG_ACTIVATION_PX });
    await touch.moveBy({ dy });
    return touch;
  }

  async dragRow(title: string, targetTitle: string): Promise<void> {
    await (await this.startDrag(title, targetTitle)).release();
  }
}

export async function openList(page: Page, options?: OpenAppOptions): Promise<ListPage> {
  await openApp(page, options);
  return new ListPage(page);
}
