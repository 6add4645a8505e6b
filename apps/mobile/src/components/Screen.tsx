import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

import { screenStyles } from "./screen-styles";

export type ScreenProps = {
  /** "background" lies behind cards; "surface" lies behind flat rows and forms. */
  backgroundColor?: "background" | "surface";
  children: ReactNode;
};

/** A full-size surface that keeps its content clear of the status bar and side cutouts. */
export function Screen({ backgroundColor = "background", children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        screenStyles.fill,
        {
          backgroundColor: colors[backgroundColor],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </View>
  );
}
