import type { ReactElement } from "react";

import { StatisticsScreen } from "@/screens/statistics/StatisticsScreen";

export default function StatisticsRoute(): ReactElement {
  return <StatisticsScreen />;
}
