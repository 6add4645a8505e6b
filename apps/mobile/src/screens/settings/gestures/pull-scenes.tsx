import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type Tone, tones, useTheme } from "@/theme";

import { SCENE_ROW_HEIGHT, type SceneProps, SceneRow, TouchPoint } from "./scene-parts";

export function AddTaskScene({ progress }: SceneProps): ReactElement {
  return (
    <PullDownScene
      height={SCENE_ROW_HEIGHT}
      icon="add"
      label="Release to add a task"
      progress={progress}
      startY={40}
      tone="primary"
    />
  );
}

export function AddSeveralScene({ progress }: SceneProps): ReactElement {
  return (
    <PullDownScene
      height={2 * SCENE_ROW_HEIGHT}
      icon="infinite"
      label="Release to add several"
      progress={progress}
      startY={19}
      tone="primarySolid"
    />
  );
}

export function ClearScene({ progress }: SceneProps): ReactElement {
  return (
    <View style={styles.bottomAligned}>
      <SceneRow title="Buy stamps" />
      <SceneRow isDone title="Call the dentist" />
      <SceneRow isDone title="Water the plants" />
      <PullArea
        height={SCENE_ROW_HEIGHT}
        icon="checkmark-done"
        label="Release to clear"
        progress={progress}
        tone="primary"
      />
      <TouchPoint icon="arrow-up" progress={progress} x={[72, 72]} y={[80, 40]} />
    </View>
  );
}

type PullAreaProps = SceneProps & { height: number; icon: IconName; label: string; tone: Tone };

function PullDownScene({ startY, ...area }: PullAreaProps & { startY: number }): ReactElement {
  const { progress, height } = area;
  return (
    <>
      <PullArea {...area} />
      <SceneRow title="Buy stamps" />
      <SceneRow title="Call the dentist" />
      <SceneRow title="Water the plants" />
      <TouchPoint
        icon="arrow-down"
        progress={progress}
        x={[72, 72]}
        y={[startY, startY + height]}
      />
    </>
  );
}

function PullArea({ progress, height, icon, label, tone }: PullAreaProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = tones[tone];
  const heightStyle = useAnimatedStyle(() => ({ height: height * progress.get() }));
  return (
    <Animated.View style={[styles.pullArea, { backgroundColor: colors[container] }, heightStyle]}>
      <Icon color={foreground} name={icon} size={20} />
      <Text allowFontScaling={false} color={foreground} variant="chip">
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bottomAligned: { flex: 1, justifyContent: "flex-end" },
  pullArea: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    overflow: "hidden",
  },
});
