import type { ReactElement } from "react";

import { HistoryScreen } from "@/screens/history/HistoryScreen";

export default function HistoryRoute(): ReactElement {
  return <HistoryScreen />;
}
