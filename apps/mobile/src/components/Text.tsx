import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  type ColorName,
  type FontWeight,
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  typography,
  useTheme,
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
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
