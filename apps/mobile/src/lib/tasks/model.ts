import { z } from "zod";

import { instantSchema, localDateSchema, localDateTimeSchema } from "../dates/schemas";
import { shareStateSchema } from "./share-state";

export const MAX_REPEAT_INTERVAL = 99;

const OPEN_STATES = ["collected", "scheduled", "someday", "delegated"] as const;

const recordFields = { id: z.string().min(1), updatedAt: instantSchema };

export const subtaskSchema = z.object({
  ...recordFields,
  title: z.string().min(1),
  done: z.boolean(),
  order: z.int(),
});

const repeatCadenceSchema = z.object({
  freq: z.enum(["daily", "weekly", "monthly", "yearly"]),
  interval: z.int().min(1).max(MAX_REPEAT_INTERVAL),
  /** For weekly rules; 0 is Sunday. `null` means the anchor's weekday. */
  weekdays: z.array(z.int().min(0).max(6)).nullable(),
});

export const repeatRuleSchema = repeatCadenceSchema.extend({
  ...recordFields,
  /** The last day that can have an occurrence. */
  endsAt: localDateSchema.nullable(),
  /** The first `dueAt`. Every occurrence is computed from it. */
  anchorAt: localDateTimeSchema,
  anchorHasTime: z.boolean(),
});

/** A task's own fields. Its `updatedAt` covers these, not its subtasks or its repeat rule. */
export const taskRecordSchema = z.object({
  ...recordFields,
  title: z.string().min(1),
  note: z.string().nullable(),
  state: z.enum([...OPEN_STATES, "done", "archived"]),
  /** The state that restoring a completed task returns to. */
  previousState: z.enum(OPEN_STATES).nullable(),
  /** Wall-clock time, so that travel changes neither day nor hour. Midnight without `hasTime`. */
  dueAt: localDateTimeSchema.nullable(),
  hasTime: z.boolean(),
  reminderOn: z.boolean(),
  /** `null` means the sound chosen in Settings. */
  soundId: z.string().nullable(),
  /** Replaces the reminder time of the current occurrence. */
  snoozedUntil: instantSchema.nullable(),
  delegateId: z.string().nullable(),
  sortIndex: z.number(),
  /** The number of completed occurrences; it identifies the current one. */
  completionCount: z.int().min(0),
  /** Set on the done copy of a repeating task. */
  occurrenceOf: repeatCadenceSchema.extend({ taskId: z.string() }).nullable(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  remoteShareId: z.string().nullable(),
  share: shareStateSchema.nullable(),
});

// Compiled, because launch parses every active task.
export const taskSchema = z.compile(
  taskRecordSchema.extend({
    /** Sorted by `order`. */
    subtasks: z.array(subtaskSchema),
    repeatRule: repeatRuleSchema.nullable(),
  }),
);

export const personSchema = z.object({
  ...recordFields,
  displayName: z.string(),
  contactRef: z.string().nullable(),
  phoneE164: z.string().nullable(),
  email: z.string().nullable(),
  remoteUserId: z.string().nullable(),
});

/** What remains of a deleted record. `deletedAt` competes with `updatedAt` in a merge. */
export const tombstoneSchema = z.object({
  id: z.string().min(1),
  recordType: z.enum(["task", "subtask", "repeatRule"]),
  /** The task that held the record; equal to `id` for a task. */
  taskId: z.string(),
  remoteShareId: z.string().nullable(),
  deletedAt: instantSchema,
});

export type Subtask = z.infer<typeof subtaskSchema>;
export type RepeatCadence = z.infer<typeof repeatCadenceSchema>;
export type RepeatRule = z.infer<typeof repeatRuleSchema>;
/** The part of a repeat rule that the user chooses. */
export type RepeatPattern = RepeatCadence & Pick<RepeatRule, "endsAt">;
export type TaskRecord = z.infer<typeof taskRecordSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskState = Task["state"];
export type OpenState = (typeof OPEN_STATES)[number];
export type Person = z.infer<typeof personSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** One task's change in a commit. `before` is `null` for a creation, `after` for a deletion. */
export type TaskChange = { id: string; before: Task | null; after: Task | null };

/** Builds a collected task; `fields` override the defaults. */
export function createTask(fields: Pick<Task, "id" | "title"> & Partial<Task>, now: Date): Task {
  return {
    note: null,
    state: "collected",
    previousState: null,
    dueAt: null,
    hasTime: false,
    reminderOn: false,
    soundId: null,
    snoozedUntil: null,
    delegateId: null,
    sortIndex: 0,
    completionCount: 0,
    occurrenceOf: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    completedAt: null,
    remoteShareId: null,
    share: null,
    subtasks: [],
    repeatRule: null,
    ...fields,
  };
}
