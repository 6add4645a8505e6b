import { type ComponentType, type ReactElement, useEffect } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { Card } from "@/components/Card";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

import { SCENE_HEIGHT, type SceneProps } from "./scene-parts";

export type GestureDescription = { title: string; text: string; Scene: ComponentType<SceneProps> };

type GestureCardProps = GestureDescription & { style?: StyleProp<ViewStyle> };

const PLAYBACK_DURATION_MS = 1200;

/** Plays its scene once when it appears and on each press, then rests on the last frame. */
export function GestureCard({ title, text, Scene, style }: GestureCardProps): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => playScene(progress), [progress]);

  return (
    <Card style={style}>
      <Pressable
        accessibilityHint="Plays the animation"
        aria-label={`${title}. ${text}`}
        feedback="highlight"
        onPress={() => playScene(progress)}
        style={styles.content}
      >
        <View aria-hidden style={styles.scene}>
          <Scene progress={progress} />
        </View>
        <Text variant="button">{title}</Text>
        <Text color="textSecondary" variant="callout">
          {text}
        </Text>
      </Pressable>
    </Card>
  );
}

function playScene(progress: SharedValue<number>): void {
  progress.set(0);
  progress.set(withTiming(1, { duration: PLAYBACK_DURATION_MS }));
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: 2, padding: spacing.lg },
  scene: {
    height: SCENE_HEIGHT + 2 * sizes.separator,
    marginBottom: spacing.md,
    overflow: "hidden",
    borderRadius: radii.field,
    borderWidth: sizes.separator,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
