import { useStore } from "zustand";

import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

/** Returns `undefined` unless `task` is delegated to a known person. */
export function useDelegateName({ state, delegateId }: Task): string | undefined {
  return useStore(useRuntime().tasks.store, ({ people }) =>
    state === "delegated" && delegateId ? people.get(delegateId)?.displayName : undefined,
  );
}
