import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { type ColorName, useTheme } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = "primary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden color={colors[color]} name={name} size={size} />;
}
