import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing, type Tone, tones, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** "small" states a status; "large" offers a suggestion. */
  size?: "small" | "large";
  onPress?: () => void;
};

export function Chip({
  label,
  tone = "neutral",
  icon,
  size = "small",
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  const chip = (
    <View style={[styles.chip, styles[size], { backgroundColor: colors[container] }]}>
      {icon && <Icon color={foreground} name={icon} size={14} />}
      <Text
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
        variant={size === "large" ? "label" : "chip"}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      {chip}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.full,
  },
  small: { paddingHorizontal: 9, paddingVertical: 3 },
  large: { paddingHorizontal: spacing.md, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
