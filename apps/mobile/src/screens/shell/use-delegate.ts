import { useStore } from "zustand";

import type { Person, Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

/** Returns the person to whom the task is delegated, or was when it was completed. */
export function useDelegate({ delegateId }: Task): Person | undefined {
  return useStore(useRuntime().tasks.store, ({ people }) =>
    delegateId ? people.get(delegateId) : undefined,
  );
}
