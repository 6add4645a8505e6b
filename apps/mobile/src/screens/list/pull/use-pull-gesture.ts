import { useLayoutEffect } from "react";
import type { FlatList } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  scrollTo,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playThresholdHaptic } from "@/lib/haptics";
import { timings } from "@/theme";

import { useListContext, useListState } from "../list-context";
import type { ListItem } from "../list-items";
import {
  getListTranslation,
  getPullAction,
  getPullDistance,
  type PullAction,
  type PullStage,
  updateEdgePositions,
} from "./pull";

/** Equal to a row swipe's, so that the axis on which the finger first travels this far wins. */
const ACTIVATION_DISTANCE_PT = 10;
/** How long a released pull waits for its result to render before the gap closes anyway. */
const RENDER_TIMEOUT_MS = 250;

type PullOptions = {
  listRef: AnimatedRef<FlatList<ListItem>>;
  canClear: boolean;
  onAction: (action: PullAction) => void;
};

type PullGesture = {
  gesture: PanGesture;
  scrollHandler: ScrollHandlerProcessed;
  stage: SharedValue<PullStage>;
  translation: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  contentHeight: SharedValue<number>;
  viewportHeight: SharedValue<number>;
};

function closeGap(
  translation: SharedValue<number>,
  stage: SharedValue<PullStage>,
  delayMs: number,
): void {
  "worklet";
  const animation = withTiming(0, timings.enter, (isFinished) => {
    if (isFinished) stage.set("idle");
  });
  translation.set(withDelay(delayMs, animation));
}

export function usePullGesture({ listRef, canClear, onAction }: PullOptions): PullGesture {
  const { isDragging, isTouched, swipeGroup } = useListContext();
  const { closeOpenRow } = swipeGroup;
  const scrollOffset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const edgePositions = useSharedValue({ top: 0, bottom: 0 });
  const distance = useSharedValue(0);
  const translation = useSharedValue(0);
  const stage = useSharedValue<PullStage>("idle");

  // Closing the gap while the new entry field pushes the rows down makes the two movements one.
  const entryId = useListState((state) => state.entry?.id);
  useLayoutEffect(() => {
    if (entryId) closeGap(translation, stage, 0);
  }, [entryId, stage, translation]);

  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) => {
    // The scroll view also tracks the finger, and would scroll as soon as a pull is reversed.
    if (distance.get() === 0) scrollOffset.set(contentOffset.y);
    else if (contentOffset.y !== scrollOffset.get())
      scrollTo(listRef, 0, scrollOffset.get(), false);
  });

  const trackEdges = (touchY: number): void => {
    "worklet";
    const top = scrollOffset.get();
    const bottom = contentHeight.get() - viewportHeight.get() - top;
    edgePositions.set(updateEdgePositions(edgePositions.get(), touchY, { top, bottom }));
  };

  const followTouch = (touchY: number): void => {
    "worklet";
    trackEdges(touchY);
    const travel = getPullDistance(edgePositions.get(), touchY);
    const nextDistance = canClear ? travel : Math.max(0, travel);
    if (nextDistance === distance.get()) return;

    const action = getPullAction(nextDistance);
    if (action !== getPullAction(distance.get())) scheduleOnRN(playThresholdHaptic);
    distance.set(nextDistance);
    translation.set(getListTranslation(nextDistance));
    stage.set(action ?? (nextDistance > 0 ? "pullingDown" : "pullingUp"));
  };

  const endTouch = (closeDelayMs: number): void => {
    "worklet";
    isTouched.set(false);
    if (stage.get() === "idle") return;
    distance.set(0);
    closeGap(translation, stage, closeDelayMs);
  };

  // The reorderable list replaces this gesture's onBegin, onUpdate, onEnd and onFinalize.
  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onTouchesDown((event) => {
      "worklet";
      const touchY = event.allTouches[0]?.absoluteY ?? 0;
      isTouched.set(true);
      edgePositions.set({ top: touchY, bottom: touchY });
      trackEdges(touchY);
    })
    .onStart(() => {
      "worklet";
      scheduleOnRN(closeOpenRow);
    })
    .onChange((event) => {
      "worklet";
      if (!isDragging.get()) followTouch(event.absoluteY);
    })
    .onTouchesUp(() => {
      "worklet";
      const action = getPullAction(distance.get());
      if (action) scheduleOnRN(onAction, action);
      endTouch(action ? RENDER_TIMEOUT_MS : 0);
    })
    .onTouchesCancelled(() => {
      "worklet";
      endTouch(0);
    });

  return {
    gesture,
    scrollHandler,
    stage,
    translation,
    scrollOffset,
    contentHeight,
    viewportHeight,
  };
}
