import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { type Tone, tones, useTheme } from "@/theme";

import { SCENE_HEIGHT, type SceneProps, SceneRow, toPercent, TouchPoint } from "./scene-parts";

type Pane = { icon: IconName; tone: Tone; label?: string };

const MENU_PANES: Pane[] = [
  { icon: "checkmark", tone: "primarySolid" },
  { icon: "arrow-redo-outline", tone: "defer" },
  { icon: "calendar-clear-outline", tone: "schedule" },
  { icon: "person-outline", tone: "delegate" },
];
const DONE_PANES: Pane[] = [{ icon: "checkmark", tone: "primarySolid", label: "Done" }];
const DELETE_PANES: Pane[] = [{ icon: "trash-outline", tone: "errorSolid", label: "Delete" }];

const TOUCH_INSET_PERCENT = 7;

export function ActionMenuScene({ progress }: SceneProps): ReactElement {
  return <SwipeScene distancePercent={52} panes={MENU_PANES} progress={progress} />;
}

export function CompleteScene({ progress }: SceneProps): ReactElement {
  return <SwipeScene distancePercent={87} panes={DONE_PANES} progress={progress} />;
}

export function DeleteScene({ progress }: SceneProps): ReactElement {
  return <SwipeScene distancePercent={-50} panes={DELETE_PANES} progress={progress} />;
}

type SwipeSceneProps = SceneProps & {
  /** Negative for a swipe to the left. */
  distancePercent: number;
  panes: Pane[];
};

function SwipeScene({ progress, distancePercent, panes }: SwipeSceneProps): ReactElement {
  const { colors } = useTheme();
  const isRightward = distancePercent > 0;
  const startX = isRightward ? TOUCH_INSET_PERCENT : 100 - TOUCH_INSET_PERCENT;
  const widthStyle = useAnimatedStyle(() => ({
    width: toPercent(Math.abs(distancePercent) * progress.get()),
  }));
  return (
    <>
      <SceneRow title="Buy stamps" />
      <View style={isRightward ? styles.rightwardRow : styles.leftwardRow}>
        <Animated.View style={[styles.panes, widthStyle]}>
          {panes.map(({ icon, tone, label }) => (
            <View
              key={icon}
              style={[styles.pane, { backgroundColor: colors[tones[tone].container] }]}
            >
              <Icon color={tones[tone].foreground} name={icon} size={17} />
              {label && (
                <Text
                  allowFontScaling={false}
                  color={tones[tone].foreground}
                  numberOfLines={1}
                  variant="chip"
                >
                  {label}
                </Text>
              )}
            </View>
          ))}
        </Animated.View>
        <View style={styles.displacedRow}>
          <SceneRow title="Call the dentist about Thursday" />
        </View>
      </View>
      <SceneRow title="Water the plants" />
      <TouchPoint
        icon={isRightward ? "arrow-forward" : "arrow-back"}
        progress={progress}
        x={[startX, startX + distancePercent]}
        y={[SCENE_HEIGHT / 2, SCENE_HEIGHT / 2]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rightwardRow: { flexDirection: "row" },
  leftwardRow: { flexDirection: "row-reverse" },
  displacedRow: { width: "100%" },
  panes: { flexDirection: "row" },
  pane: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    overflow: "hidden",
  },
});
