import { getDatePart, getTimePart, toLocalDate } from "../dates/local-date";
import { deriveId } from "../ids";
import { MAX_SUBTASK_COUNT } from "../tasks/limits";
import { createTask, type Task } from "../tasks/model";
import { isOpen } from "../tasks/queries";
import { deferTask, setDueAt, setRepeatPattern } from "../tasks/scheduling";
import { fitTitle, joinNote, normalizeTitle, shortenTitle } from "../tasks/text";
import { formatRecurrenceRule } from "./formats/recurrence-rule";
import type { ImportContents } from "./import-contents";
import { createLabelledNote, type ImportedItem } from "./imported-item";
import { validateTasks } from "./validate-tasks";

export function convertItems(formatName: string, items: ImportedItem[], now: Date): ImportContents {
  const assignId = createIdAssigner(formatName, items);
  const tasks = items.map((item, index) => convertItem(item, assignId(item), index, now));
  const scheduleInNoteCount = items.filter((item) => item.hasScheduleInNote).length;
  return {
    formatName,
    isBackup: false,
    people: [],
    settings: {},
    scheduleInNoteCount,
    ...validateTasks(tasks),
  };
}

/** Returns a function that gives each of `items` a distinct id, the same whenever the file is read. */
function createIdAssigner(
  formatName: string,
  items: ImportedItem[],
): (item: ImportedItem) => string {
  const explicitIds = new Set(items.map((item) => item.id));
  const identityCounts = new Map<string, number>();

  // Identical entries in one file are separate tasks.
  function getNextId({ id, identity }: ImportedItem): string {
    const duplicateIndex = identityCounts.get(identity) ?? 0;
    identityCounts.set(identity, duplicateIndex + 1);
    if (id && duplicateIndex === 0) return id;
    return deriveId("import", formatName, identity, duplicateIndex);
  }

  return (item) => {
    let id = getNextId(item);
    // An exported task can have the id that an earlier import derived from the same identity.
    while (id !== item.id && explicitIds.has(id)) id = getNextId(item);
    return id;
  };
}

function convertItem(item: ImportedItem, id: string, sortIndex: number, now: Date): Task {
  const descendants = listDescendants(item);
  const subtaskItems = descendants
    .filter((child) => normalizeTitle(child.title))
    .slice(0, MAX_SUBTASK_COUNT);
  const childNotes = descendants.map((child) => describeChild(child, subtaskItems.includes(child)));

  const task = createTask(
    {
      id,
      ...fitTitle(item.title, joinNote([...item.notes, ...childNotes])),
      sortIndex,
      createdAt: (item.createdAt ?? now).toISOString(),
      subtasks: subtaskItems.map((child, order) => ({
        id: deriveId("subtask", id, order),
        title: shortenTitle(normalizeTitle(child.title)),
        done: child.isCompleted ?? false,
        order,
        updatedAt: now.toISOString(),
      })),
    },
    now,
  );
  const scheduledTask = applySchedule(task, item, now);
  if (!item.isCompleted || !isOpen(scheduledTask)) return scheduledTask;
  return {
    ...scheduledTask,
    state: "archived",
    previousState: scheduledTask.state,
    completedAt: (item.completedAt ?? item.createdAt ?? now).toISOString(),
  };
}

function applySchedule(task: Task, item: ImportedItem, now: Date): Task {
  const today = toLocalDate(now);
  let scheduled = item.due ? setDueAt(task, item.due.dueAt, item.due.hasTime) : task;
  if (item.repeat) scheduled = setRepeatPattern(scheduled, item.repeat, today);
  if (item.isSomeday && !item.due) scheduled = deferTask(scheduled, "someday", today);
  return { ...scheduled, reminderOn: scheduled.dueAt !== null && (item.reminderOn ?? false) };
}

function listDescendants(item: ImportedItem): ImportedItem[] {
  return item.children.flatMap((child) => [child, ...listDescendants(child)]);
}

/** Returns what a subtask cannot hold of `child`, as a paragraph for the task's note. */
function describeChild(child: ImportedItem, isSubtask: boolean): string {
  const title = normalizeTitle(child.title);
  const { due, repeat } = child;
  const dueText = due && `${getDatePart(due.dueAt)} ${due.hasTime ? getTimePart(due.dueAt) : ""}`;
  const details = [
    ...child.notes,
    createLabelledNote("Due", dueText?.trim() ?? ""),
    createLabelledNote("Repeat", repeat ? formatRecurrenceRule(repeat) : ""),
  ].filter(Boolean);
  if (details.length > 0) return `${title || "Subtask"}: ${details.join("\n")}`;
  return isSubtask && shortenTitle(title) === title ? "" : title;
}
