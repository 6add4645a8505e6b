import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import path from "node:path";
import type { ReactElement } from "react";

import { AppLoader, type AppLoaderProps } from "@/screens/shell/AppLoader";

const routeContext = getMockContext(path.join(__dirname, "../src/app"));

/** Replaces `src/AppRoot`, whose `require.context` exists only in Metro. */
export function AppRoot(props: Omit<AppLoaderProps, "children">): ReactElement {
  return (
    <AppLoader {...props}>
      <ExpoRoot context={routeContext} location="/" />
    </AppLoader>
  );
}
