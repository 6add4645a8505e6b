import { usePathname, useSegments } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { screenStyles } from "@/components/screen-styles";
import { useKeyboardHeight } from "@/components/use-keyboard-height";
import { sizes, spacing, useIsTablet } from "@/theme";

import { TAB_BAR_HEIGHT } from "./TabBar";

/** Places a snackbar clear of the keyboard and the tabs, and within a tablet's list pane. */
export function SnackbarArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isTablet = useIsTablet();
  const isList = usePathname() === "/";
  const hasTabs = useSegments()[0] === "(tabs)";
  const tabBarHeight = hasTabs && !isTablet ? TAB_BAR_HEIGHT : 0;
  const start = hasTabs && isTablet ? insets.left + sizes.railWidth : 0;
  const bottom = Math.max(keyboardHeight, insets.bottom + tabBarHeight) + spacing.md;

  return (
    <View style={[styles.area, { start, bottom }]}>
      <View style={[styles.pane, isTablet && isList && screenStyles.tabletListPane]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", end: 0, pointerEvents: "box-none" },
  pane: { alignItems: "center", paddingHorizontal: sizes.cardMargin, pointerEvents: "box-none" },
});
