import type { CDPSession, Locator, Page } from "@playwright/test";

import { getBox } from "./locators";

const STEP_DISTANCE_PX = 12;
// Exceeds the 15 px within which Chromium suppresses move events.
const PAN_START_DISTANCE_PX = 20;
const LONG_PRESS_MS = 700;
// Longer than the interval over which gesture recognizers estimate velocity.
const VELOCITY_RESET_MS = 120;

export type Point = { x: number; y: number };
export type Offset = { dx?: number; dy?: number };

export type ActiveTouch = {
  /** Moves in small steps, one per frame. */
  moveBy: (offset: Offset) => Promise<void>;
  /** Keeps the finger still, by default for a long press. */
  holdStill: (durationMs?: number) => Promise<void>;
  release: () => Promise<void>;
  cancel: () => Promise<void>;
};

/** Returns the center of `locator` once it is visible and has stopped moving. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await getBox(locator);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down and leaves it there. Playwright's own touchscreen can only tap. */
export function startTouch(page: Page, target: Locator | Point): Promise<ActiveTouch> {
  return startPan(page, target, {});
}

/** Puts a finger down, moves it by `offset` at once, and leaves it down. */
export async function startPan(
  page: Page,
  target: Locator | Point,
  { dx = 0, dy = 0 }: Offset,
): Promise<ActiveTouch> {
  const origin = "x" in target ? target : await getCenter(target);
  const session = await page.context().newCDPSession(page);
  const fraction = Math.min(1, PAN_START_DISTANCE_PX / Math.hypot(dx, dy));
  const position = { x: origin.x + dx * fraction, y: origin.y + dy * fraction };

  // Sent together: on a slow machine, a round trip between them would be a long press.
  await Promise.all([
    dispatchTouch(session, "touchStart", [origin]),
    (dx !== 0 || dy !== 0) && dispatchTouch(session, "touchMove", [position]),
  ]);
  const touch = createActiveTouch(page, session, position);
  await touch.moveBy({ dx: dx * (1 - fraction), dy: dy * (1 - fraction) });
  return touch;
}

/** Drags by `offset` and stops before lifting, so that the gesture is never a fling. */
export async function dragBy(
  page: Page,
  target: Locator | Point,
  { dx = 0, dy = 0 }: Offset,
): Promise<void> {
  // Velocity is updated only by a move event, so the last pixel comes after the pause.
  const lastStep = { dx: Math.sign(dx), dy: Math.sign(dy) };
  const touch = await startPan(page, target, { dx: dx - lastStep.dx, dy: dy - lastStep.dy });
  await touch.holdStill(VELOCITY_RESET_MS);
  await touch.moveBy(lastStep);
  await touch.release();
}

function createActiveTouch(page: Page, session: CDPSession, initialPosition: Point): ActiveTouch {
  let position = initialPosition;
  return {
    async moveBy({ dx = 0, dy = 0 }) {
      const origin = position;
      const stepCount = Math.ceil(Math.hypot(dx, dy) / STEP_DISTANCE_PX);
      for (let step = 1; step <= stepCount; step += 1) {
        position = { x: origin.x + (dx * step) / stepCount, y: origin.y + (dy * step) / stepCount };
        await dispatchTouch(session, "touchMove", [position]);
      }
    },
    // The page's own timer always fires after the app's long-press timer, however slow the machine.
    async holdStill(durationMs = LONG_PRESS_MS) {
      await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), durationMs);
    },
    release: () => dispatchTouch(session, "touchEnd", []),
    cancel: () => dispatchTouch(session, "touchCancel", []),
  };
}

async function dispatchTouch(
  session: CDPSession,
  type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
  touchPoints: Point[],
): Promise<void> {
  await session.send("Input.dispatchTouchEvent", { type, touchPoints });
}
