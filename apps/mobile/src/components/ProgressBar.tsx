import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles, radii, timings } from "@/theme";

type ProgressBarProps = {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timings.enter),
  }));
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.indicator, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: radii.full,
    overflow: "hidden",
    backgroundColor: colors.separator,
  },
  indicator: { height: "100%", borderRadius: radii.full, backgroundColor: colors.primary },
}));
