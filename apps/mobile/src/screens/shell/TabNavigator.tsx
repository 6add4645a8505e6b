import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useIsTablet } from "@/theme";

import { TabBar } from "./TabBar";

export function TabNavigator(): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
