import { useEffect } from "react";
import {
  Keyboard,
  type LayoutChangeEvent,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { timings } from "@/theme";

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY_PER_SECOND = 900;

// Under reduced motion the sheet fades instead of sliding, so these animations must still run.
const ENTER_TIMING = { ...timings.enter, reduceMotion: ReduceMotion.Never };
const EXIT_TIMING = { ...timings.exit, reduceMotion: ReduceMotion.Never };

type SheetMotion = {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
  /** A gesture object can be attached to only one detector, so each drag area creates its own. */
  createDragGesture: () => PanGesture;
  /** Animates the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
};

export function useSheetMotion(isDialog: boolean, onClose: () => void): SheetMotion {
  const shouldFade = useReducedMotion() || isDialog;
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    visibility.set(withTiming(1, ENTER_TIMING));
  }, [visibility]);

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: visibility.get() * (1 - dragOffset.get() / panelHeight.get()),
  }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset = shouldFade ? 0 : (1 - visibility.get()) * panelHeight.get();
    return {
      opacity: shouldFade ? visibility.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  function measurePanel(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    if (height > 0) panelHeight.set(height);
  }

  function dismissSheet(): void {
    Keyboard.dismiss();
    visibility.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate((event) => {
        dragOffset.set(Math.max(0, event.translationY));
      })
      .onEnd((event, isCompleted) => {
        const isPastThreshold =
          event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY_PER_SECOND;
        if (isCompleted && isPastThreshold) scheduleOnRN(dismissSheet);
        else dragOffset.set(withTiming(0, timings.enter));
      });
  }

  return { scrimStyle, panelStyle, measurePanel, createDragGesture, dismissSheet };
}
