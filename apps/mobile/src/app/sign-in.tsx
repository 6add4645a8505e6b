import type { ReactElement } from "react";

import { AccountQueryProvider } from "@/screens/account/AccountQueryProvider";
import { SignInScreen } from "@/screens/account/SignInScreen";

export default function SignInRoute(): ReactElement {
  return (
    <AccountQueryProvider>
      <SignInScreen />
    </AccountQueryProvider>
  );
}
