import { createId } from "@/lib/ids";
import { delegateTask } from "@/lib/tasks/delegation";
import type { Task } from "@/lib/tasks/model";

import { buildPerson, buildTask } from "../factories";
import type { SyncDevice } from "../sync-device";

type TaskEdit = (device: SyncDevice, task: Task, choice: number) => unknown;

const TASK_EDITS = {
  rename: ({ taskActions }, { id }, choice) => taskActions.renameTask(id, `Title ${choice}`),
  defer: ({ taskActions }, { id }) => taskActions.deferTask(id, "week"),
  complete: ({ taskActions, undo }, { id }) =>
    undo.offerUndo("complete", taskActions.completeTask(id)),
  delete: ({ taskActions, undo }, { id }) => undo.offerUndo("delete", taskActions.deleteTask(id)),
  restore: ({ taskActions }, { id }) => taskActions.restoreTask(id),
  archive: ({ taskActions }) => taskActions.archiveDoneTasks(),
  addSubtask: ({ taskActions }, { id }, choice) => taskActions.addSubtask(id, `Subtask ${choice}`),
  toggleSubtask({ taskActions }, { id, subtasks }, choice) {
    const subtask = pickItem(subtasks, choice);
    if (subtask) taskActions.updateSubtask(id, subtask.id, { done: !subtask.done });
  },
  deleteSubtask({ taskActions }, { id, subtasks }, choice) {
    const subtask = pickItem(subtasks, choice);
    if (subtask) taskActions.deleteSubtask(id, subtask.id);
  },
  toggleRepeat({ taskActions }, { id, repeatRule }) {
    const pattern = { freq: "daily", interval: 1, weekdays: null, endsAt: null } as const;
    taskActions.setRepeatPattern(id, repeatRule ? null : pattern);
  },
  delegate({ tasks }, task, choice) {
    const person = buildPerson({ id: `person-${choice % 2}`, displayName: `Name ${choice}` });
    tasks.commitEdit({ tasks: [delegateTask(task, person.id)], people: [person] });
  },
} satisfies Record<string, TaskEdit>;

export type EditName = keyof typeof TASK_EDITS | "add" | "undo";
/** `choice` selects the task and the new values. */
export type SimulatedEdit = { name: EditName; choice: number };

export const EDIT_NAMES = [...Object.keys(TASK_EDITS), "add", "undo"] as EditName[];

export function applyEdit(device: SyncDevice, { name, choice }: SimulatedEdit): void {
  const task = pickItem(listLoadedTasks(device), choice);
  if (name === "undo") device.undo.applyUndo();
  else if (name === "add" || !task) addTask(device, choice);
  else TASK_EDITS[name](device, task, choice);
}

export function listLoadedTasks({ tasks }: SyncDevice): Task[] {
  const { activeTasks, archivedTasks } = tasks.store.getState();
  return [...activeTasks.values(), ...archivedTasks.values()].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
}

function addTask({ tasks }: SyncDevice, choice: number): void {
  const subtasks = Array.from({ length: choice % 8 }, () => ({ title: "Subtask" }));
  const repeatRule = choice % 3 === 0 ? ({ freq: "daily" } as const) : null;
  tasks.commitEdit({ tasks: [buildTask({ id: createId(), subtasks, repeatRule })] });
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
