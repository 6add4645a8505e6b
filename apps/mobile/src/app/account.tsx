import type { ReactElement } from "react";

import { AccountQueryProvider } from "@/screens/account/AccountQueryProvider";
import { AccountScreen } from "@/screens/account/AccountScreen";

export default function AccountRoute(): ReactElement {
  return (
    <AccountQueryProvider>
      <AccountScreen />
    </AccountQueryProvider>
  );
}
