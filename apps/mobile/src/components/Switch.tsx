import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playSelectionHaptic } from "@/lib/haptics";
import { createThemedStyles, radii, sizes, timings } from "@/theme";

import { Pressable } from "./Pressable";

type SwitchProps = {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

const TRACK_WIDTH = 48;
const TRACK_BORDER_WIDTH = 2;
const THUMB_SIZE = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_BORDER_WIDTH;
const THUMB_OFF_SCALE = 0.7;

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.enter) },
      { scale: withTiming(value ? 1 : THUMB_OFF_SCALE, timings.enter) },
    ],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={toggleValue}
      role="switch"
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: {
    width: TRACK_WIDTH,
    borderRadius: radii.full,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
