import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from "expo-router";
import type { ReactElement } from "react";

import { useTheme } from "@/theme";

import { SHEET_ROUTE_NAMES } from "./navigation";

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
  // `Sheet` slides by itself. The fade covers a sheet that closes because a choice was applied.
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

export function RootStack(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}
    >
      <Stack
        screenOptions={({ route }) =>
          SHEET_ROUTE_NAMES.has(route.name) ? SHEET_OPTIONS : SCREEN_OPTIONS
        }
      />
    </ThemeProvider>
  );
}
