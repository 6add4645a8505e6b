import type { ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/EmptyState";
import { useRuntime } from "@/runtime/runtime-context";
import { InboxSection } from "@/screens/sharing/InboxSection";
import { DailyTipCard } from "@/screens/tips/DailyTipCard";

import { useListContext, useListState } from "./list-context";

/** Everything that scrolls with the list above its first task section. */
export function ListHeader(): ReactElement {
  const { controller, isTouched, swipeGroup } = useListContext();
  // Done tasks sort last, so the first task is done only if all are.
  const isAllDone = useStore(
    useRuntime().tasks.store,
    (state) => state.orderedTasks[0]?.state === "done",
  );
  const isEntryOpen = useListState((state) => state.entry !== null);

  function isListIdle(): boolean {
    return !controller.hasOpenField() && !isTouched.get() && !swipeGroup.isSwiping.get();
  }

  return (
    <>
      <DailyTipCard isListIdle={isListIdle} />
      <InboxSection />
      {isAllDone && !isEntryOpen && (
        <EmptyState
          icon="checkmark-done"
          message="Pull up to clear the list, or pull down to add what’s next."
          title="All done"
        />
      )}
    </>
  );
}
