import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, tones, transitions, useTheme } from "@/theme";

import type { Swipe, SwipeDirection, SwipeStage } from "./swipe";
import { SwipeMenuButton } from "./SwipeMenuButton";

type SwipePaneProps = {
  direction: SwipeDirection;
  swipe: Swipe;
  offset: SharedValue<number>;
  stage: SharedValue<SwipeStage>;
  onClose: () => void;
};

const STAGE_FADE = { duration: 120 };
const BELOW_THRESHOLD_OPACITY = 0.45;
/** Wider than any label, so that the pane clips its label instead of wrapping it. */
const LABEL_WIDTH_PT = 240;

/** Fills the gap that a swipe in `direction` opens beside the row's content. */
export function SwipePane({
  direction,
  swipe,
  offset,
  stage,
  onClose,
}: SwipePaneProps): ReactElement {
  const { colors } = useTheme();
  const { action, menu } = swipe;
  const { foreground, container } = tones[action.tone];
  const sign = direction === "right" ? 1 : -1;
  const restingOpacity = menu ? 0 : BELOW_THRESHOLD_OPACITY;

  const paneStyle = useAnimatedStyle(() => ({ width: Math.max(0, sign * offset.get()) }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(stage.get() === "action" ? 1 : restingOpacity, STAGE_FADE),
  }));

  return (
    <Animated.View
      exiting={action.removesRow ? transitions.fadeOut : undefined}
      style={[styles.pane, styles[`${direction}Pane`], paneStyle]}
    >
      {menu?.actions.map((menuAction) => (
        <SwipeMenuButton action={menuAction} key={menuAction.label} onClose={onClose} />
      ))}
      <Animated.View
        aria-hidden
        style={[
          styles.action,
          styles[`${direction}Action`],
          { backgroundColor: colors[container] },
          actionStyle,
        ]}
      >
        <View style={[styles.label, styles[`${direction}Action`]]}>
          <Icon color={foreground} name={action.icon} />
          <Text color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="button">
            {action.label}
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: { position: "absolute", top: 0, bottom: 0, flexDirection: "row", overflow: "hidden" },
  leftPane: { right: 0 },
  rightPane: { left: 0 },
  action: { position: "absolute", inset: 0, flexDirection: "row", pointerEvents: "none" },
  leftAction: { justifyContent: "flex-start" },
  rightAction: { justifyContent: "flex-end" },
  label: {
    width: LABEL_WIDTH_PT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: sizes.listMargin,
  },
});
