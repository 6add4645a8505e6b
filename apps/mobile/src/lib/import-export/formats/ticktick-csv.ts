import { getDatePart, HOUR_MS, joinDateTime, toLocalDateTime } from "../../dates/local-date";
import {
  createChecklistItem,
  createLabelledNote,
  type ImportedDue,
  type ImportedItem,
} from "../imported-item";
import type { CsvFormat, CsvRow } from "./csv-table";
import { nestLinkedItems } from "./linked-items";
import { readRecurrenceRule } from "./recurrence-rule";
import { toZonedDateTime } from "./time-zones";
import { parseTimestamp } from "./timestamps";

const OPEN_ITEM_MARK = "▫";
const DONE_ITEM_MARK = "▪";

// Midnight in any zone from UTC-10 to UTC+13, plus this, falls on the same calendar day in UTC.
const MIDNIGHT_TO_UTC_DAY_MS = 13 * HOUR_MS;

export const tickTickCsv: CsvFormat = {
  name: "TickTick",
  requiredColumns: ["List Name", "Title", "Content", "Status"],
  parseRows: (rows) =>
    nestLinkedItems(
      rows.map((row) => ({
        item: parseRow(row),
        key: row.getCell("taskId"),
        parentKey: row.getCell("parentId"),
      })),
    ),
};

function parseRow(row: CsvRow): ImportedItem {
  const title = row.getCell("Title");
  const createdAt = getTimestamp(row, "Created Time");
  const due = parseDue(row);
  const { repeat, repeatNote } = readRecurrenceRule(row.getCell("Repeat"), due);
  const contentLines = row.getCell("Content").split("\n");
  const note = contentLines.filter((line) => !isChecklistLine(line)).join("\n");
  return {
    // `taskId` is only a row number, which differs from one export to the next.
    identity: `${createdAt?.toISOString()} ${title}`,
    title,
    notes: [note.trim(), repeatNote, createLabelledNote("Tags", row.getCell("Tags"))],
    due,
    repeat,
    hasScheduleInNote: repeatNote !== "",
    reminderOn: row.getCell("Reminder") !== "",
    // A reopened task keeps its Completed Time, so only Status counts.
    isCompleted: row.parseCell("Status", parseIsCompleted, "0"),
    createdAt,
    completedAt: getTimestamp(row, "Completed Time"),
    children: contentLines.filter(isChecklistLine).map(parseChecklistLine),
  };
}

function parseIsCompleted(status: string): boolean | null {
  return Number.isInteger(Number(status)) ? Number(status) !== 0 : null;
}

function parseDue(row: CsvRow): ImportedDue | undefined {
  const instant = getTimestamp(row, "Due Date") ?? getTimestamp(row, "Start Date");
  if (!instant) return undefined;
  const zonedDateTime = toZonedDateTime(instant, row.getCell("Timezone"));

  // An all-day date is the author's local midnight, written in UTC.
  if (isTrue(row, "Is All Day")) {
    const dateTime =
      zonedDateTime ?? new Date(instant.getTime() + MIDNIGHT_TO_UTC_DAY_MS).toISOString();
    return { dueAt: joinDateTime(getDatePart(dateTime)), hasTime: false };
  }
  if (!zonedDateTime) return { dueAt: toLocalDateTime(instant), hasTime: true };
  if (isTrue(row, "Is Floating")) return { dueAt: zonedDateTime, hasTime: true };
  return { dueAt: toLocalDateTime(instant), hasTime: true, sourceDate: getDatePart(zonedDateTime) };
}

function getTimestamp(row: CsvRow, column: string): Date | undefined {
  return row.parseCell(column, parseTimestamp, "2027-03-05T14:30:00+0000");
}

function isTrue(row: CsvRow, column: string): boolean {
  return row.getCell(column).toLowerCase() === "true";
}

function isChecklistLine(line: string): boolean {
  return line.startsWith(OPEN_ITEM_MARK) || line.startsWith(DONE_ITEM_MARK);
}

function parseChecklistLine(line: string): ImportedItem {
  return createChecklistItem(line.slice(1), line.startsWith(DONE_ITEM_MARK));
}
