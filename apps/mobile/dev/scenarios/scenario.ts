import { joinDateTime, toLocalDate } from "@/lib/dates/local-date";
import { createId, deriveId } from "@/lib/ids";
import {
  createTask,
  type Person,
  type RepeatRule,
  type Subtask,
  type Task,
} from "@/lib/tasks/model";
import { getTimeSortIndex } from "@/lib/tasks/ordering";

/** A task with only the fields that matter. `state` defaults to what the other fields imply. */
export type TaskSeed = Partial<Omit<Task, "subtasks" | "repeatRule">> & {
  subtasks?: (Pick<Subtask, "title"> & Partial<Subtask>)[];
  repeatRule?: (Pick<RepeatRule, "freq"> & Partial<RepeatRule>) | null;
};

export type PersonSeed = Pick<Person, "id" | "displayName"> & Partial<Person>;

export type Scenario = { tasks: TaskSeed[]; people?: PersonSeed[] };

export function buildTask(
  { subtasks = [], repeatRule, ...fields }: TaskSeed = {},
  index = 0,
): Task {
  const now = new Date();
  const state = fields.state ?? (fields.completedAt ? "done" : inferOpenState(fields));
  const task = createTask({ id: createId(), title: "Buy stamps", ...fields, state }, now);
  const isCompleted = state === "done" || state === "archived";
  const { updatedAt } = task;

  return {
    ...task,
    sortIndex: state === "scheduled" ? getTimeSortIndex(task) + index / 100_000 : index,
    ...(isCompleted && { previousState: inferOpenState(fields), completedAt: now.toISOString() }),
    ...fields,
    subtasks: subtasks.map((subtask, order) => ({
      id: createId(),
      done: false,
      order,
      updatedAt,
      ...subtask,
    })),
    repeatRule: repeatRule
      ? {
          id: deriveId("repeat-rule", task.id),
          interval: 1,
          weekdays: null,
          endsAt: null,
          anchorAt: task.dueAt ?? joinDateTime(toLocalDate(now)),
          anchorHasTime: task.hasTime,
          updatedAt,
          ...repeatRule,
        }
      : null,
  };
}

export function buildPerson(fields: PersonSeed): Person {
  return {
    contactRef: null,
    phoneE164: null,
    email: null,
    remoteUserId: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

function inferOpenState({ delegateId, dueAt }: TaskSeed): "delegated" | "scheduled" | "collected" {
  if (delegateId) return "delegated";
  return dueAt ? "scheduled" : "collected";
}
