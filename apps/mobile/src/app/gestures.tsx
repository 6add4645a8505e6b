import type { ReactElement } from "react";

import { GestureGuideScreen } from "@/screens/settings/gestures/GestureGuideScreen";

export default function GestureGuideRoute(): ReactElement {
  return <GestureGuideScreen />;
}
