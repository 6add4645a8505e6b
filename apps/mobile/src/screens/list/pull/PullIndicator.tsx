import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { pluralizeNoun } from "@/components/format-count";
import { useRuntime } from "@/runtime/runtime-context";
import { MAX_COMPACT_FONT_SCALE, sizes, tones, useTheme } from "@/theme";

import type { PullStage } from "./pull";
import { PullSymbol } from "./PullSymbol";

type PullIndicatorProps = {
  stage: SharedValue<PullStage>;
  translation: SharedValue<number>;
  doneCount: number;
};

/** The content fades in over this range of heights, and is whole once it fits. */
const FADE_RANGE_PT = [16, 52];

function getLabel(stage: Exclude<PullStage, "idle">, doneCount: number): string {
  const doneTasks = `${doneCount} done ${pluralizeNoun(doneCount, "task")}`;
  return {
    pullingDown: "Pull to add a task",
    single: "Release to add a task",
    serial: "Release to add several",
    pullingUp: `Pull to clear ${doneTasks}`,
    clear: doneCount === 0 ? "Cleared" : `Release to clear ${doneTasks}`,
  }[stage];
}

/** Fills the gap that a pull opens above or below the list, and says what a release does. */
export function PullIndicator({ stage, translation, doneCount }: PullIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const [visibleStage, setVisibleStage] = useState<PullStage>("idle");
  useAnimatedReaction(
    () => stage.get(),
    (currentStage, previousStage) => {
      if (currentStage !== (previousStage ?? "idle")) scheduleOnRN(setVisibleStage, currentStage);
    },
  );

  const isPullUp = visibleStage === "pullingUp" || visibleStage === "clear";
  const isBehindUndoBar = useStore(
    useRuntime().undo.store,
    (state) => isPullUp && state.offer !== null,
  );
  const gapStyle = useAnimatedStyle(() => {
    const height = Math.abs(translation.get());
    // Growing into the list's bottom padding lifts the label above the Undo bar.
    const paddingBottom = isBehindUndoBar ? Math.min(height, sizes.undoBarClearance) : 0;
    return { height: height + paddingBottom, paddingBottom };
  });
  const contentStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(translation.get()), FADE_RANGE_PT, [0, 1], "clamp"),
  }));

  const isFinalStage = visibleStage === "serial" || visibleStage === "clear";
  const { foreground, container } = tones[isFinalStage ? "primarySolid" : "primary"];

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.gap,
        isPullUp ? styles.bottom : styles.top,
        { backgroundColor: colors[container] },
        gapStyle,
      ]}
    >
      <Animated.View style={contentStyle}>
        {visibleStage !== "idle" && (
          <View style={styles.content}>
            {isPullUp ? (
              <Icon color={foreground} name="checkmark-done" size={28} />
            ) : (
              <PullSymbol color={foreground} stage={stage} />
            )}
            <Text color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="label">
              {getLabel(visibleStage, doneCount)}
            </Text>
          </View>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gap: { position: "absolute", left: 0, right: 0, justifyContent: "center", overflow: "hidden" },
  top: { top: 0 },
  bottom: { bottom: 0 },
  content: { alignItems: "center" },
});
