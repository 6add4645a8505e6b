import type { IconName } from "@/components/Icon";
import type { Tone } from "@/theme";

export type SwipeAction = {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Slides the row off the screen instead of closing it. */
  removesRow?: boolean;
  onTrigger: () => void;
};

/** What a swipe in one direction does. Distances are fractions of the row's width. */
export type Swipe = {
  /** Triggered by a release at or past `threshold`. */
  action: SwipeAction;
  threshold: number;
  /** Stays open at `width` after a release between its own threshold and that of `action`. */
  menu?: { actions: SwipeAction[]; threshold: number; width: number };
};

export type SwipeDirection = "left" | "right";

/** What a release at the current offset does: close the row, open its menu, or trigger its action. */
export type SwipeStage = "closed" | "menu" | "action";

/** The part of a `Swipe` that the UI thread needs: no labels and no callbacks. */
export type SwipeRules = {
  actionThreshold: number;
  menuThreshold: number;
  menuWidth: number;
  removesRow: boolean;
};

export function getSwipeRules(swipe: Swipe | undefined): SwipeRules | null {
  if (!swipe) return null;
  return {
    actionThreshold: swipe.threshold,
    menuThreshold: swipe.menu?.threshold ?? swipe.threshold,
    menuWidth: swipe.menu?.width ?? 0,
    removesRow: swipe.action.removesRow ?? false,
  };
}

export function getSwipeStage(fraction: number, rules: SwipeRules): SwipeStage {
  "worklet";
  if (fraction >= rules.actionThreshold) return "action";
  return fraction >= rules.menuThreshold ? "menu" : "closed";
}

export function createDeleteSwipe(onTrigger: () => void): Swipe {
  return {
    action: {
      label: "Delete",
      icon: "trash-outline",
      tone: "errorSolid",
      removesRow: true,
      onTrigger,
    },
    threshold: 0.4,
  };
}
