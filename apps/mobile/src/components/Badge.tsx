import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, radii, type Tone, tones, useTheme } from "@/theme";

import { Text } from "./Text";
import { useFontScale } from "./use-font-scale";

type BadgeProps = { count: number; tone?: Tone; testID?: string };

/** At the default text size. It keeps the badge of a single digit round. */
const MIN_WIDTH = 22;

export function Badge({ count, tone = "primarySolid", testID }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const minWidth = MIN_WIDTH * useFontScale(MAX_COMPACT_FONT_SCALE);
  return (
    <View
      style={[styles.badge, { minWidth, backgroundColor: colors[tones[tone].container] }]}
      testID={testID}
    >
      <Text
        color={tones[tone].foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="chip"
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
});
