import type { ComponentProps, ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { ScrollableEmptyState } from "@/components/ScrollableEmptyState";

/** A full-screen message. It needs no provider of `AppShell`, so it also renders in its place. */
export function MessageScreen(props: ComponentProps<typeof ScrollableEmptyState>): ReactElement {
  return (
    <Screen backgroundColor="surface">
      <ScrollableEmptyState {...props} />
    </Screen>
  );
}
