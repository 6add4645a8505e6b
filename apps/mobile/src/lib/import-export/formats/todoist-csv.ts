import { createLabelledNote, type ImportedItem } from "../imported-item";
import type { CsvFormat, CsvRow } from "./csv-table";
import { parseTodoistDate } from "./todoist-date";

const ROW_TYPES = ["task", "note", "section", "meta"];

export const todoistCsv: CsvFormat = {
  name: "Todoist",
  requiredColumns: ["TYPE", "CONTENT"],
  parseRows,
};

function parseRows(rows: CsvRow[], now: Date): ImportedItem[] {
  const rootItems: ImportedItem[] = [];
  let previousItem: ImportedItem | undefined;

  for (const row of rows) {
    const rowType = row.parseCell("TYPE", parseRowType, "task") ?? "task";
    if (rowType === "section" || rowType === "meta") continue;
    if (rowType === "note" && previousItem) {
      previousItem.notes.push(row.getCell("CONTENT"));
      continue;
    }
    previousItem = parseTaskRow(row, now);
    const parent = Number(row.getCell("INDENT")) > 1 ? rootItems.at(-1) : undefined;
    (parent?.children ?? rootItems).push(previousItem);
  }
  return rootItems.map((item) => ({ ...item, identity: getFullIdentity(item) }));
}

/** Todoist exports no ids and one file per project, so only their content tells two tasks apart. */
function getFullIdentity(item: ImportedItem): string {
  return JSON.stringify([item, ...item.children].map(({ identity, notes }) => [identity, notes]));
}

function parseRowType(text: string): string | null {
  return ROW_TYPES.find((rowType) => rowType === text.toLowerCase()) ?? null;
}

function parseTaskRow(row: CsvRow, now: Date): ImportedItem {
  const title = row.getCell("CONTENT");
  const description = row.getCell("DESCRIPTION");
  const dateText = row.getCell("DATE");
  const schedule = dateText ? parseTodoistDate(dateText, now) : null;
  const dateNote = schedule ? "" : createLabelledNote("Date", dateText);
  return {
    identity: JSON.stringify([title, dateText]),
    title,
    notes: [description, dateNote, createLabelledNote("Deadline", row.getCell("DEADLINE"))],
    ...schedule,
    hasScheduleInNote: dateNote !== "",
    reminderOn: schedule?.due.hasTime,
    children: [],
  };
}
