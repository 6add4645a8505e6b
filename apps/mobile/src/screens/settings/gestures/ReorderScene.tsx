import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createThemedStyles, shadows } from "@/theme";

import { SCENE_ROW_HEIGHT, type SceneProps, SceneRow, TouchPoint } from "./scene-parts";

export function ReorderScene({ progress }: SceneProps): ReactElement {
  const styles = useStyles();
  const displacedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: SCENE_ROW_HEIGHT * progress.get() }],
  }));
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -SCENE_ROW_HEIGHT * progress.get() }],
  }));
  return (
    <>
      <SceneRow title="Buy stamps" />
      <Animated.View style={displacedStyle}>
        <SceneRow title="Call the dentist" />
      </Animated.View>
      <Animated.View style={[styles.draggedRow, draggedStyle]}>
        <SceneRow title="Water the plants" />
      </Animated.View>
      <TouchPoint icon="swap-vertical" progress={progress} x={[72, 72]} y={[100, 60]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  draggedRow: {
    marginHorizontal: 6,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
