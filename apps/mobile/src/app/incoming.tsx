import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AccountQueryProvider } from "@/screens/account/AccountQueryProvider";
import { IncomingTaskSheet } from "@/screens/sharing/IncomingTaskSheet";

export default function IncomingRoute(): ReactElement {
  const { shareId = "" } = useLocalSearchParams<{ shareId?: string }>();
  return (
    <AccountQueryProvider>
      <IncomingTaskSheet key={shareId} shareId={shareId} />
    </AccountQueryProvider>
  );
}
