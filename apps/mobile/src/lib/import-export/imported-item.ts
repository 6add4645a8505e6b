import type { LocalDate, LocalDateTime } from "../dates/local-date";
import type { RepeatPattern } from "../tasks/model";

export type ImportedDue = {
  dueAt: LocalDateTime;
  hasTime: boolean;
  /** The date of `dueAt` before it was converted to the device's time zone. */
  sourceDate?: LocalDate;
};

/** A task or subtask as another format describes it. */
export type ImportedItem = {
  /** The same whenever the same file is read; the task's id derives from it. */
  identity: string;
  /** Set by formats that carry Offhand's own ids. */
  id?: string;
  title: string;
  /** Paragraphs of the note; empty ones are dropped. */
  notes: string[];
  due?: ImportedDue;
  reminderOn?: boolean;
  repeat?: RepeatPattern;
  /** Whether a date or repeat was not understood and is in `notes` instead. */
  hasScheduleInNote?: boolean;
  isSomeday?: boolean;
  isCompleted?: boolean;
  createdAt?: Date;
  completedAt?: Date;
  children: ImportedItem[];
};

/** A note paragraph for a value that Offhand has no field for; empty if `value` is. */
export function createLabelledNote(label: string, value: string): string {
  return value && `${label}: ${value}`;
}

export function createChecklistItem(title: string, isCompleted: boolean): ImportedItem {
  return { identity: title, title, isCompleted, notes: [], children: [] };
}
