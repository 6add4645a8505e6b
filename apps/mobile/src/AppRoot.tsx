import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { AppLoader, type AppLoaderProps } from "@/screens/shell/AppLoader";
import { SystemThemeProvider } from "@/theme";

// `AppLoader` hides the splash screen once it has something to show.
void preventAutoHideAsync();

const routeContext = require.context("./app");

export function AppRoot(props: Omit<AppLoaderProps, "children">): ReactElement {
  return (
    <SystemThemeProvider>
      <StatusBar />
      <AppLoader {...props}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    </SystemThemeProvider>
  );
}
