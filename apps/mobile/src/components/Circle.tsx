import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radii, useTheme } from "@/theme";

type CircleProps = { size: number; color: ColorName; children: ReactNode };

/** A decorative disc that centers its content. */
export function Circle({ size, color, children }: CircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
