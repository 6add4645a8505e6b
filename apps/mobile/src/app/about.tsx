import type { ReactElement } from "react";

import { AboutScreen } from "@/screens/settings/AboutScreen";

export default function AboutRoute(): ReactElement {
  return <AboutScreen />;
}
