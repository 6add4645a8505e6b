import { useId, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type SharedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playThresholdHaptic } from "@/lib/haptics";
import { timings } from "@/theme";

import {
  getSwipeStage,
  getSwipeRules,
  type Swipe,
  type SwipeDirection,
  type SwipeStage,
} from "./swipe";
import type { SwipeGroup } from "./use-swipe-group";

const ACTIVATION_DISTANCE_PT = 10;
/** A row that is still mounted this long after sliding out was not removed, and slides back. */
const REMOVAL_TIMEOUT_MS = 1000;
const PREVIEW_DURATION_MS = 1400;

type Swipes = Partial<Record<SwipeDirection, Swipe>>;

type SwipeGesture = {
  gesture: PanGesture;
  offset: SharedValue<number>;
  rowWidth: SharedValue<number>;
  stage: SharedValue<SwipeStage>;
  /** `swipes` as they were when the row started to move; null while it is closed. */
  visibleSwipes: Swipes | null;
  closeRow: () => void;
  previewRightMenu: () => void;
};

export function useSwipeGesture(
  swipes: Swipes,
  group: SwipeGroup,
  isEnabled: boolean,
): SwipeGesture {
  const rowId = useId();
  const [visibleSwipes, setVisibleSwipes] = useState<Swipes | null>(null);
  const offset = useSharedValue(0);
  const rowWidth = useSharedValue(0);
  const stage = useSharedValue<SwipeStage>("closed");
  const origin = useSharedValue({ touchX: 0, offset: 0 });

  const { isSwiping } = group;
  const leftRules = getSwipeRules(swipes.left);
  const rightRules = getSwipeRules(swipes.right);

  const createCloseAnimation = (): number => {
    "worklet";
    return withTiming(0, timings.enter, (isFinished) => {
      if (isFinished) scheduleOnRN(setVisibleSwipes, null);
    });
  };

  const closeRow = (): void => {
    "worklet";
    stage.set("closed");
    offset.set(createCloseAnimation());
  };

  function showPanes(): void {
    group.setOpenRow({ id: rowId, close: closeRow });
    setVisibleSwipes(swipes);
  }

  function triggerAction(direction: SwipeDirection): void {
    swipes[direction]?.action.onTrigger();
  }

  function previewRightMenu(): void {
    const menuOffset = (rightRules?.menuWidth ?? 0) * rowWidth.get();
    showPanes();
    offset.set(
      withSequence(
        withTiming(menuOffset, timings.enter),
        withDelay(PREVIEW_DURATION_MS, createCloseAnimation()),
      ),
    );
  }

  // `translationX` restarts at activation, so it would omit the first points of the finger's travel.
  const followTouch = (touchX: number): void => {
    "worklet";
    const start = origin.get();
    const nextOffset = start.offset + touchX - start.touchX;
    const rules = nextOffset > 0 ? rightRules : leftRules;
    // Closing a menu must not run on into the opposite action.
    const isBlocked = rules === null || nextOffset * start.offset < 0;
    const nextStage = isBlocked
      ? "closed"
      : getSwipeStage(Math.abs(nextOffset) / rowWidth.get(), rules);
    offset.set(isBlocked ? 0 : nextOffset);
    if (nextStage !== stage.get()) {
      stage.set(nextStage);
      scheduleOnRN(playThresholdHaptic);
    }
  };

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .failOffsetY([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onBegin((event) => {
      "worklet";
      origin.set({ touchX: event.absoluteX, offset: stage.get() === "menu" ? offset.get() : 0 });
    })
    .onStart(() => {
      "worklet";
      if (stage.get() === "action") stage.set("closed");
      isSwiping.set(true);
      scheduleOnRN(showPanes);
    })
    .onUpdate((event) => {
      "worklet";
      followTouch(event.absoluteX);
    })
    .onEnd((event, isReleased) => {
      "worklet";
      isSwiping.set(false);
      if (isReleased) followTouch(event.absoluteX);
      const direction = offset.get() > 0 ? "right" : "left";
      const rules = direction === "right" ? rightRules : leftRules;
      const fullOffset = Math.sign(offset.get()) * rowWidth.get();

      if (!isReleased || rules === null || stage.get() === "closed") {
        closeRow();
      } else if (stage.get() === "menu") {
        offset.set(withTiming(fullOffset * rules.menuWidth, timings.enter));
      } else {
        offset.set(
          rules.removesRow
            ? withSequence(
                withTiming(fullOffset, timings.exit),
                withDelay(REMOVAL_TIMEOUT_MS, createCloseAnimation()),
              )
            : createCloseAnimation(),
        );
        scheduleOnRN(triggerAction, direction);
      }
    });

  return { gesture, offset, rowWidth, stage, visibleSwipes, closeRow, previewRightMenu };
}
