import { createStore, type StoreApi } from "zustand/vanilla";

import type { Task, TaskChange } from "./model";
import type { TaskStore } from "./task-store";
import { listChangedFields, type VersionedRecord } from "./versioning";

const PROCESSING_FIELDS: (keyof Task)[] = ["state", "dueAt", "completionCount"];
const CONTENT_FIELDS: (keyof Task)[] = ["title", "note", "subtasks"];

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
    const remainingChanges = changes.filter(
      (change) => !isSuperseded(change, tasks.getTask(change.id)),
    );
    const createdIds = changes.filter((change) => !change.before).map((change) => change.id);
    // A created task is a copy of the step's other task, so the two revert only together.
    if (createdIds.length > 0 && remainingChanges.length < changes.length) return;
    tasks.commitEdit({
      tasks: remainingChanges.flatMap(
        (change) => revertChange(change, tasks.getTask(change.id)) ?? [],
      ),
      deletedTaskIds: createdIds,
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

/** Whether reverting the change would discard a later one. */
function isSuperseded({ before, after }: TaskChange, current: Task | undefined): boolean {
  if (!after) return current !== undefined;
  if (!current) return true;
  // Reverting a creation deletes the task, and with it any text typed since.
  const guardedFields = before ? PROCESSING_FIELDS : [...PROCESSING_FIELDS, ...CONTENT_FIELDS];
  return listChangedFields(after, current).some((field) => guardedFields.includes(field));
}

function revertChange({ before, after }: TaskChange, current: Task | undefined): Task | null {
  if (!before || !after || !current) return before;
  const subtasks = current.subtasks.map((subtask) => {
    const subtaskBefore = before.subtasks.find(({ id }) => id === subtask.id);
    const subtaskAfter = after.subtasks.find(({ id }) => id === subtask.id);
    return subtaskBefore && subtaskAfter
      ? revertFields(subtaskBefore, subtaskAfter, subtask)
      : subtask;
  });
  return { ...revertFields(before, after, current), subtasks };
}

/** Reverts only the fields that differ from `before` to `after`, so a later edit survives. */
function revertFields<Value extends VersionedRecord>(
  before: Value,
  after: Value,
  current: Value,
): Value {
  const reverted = { ...current };
  for (const field of listChangedFields(before, after)) reverted[field] = before[field];
  return reverted;
}
