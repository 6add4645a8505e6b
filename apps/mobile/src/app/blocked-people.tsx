import type { ReactElement } from "react";

import { AccountQueryProvider } from "@/screens/account/AccountQueryProvider";
import { BlockedPeopleScreen } from "@/screens/account/BlockedPeopleScreen";

export default function BlockedPeopleRoute(): ReactElement {
  return (
    <AccountQueryProvider>
      <BlockedPeopleScreen />
    </AccountQueryProvider>
  );
}
