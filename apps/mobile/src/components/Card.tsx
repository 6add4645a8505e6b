import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii, shadows, spacing } from "@/theme";

type CardProps = ViewProps & {
  /** "raised" stands on the screen background; "inset" groups rows inside a sheet. */
  variant?: "raised" | "inset";
  /** For free-form content. `CardRow` brings its own padding. */
  isPadded?: boolean;
};

export function Card({
  variant = "raised",
  isPadded = false,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant], isPadded && styles.padded, style]} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card, overflow: "hidden" },
  raised: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  inset: { backgroundColor: colors.surfaceInset },
  padded: { padding: spacing.lg },
}));
