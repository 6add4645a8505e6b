import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Icon, type IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { createThemedStyles, radii, shadows, spacing } from "@/theme";

export const SCENE_ROW_HEIGHT = 40;
export const SCENE_HEIGHT = 3 * SCENE_ROW_HEIGHT;

/** `progress` runs from 0, when the finger lands, to 1, just before it lifts. */
export type SceneProps = { progress: SharedValue<number> };

type SceneRowProps = { title: string; isDone?: boolean };

/** A miniature task row. It is part of a drawing, so its text does not scale. */
export function SceneRow({ title, isDone = false }: SceneRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconCircle
        icon={isDone ? "checkmark" : "flash-outline"}
        size={24}
        tone={isDone ? "primarySolid" : "neutral"}
      />
      <Text
        allowFontScaling={false}
        color={isDone ? "textSecondary" : "textPrimary"}
        numberOfLines={1}
        style={[styles.title, isDone && styles.doneTitle]}
        variant="metadata"
        weight="medium"
      >
        {title}
      </Text>
      <Icon color="outline" name="chevron-forward" size={13} />
    </View>
  );
}

type TouchPointProps = SceneProps & {
  icon: IconName;
  /** The start and the end of the movement: `x` in percent of the scene's width, `y` in points. */
  x: readonly [number, number];
  y: readonly [number, number];
};

/** The fingertip, with an arrow for its direction. */
export function TouchPoint({ progress, icon, x, y }: TouchPointProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    left: toPercent(x[0] + (x[1] - x[0]) * progress.get()),
    top: y[0] + (y[1] - y[0]) * progress.get(),
  }));
  return (
    <Animated.View style={[styles.touchPoint, positionStyle]}>
      <Icon color="surface" name={icon} size={16} />
    </Animated.View>
  );
}

export function toPercent(value: number): DimensionValue {
  "worklet";
  return `${value}%`;
}

const TOUCH_POINT_SIZE = 32;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    height: SCENE_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
  touchPoint: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_POINT_SIZE,
    height: TOUCH_POINT_SIZE,
    margin: -TOUCH_POINT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.control,
  },
}));
