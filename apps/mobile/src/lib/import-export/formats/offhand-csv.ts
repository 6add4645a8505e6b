import Papa from "papaparse";
import { validate as isUuid } from "uuid";

import { getDatePart, getTimePart, joinDateTime } from "../../dates/local-date";
import { taskSchema, type Person, type Task, type TaskState } from "../../tasks/model";
import {
  createChecklistItem,
  createLabelledNote,
  type ImportedDue,
  type ImportedItem,
} from "../imported-item";
import type { CsvFormat, CsvRow } from "./csv-table";
import { formatRecurrenceRule, readRecurrenceRule } from "./recurrence-rule";
import { parseTimestamp } from "./timestamps";
import { parseWrittenDate, parseWrittenTime } from "./written-dates";

const COLUMNS = [
  "Title",
  "Note",
  "Status",
  "Due date",
  "Due time",
  "Reminder",
  "Repeat",
  "Delegated to",
  "Subtasks",
  "Created",
  "Completed",
  "Id",
] as const;

// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = "\uFEFF";

// A cell that a spreadsheet would evaluate gets an apostrophe in front. So does one that already
// looks escaped, which keeps the escape reversible.
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;
const SUBTASK_PATTERN = /^(?:\[([ xX])\] )?(.*)$/s;

export function serializeCsv(tasks: Task[], people: ReadonlyMap<string, Person>): string {
  const data = tasks.map((task): Record<(typeof COLUMNS)[number], string | null | undefined> => ({
    Title: task.title,
    Note: task.note,
    Status: task.state,
    "Due date": task.dueAt && getDatePart(task.dueAt),
    "Due time": task.dueAt && task.hasTime ? getTimePart(task.dueAt) : null,
    Reminder: task.reminderOn ? "yes" : "no",
    Repeat: task.repeatRule && formatRecurrenceRule(task.repeatRule),
    "Delegated to": people.get(task.delegateId ?? "")?.displayName,
    Subtasks: task.subtasks.map(({ done, title }) => `[${done ? "x" : " "}] ${title}`).join("\n"),
    Created: task.createdAt,
    Completed: task.completedAt,
    Id: task.id,
  }));
  const csv = Papa.unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}

export const offhandCsv: CsvFormat = {
  name: "Offhand CSV",
  requiredColumns: ["Title", "Status", "Due date", "Due time"],
  parseRows: (rows, now) => rows.map((row) => parseRow(row, now)),
};

function parseRow(row: CsvRow, now: Date): ImportedItem {
  const id = row.getCell("Id");
  const title = getText(row, "Title");
  const state = row.parseCell("Status", parseState, "collected");
  const due = parseDue(row, now);
  const { repeat, repeatNote } = readRecurrenceRule(row.getCell("Repeat"), due);
  const timeNote = due ? "" : createLabelledNote("Due time", row.getCell("Due time"));
  const delegateNote = createLabelledNote("Delegated to", getText(row, "Delegated to"));
  return {
    // Other files can have the same row number, and iCloud refuses some text as a record name.
    id: isUuid(id) ? id : undefined,
    identity: isUuid(id) ? id : id + title,
    title,
    notes: [getText(row, "Note"), timeNote, repeatNote, delegateNote],
    due,
    repeat,
    hasScheduleInNote: timeNote !== "" || repeatNote !== "",
    reminderOn: /^(yes|y|true|1)$/i.test(row.getCell("Reminder")),
    isSomeday: state === "someday",
    isCompleted: state === "done" || state === "archived",
    createdAt: row.parseCell("Created", parseTimestamp, "2027-03-05 14:30"),
    completedAt: row.parseCell("Completed", parseTimestamp, "2027-03-05 14:30"),
    children: row.getCell("Subtasks").split("\n").filter(Boolean).map(parseSubtask),
  };
}

function getText(row: CsvRow, column: string): string {
  const text = row.getCell(column);
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function parseState(text: string): TaskState | null {
  return taskSchema.shape.state.safeParse(text.toLowerCase()).data ?? null;
}

function parseDue(row: CsvRow, now: Date): ImportedDue | undefined {
  const due = row.parseCell("Due date", (text) => parseWrittenDate(text, now), "2027-03-05");
  const time = row.parseCell("Due time", (text) => parseWrittenTime(text, now), "14:30");
  return due && time ? { dueAt: joinDateTime(getDatePart(due.dueAt), time), hasTime: true } : due;
}

function parseSubtask(line: string): ImportedItem {
  const [, checkMark, title = ""] = SUBTASK_PATTERN.exec(line) ?? [];
  return createChecklistItem(title, checkMark?.toLowerCase() === "x");
}
