import { createStore, type StoreApi } from "zustand/vanilla";

import type { Task, TaskChange } from "./model";
import type { TaskStore } from "./task-store";
import { listChangedFields } from "./versioning";

export type UndoKind = "delete" | "complete" | "defer" | "schedule" | "clear" | "move" | "restore";

export type UndoOffer = {
  kind: UndoKind;
  /** The changes of each accumulated action, oldest first. */
  steps: TaskChange[][];
};

export type Undo = {
  store: StoreApi<{ offer: UndoOffer | null }>;
  /** Makes `changes` undoable. Consecutive offers of one `kind` accumulate. */
  offerUndo(kind: UndoKind, changes: TaskChange[]): void;
  applyUndo(): void;
  dismissUndo(): void;
};

export function createUndo(tasks: TaskStore): Undo {
  const store = createStore<{ offer: UndoOffer | null }>(() => ({ offer: null }));

  function revertStep(changes: TaskChange[]): void {
    tasks.commitEdit({
      tasks: changes.flatMap((change) => revertChange(change, tasks.getTask(change.id)) ?? []),
      deletedTaskIds: changes.filter((change) => !change.before).map((change) => change.id),
    });
  }

  return {
    store,
    offerUndo(kind, changes) {
      if (changes.length === 0) return;
      const { offer } = store.getState();
      const earlierSteps = offer?.kind === kind ? offer.steps : [];
      store.setState({ offer: { kind, steps: [...earlierSteps, changes] } });
    },
    applyUndo() {
      const steps = store.getState().offer?.steps ?? [];
      [...steps].reverse().forEach(revertStep);
      store.setState({ offer: null });
    },
    dismissUndo: () => store.setState({ offer: null }),
  };
}

/** Lists the tasks that the user acted on, each once and in its latest version. */
export function listUndoSubjects(offer: UndoOffer): Task[] {
  const subjects = new Map<string, Task>();
  for (const { id, before, after } of offer.steps.flat()) {
    if (before) subjects.set(id, after ?? before);
  }
  return [...subjects.values()];
}

/** Reverts only the fields that the change touched, so an edit made since then survives. */
function revertChange({ before, after }: TaskChange, current: Task | undefined): Task | null {
  if (!before) return null;
  if (!after) return current ?? before;
  // The task was deleted, completed or otherwise processed again, which supersedes the change.
  if (current?.state !== after.state) return null;
  const previousValues = listChangedFields(before, after).map((field) => [field, before[field]]);
  return { ...current, ...(Object.fromEntries(previousValues) as Partial<Task>) };
}
