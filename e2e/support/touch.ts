import type { Locator, Page } from "@playwright/test";

const STEP_DISTANCE_PX = 12;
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
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down and leaves it there. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, target: Locator | Point): Promise<ActiveTouch> {
  let position = "x" in target ? target : await getCenter(target);
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [position] });

  async function moveBy({ dx = 0, dy = 0 }: Offset): Promise<void> {
    const origin = position;
    const stepCount = Math.ceil(Math.hypot(dx, dy) / STEP_DISTANCE_PX);
    for (let step = 1; step <= stepCount; step += 1) {
      position = { x: origin.x + (dx * step) / stepCount, y: origin.y + (dy * step) / stepCount };
      await session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [position],
      });
    }
  }

  // The page's own timer always fires after the app's long-press timer, however slow the machine.
  async function holdStill(durationMs = LONG_PRESS_MS): Promise<void> {
    await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), durationMs);
  }

  async function endTouch(type: "touchEnd" | "touchCancel"): Promise<void> {
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [] });
  }

  return {
    moveBy,
    holdStill,
    release: () => endTouch("touchEnd"),
    cancel: () => endTouch("touchCancel"),
  };
}

async function finishDrag(touch: ActiveTouch, { dx = 0, dy = 0 }: Offset): Promise<void> {
  // Velocity is updated only by a move event, so the last pixel comes after the pause.
  const lastStep = { dx: Math.sign(dx), dy: Math.sign(dy) };
  await touch.moveBy({ dx: dx - lastStep.dx, dy: dy - lastStep.dy });
  await touch.holdStill(VELOCITY_RESET_MS);
  await touch.moveBy(lastStep);
  await touch.release();
}

/** Drags by `offset` and stops before lifting, so that the gesture is never a fling. */
export async function dragBy(page: Page, target: Locator | Point, offset: Offset): Promise<void> {
  await finishDrag(await startTouch(page, target), offset);
}

/** Long-presses `target`, then drags it by `offset`. */
export async function holdAndDragBy(
  page: Page,
  target: Locator | Point,
  offset: Offset,
): Promise<void> {
  const touch = await startTouch(page, target);
  await touch.holdStill();
  await finishDrag(touch, offset);
}
