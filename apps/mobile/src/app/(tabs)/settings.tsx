import type { ReactElement } from "react";

import { SettingsScreen } from "@/screens/settings/SettingsScreen";

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
