import { z } from "zod";

import { instantSchema } from "../dates/schemas";
import {
  personSchema,
  repeatRuleSchema,
  subtaskSchema,
  taskRecordSchema,
  tombstoneSchema,
  type Person,
  type Task,
  type Tombstone,
} from "../tasks/model";
import { toTaskRecord } from "../tasks/versioning";

export const childRecordSchema = z.discriminatedUnion("type", [
  subtaskSchema.extend({ type: z.literal("subtask"), taskId: z.string() }),
  repeatRuleSchema.extend({ type: z.literal("repeatRule"), taskId: z.string() }),
]);

export const syncRecordSchema = z.discriminatedUnion("type", [
  taskRecordSchema.extend({ type: z.literal("task") }),
  ...childRecordSchema.options,
  personSchema.extend({ type: z.literal("person") }),
  tombstoneSchema.extend({
    type: z.literal("tombstone"),
    /** Set if the record is a child that was deleted together with its task. */
    taskDeletedAt: instantSchema.nullable(),
  }),
]);

/** The unit of upload and of conflict resolution. A tombstone has the id of the deleted record. */
export type SyncRecord = z.infer<typeof syncRecordSchema>;
/** A subtask or a repeat rule. */
export type ChildRecord = z.infer<typeof childRecordSchema>;
export type RecordMap = ReadonlyMap<string, SyncRecord>;

export function isChildRecord(record: SyncRecord): record is ChildRecord {
  return record.type === "subtask" || record.type === "repeatRule";
}

/** Returns the id of the task or person that `record` is part of. */
export function getRootId(record: SyncRecord): string {
  return "taskId" in record ? record.taskId : record.id;
}

export function splitTask(task: Task): SyncRecord[] {
  const { id: taskId, subtasks, repeatRule } = task;
  const records: SyncRecord[] = [{ ...toTaskRecord(task), type: "task" }];
  for (const subtask of subtasks) records.push({ ...subtask, type: "subtask", taskId });
  if (repeatRule) records.push({ ...repeatRule, type: "repeatRule", taskId });
  return records;
}

export function toPersonRecord(person: Person): SyncRecord {
  return { ...person, type: "person" };
}

export function toTombstoneRecords(tombstones: ReadonlyMap<string, Tombstone>): SyncRecord[] {
  return [...tombstones.values()].map((tombstone) => {
    const taskTombstone = tombstone.recordType === "task" ? null : tombstones.get(tombstone.taskId);
    return { ...tombstone, type: "tombstone", taskDeletedAt: taskTombstone?.deletedAt ?? null };
  });
}
