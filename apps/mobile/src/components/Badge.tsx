import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, radii, type Tone, tones, useTheme } from "@/theme";

import { Text } from "./Text";

type BadgeProps = { count: number; tone?: Tone; testID?: string };

export function Badge({ count, tone = "primarySolid", testID }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[tones[tone].container] }]}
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
    minWidth: 22,
    alignItems: "center",
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
});
