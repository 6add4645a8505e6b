import { LimitError, MAX_SUBTASK_COUNT } from "./limits";
import type { Subtask, Task } from "./model";
import { compareStrings } from "./ordering";
import { normalizeTitle } from "./text";

/** Appends a subtask. A blank `text` adds nothing. */
export function addSubtask(task: Task, subtaskId: string, text: string): Task {
  const title = normalizeTitle(text);
  if (!title) return task;
  if (task.subtasks.length >= MAX_SUBTASK_COUNT) {
    throw new LimitError(`A task can have up to ${MAX_SUBTASK_COUNT} subtasks.`);
  }
  const order = (task.subtasks.at(-1)?.order ?? -1) + 1;
  const subtask = { id: subtaskId, title, done: false, order, updatedAt: task.updatedAt };
  return { ...task, subtasks: [...task.subtasks, subtask] };
}

/** A blank `fields.title` keeps the old title. */
export function updateSubtask(
  task: Task,
  subtaskId: string,
  fields: Partial<Pick<Subtask, "title" | "done">>,
): Task {
  const subtasks = task.subtasks.map((subtask) =>
    subtask.id === subtaskId
      ? { ...subtask, ...fields, title: normalizeTitle(fields.title ?? "") || subtask.title }
      : subtask,
  );
  return { ...task, subtasks };
}

export function deleteSubtask(task: Task, subtaskId: string): Task {
  return { ...task, subtasks: task.subtasks.filter((subtask) => subtask.id !== subtaskId) };
}

export function sortSubtasks(subtasks: Iterable<Subtask>): Subtask[] {
  return [...subtasks].sort(
    (first, second) => first.order - second.order || compareStrings(first.id, second.id),
  );
}
