import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, useTheme } from "@/theme";

type SpinnerProps = {
  /** The accessibility label. Omit it inside a control that has `aria-busy`. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function Spinner({ label, color = "primary", style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      color={colors[color]}
      style={style}
    />
  );
}
