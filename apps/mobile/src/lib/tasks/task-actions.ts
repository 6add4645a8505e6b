import { toLocalDate, type LocalDate } from "../dates/local-date";
import { createId, deriveId } from "../ids";
import type { CommitOrigin } from "./commit";
import { archiveTask, completeTask, restoreTask } from "./completion";
import { assertWithinLimits } from "./limits";
import { createTask, type RepeatPattern, type Subtask, type Task, type TaskChange } from "./model";
import { getTimeSortIndex, insertIntoGroup, isSameGroup, listTasksInState } from "./ordering";
import { isOpen } from "./queries";
import {
  clearTaskDate,
  deferTask,
  moveTaskToDay,
  scheduleTask,
  setRepeatPattern,
  type DeferPreset,
  type Schedule,
} from "./scheduling";
import { addSubtask, deleteSubtask, updateSubtask } from "./subtasks";
import type { TaskStore } from "./task-store";
import { fitTitle, renameTask } from "./text";

export type AddTasksOptions = {
  /** Inserts below this collected task instead of at the top, to keep a serial run in order. */
  afterTaskId?: string | null;
};

/**
 * Each action applies a pure rule and commits synchronously. An unknown task id changes nothing.
 * Input past a limit throws `LimitError`.
 */
export type TaskActions = {
  /** Adds one task for each non-blank text, in order, and returns the new ids. */
  addTasks(texts: readonly string[], options?: AddTasksOptions): string[];
  /** Applies any rule. A task that changes group goes to its top, or into a day's time order. */
  transformTask(id: string, rule: (task: Task) => Task, origin?: CommitOrigin): TaskChange[];
  renameTask(id: string, text: string): TaskChange[];
  updateTask(
    id: string,
    fields: Partial<Pick<Task, "note" | "reminderOn" | "soundId">>,
  ): TaskChange[];
  deferTask(id: string, preset: DeferPreset): TaskChange[];
  scheduleTask(id: string, schedule: Schedule): TaskChange[];
  clearTaskDate(id: string): TaskChange[];
  setRepeatPattern(id: string, pattern: RepeatPattern | null): TaskChange[];
  moveTasksToDay(ids: readonly string[], date: LocalDate): TaskChange[];
  snoozeTask(id: string, until: Date): TaskChange[];
  completeTask(id: string): TaskChange[];
  /** Reopens a done task or restores an archived one. */
  restoreTask(id: string): TaskChange[];
  archiveDoneTasks(): TaskChange[];
  deleteTask(id: string): TaskChange[];
  /** Moves a task to the index of `targetId`. Returns `false`, unchanged, across groups. */
  reorderTask(id: string, targetId: string): boolean;
  addSubtask(id: string, text: string): TaskChange[];
  updateSubtask(
    id: string,
    subtaskId: string,
    fields: Partial<Pick<Subtask, "title" | "done">>,
  ): TaskChange[];
  deleteSubtask(id: string, subtaskId: string): TaskChange[];
};

export function createTaskActions(tasks: TaskStore): TaskActions {
  function listGroup(member: Task): Task[] {
    const { orderedTasks } = tasks.store.getState();
    return listTasksInState(orderedTasks, member.state).filter((task) => isSameGroup(task, member));
  }

  function getInitialSortIndex(task: Task): number {
    if (task.state === "scheduled") return getTimeSortIndex(task);
    return (listGroup(task)[0]?.sortIndex ?? 0) - 1;
  }

  const transformTask: TaskActions["transformTask"] = (id, rule, origin) => {
    const before = tasks.getTask(id);
    if (!before) return [];
    const after = rule(before);
    assertWithinLimits(after);
    const hasChangedGroup = isOpen(after) && !isSameGroup(before, after);
    const sortIndex = hasChangedGroup ? getInitialSortIndex(after) : after.sortIndex;
    return tasks.commitEdit({ tasks: [{ ...after, sortIndex }] }, origin);
  };

  const addTasks: TaskActions["addTasks"] = (texts, { afterTaskId } = {}) => {
    const newTasks = texts
      .map((text) => createTask({ id: createId(), ...fitTitle(text, null) }, new Date()))
      .filter((task) => task.title);
    newTasks.forEach(assertWithinLimits);
    if (!newTasks[0]) return [];

    const collectedTasks = listGroup(newTasks[0]);
    const index = collectedTasks.findIndex((task) => task.id === afterTaskId) + 1;
    tasks.commitEdit({ tasks: insertIntoGroup(collectedTasks, newTasks, index) });
    return newTasks.map((task) => task.id);
  };

  const reorderTask: TaskActions["reorderTask"] = (id, targetId) => {
    const task = tasks.getTask(id);
    const target = tasks.getTask(targetId);
    if (!task || !target || !isOpen(task) || !isSameGroup(task, target)) return false;
    if (task === target) return true;
    const group = listGroup(task);
    const otherTasks = group.filter((member) => member !== task);
    tasks.commitEdit({ tasks: insertIntoGroup(otherTasks, [task], group.indexOf(target)) });
    return true;
  };

  return {
    addTasks,
    transformTask,
    reorderTask,
    renameTask: (id, text) => transformTask(id, (task) => renameTask(task, text)),
    updateTask: (id, fields) => transformTask(id, (task) => ({ ...task, ...fields })),
    deferTask: (id, preset) => transformTask(id, (task) => deferTask(task, preset, getToday())),
    scheduleTask: (id, schedule) => transformTask(id, (task) => scheduleTask(task, schedule)),
    clearTaskDate: (id) => transformTask(id, clearTaskDate),
    setRepeatPattern: (id, pattern) =>
      transformTask(id, (task) => setRepeatPattern(task, pattern, getToday())),
    snoozeTask: (id, until) =>
      transformTask(id, (task) => ({ ...task, snoozedUntil: until.toISOString() })),
    addSubtask: (id, text) => transformTask(id, (task) => addSubtask(task, createId(), text)),
    updateSubtask: (id, subtaskId, fields) =>
      transformTask(id, (task) => updateSubtask(task, subtaskId, fields)),
    deleteSubtask: (id, subtaskId) => transformTask(id, (task) => deleteSubtask(task, subtaskId)),
    deleteTask: (id) => tasks.commitEdit({ deletedTaskIds: [id] }),

    moveTasksToDay(ids, date) {
      const openTasks = ids.flatMap((id) => tasks.getTask(id) ?? []).filter(isOpen);
      return tasks.commitEdit({ tasks: openTasks.map((task) => moveTaskToDay(task, date)) });
    },
    completeTask(id) {
      const task = tasks.getTask(id);
      return task ? tasks.commitEdit({ tasks: completeTask(task, new Date()) }) : [];
    },
    restoreTask(id) {
      const task = tasks.getTask(id);
      if (!task) return [];
      // Derived, so that restoring a done copy on two devices gives one task. The id is taken if
      // an import brought back a copy that was restored before.
      const derivedId = deriveId("restored-copy", id);
      const restored = restoreTask(task, tasks.getTask(derivedId) ? createId() : derivedId);
      return tasks.commitEdit({
        tasks: [restored],
        deletedTaskIds: restored.id === id ? [] : [id],
      });
    },
    archiveDoneTasks() {
      const doneTasks = listTasksInState(tasks.store.getState().orderedTasks, "done");
      return tasks.commitEdit({ tasks: doneTasks.map(archiveTask) });
    },
  };
}

function getToday(): LocalDate {
  return toLocalDate(new Date());
}
