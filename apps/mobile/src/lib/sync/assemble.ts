import type { Person, Task, Tombstone } from "../tasks/model";
import { sortSubtasks } from "../tasks/subtasks";
import { isChildRecord, type ChildRecord, type SyncRecord } from "./sync-record";

export type AssembledRecords = {
  tasks: Map<string, Task>;
  people: Person[];
  tombstones: Tombstone[];
  /** Children whose task is deleted or missing. */
  orphans: ChildRecord[];
};

/** Converts sync records to the task store's model. It is the inverse of `splitTask`. */
export function assembleRecords(records: readonly SyncRecord[]): AssembledRecords {
  const result: AssembledRecords = { tasks: new Map(), people: [], tombstones: [], orphans: [] };

  for (const record of records) {
    if (record.type === "task") {
      const { type, ...fields } = record;
      result.tasks.set(record.id, { ...fields, subtasks: [], repeatRule: null });
    } else if (record.type === "person") {
      const { type, ...person } = record;
      result.people.push(person);
    } else if (record.type === "tombstone") {
      const { type, taskDeletedAt, ...tombstone } = record;
      result.tombstones.push(tombstone);
    }
  }

  for (const child of records.filter(isChildRecord)) {
    const task = result.tasks.get(child.taskId);
    if (task) result.tasks.set(task.id, attachChild(task, child));
    else result.orphans.push(child);
  }
  return result;
}

/** Adds `child` to `task`, or replaces the task's version of it. */
export function attachChild(task: Task, child: ChildRecord): Task {
  if (child.type === "repeatRule") {
    const { type, taskId, ...repeatRule } = child;
    return { ...task, repeatRule };
  }
  const { type, taskId, ...subtask } = child;
  const otherSubtasks = task.subtasks.filter(({ id }) => id !== subtask.id);
  return { ...task, subtasks: sortSubtasks([...otherSubtasks, subtask]) };
}
