import fc from "fast-check";

import type { AppCore } from "@/lib/core";
import type { TaskActions } from "@/lib/tasks/task-actions";

const DAILY = { freq: "daily", interval: 1, weekdays: null, endsAt: null } as const;

const ACTIONS = {
  add: (actions, _id, text) => actions.addTasks([text, `${text} again`]),
  rename: (actions, id, text) => actions.renameTask(id, text),
  annotate: (actions, id, text) => actions.updateTask(id, { note: text.repeat(100) }),
  addSubtask: (actions, id, text) => actions.addSubtask(id, text),
  defer: (actions, id) => actions.deferTask(id, "week"),
  repeat: (actions, id) => actions.setRepeatPattern(id, DAILY),
  complete: (actions, id) => actions.completeTask(id),
  clear: (actions) => actions.archiveDoneTasks(),
  restore: (actions, id) => actions.restoreTask(id),
  delete: (actions, id) => actions.deleteTask(id),
} satisfies Record<string, (actions: TaskActions, id: string, text: string) => unknown>;

type RandomAction = { name: keyof typeof ACTIONS; taskIndex: number; text: string };

export const randomActions: fc.Arbitrary<RandomAction[]> = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(ACTIONS) as RandomAction["name"][])),
    taskIndex: fc.nat(),
    text: fc.string({ unit: "binary", minLength: 1 }),
  }),
  { minLength: 5, maxLength: 20 },
);

export function applyRandomAction(core: AppCore, { name, taskIndex, text }: RandomAction): void {
  const { activeTasks, archivedTasks } = core.tasks.store.getState();
  const ids = [...activeTasks.keys(), ...archivedTasks.keys()];
  const id = ids[taskIndex % ids.length];
  if (id) ACTIONS[name](core.taskActions, id, text);
  else core.taskActions.addTasks([text]);
}
