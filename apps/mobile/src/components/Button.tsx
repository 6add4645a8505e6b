import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  useTheme,
} from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { useFontScale } from "./use-font-scale";

const VARIANT_COLORS = {
  primary: tones.primarySolid,
  secondary: tones.primary,
  neutral: { foreground: "textPrimary", container: "fill" },
  destructive: tones.errorSolid,
  text: { foreground: "primary", container: null },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

type ButtonProps = Omit<PressableProps, "children" | "feedback"> & {
  label: string;
  variant?: ButtonVariant;
  /** "large" is the full-width action of a screen or sheet; "small" is a pill in a row or header. */
  size?: "large" | "small";
  icon?: IconName;
  /** Overrides the label and icon color of `variant`. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  color,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container } = VARIANT_COLORS[variant];
  const foreground = color ?? VARIANT_COLORS[variant].foreground;
  const isLarge = size === "large";
  const iconSize = (isLarge ? 20 : 16) * useFontScale(MAX_COMPACT_FONT_SCALE);
  return (
    <Pressable
      aria-busy={isLoading}
      aria-label={label}
      disabled={disabled || isLoading}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View
        style={[
          styles.content,
          styles[size],
          container ? { backgroundColor: colors[container] } : styles.unfilled,
        ]}
      >
        {isLoading && <Spinner color={foreground} />}
        {!isLoading && icon && <Icon color={foreground} name={icon} size={iconSize} />}
        <Text
          align="center"
          color={foreground}
          style={styles.label}
          variant={isLarge ? "button" : "label"}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: 50,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  // With `radii.full`, a label that wraps would touch the corners.
  small: { minHeight: 36, gap: spacing.xs, paddingHorizontal: 14, borderRadius: 26 },
  unfilled: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
