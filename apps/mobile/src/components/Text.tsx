import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  type ColorName,
  createThemedStyles,
  type FontWeight,
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  typography,
} from "@/theme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: "center" | "right";
};

export function Text({
  variant = "body",
  color = "textPrimary",
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
