import ICAL from "ical.js";

import { getDatePart, joinDateTime, toLocalDateTime } from "../../dates/local-date";
import { ImportError } from "../import-error";
import { createLabelledNote, type ImportedDue, type ImportedItem } from "../imported-item";
import { assertItemCount } from "../limits";
import { nestLinkedItems } from "./linked-items";
import { readRecurrenceRule } from "./recurrence-rule";
import { parseZonedDateTime } from "./time-zones";

/** Reads the VTODO components of one or more calendars. */
export function parseICalendar(text: string): ImportedItem[] {
  try {
    const todos = parseCalendars(text).flatMap((calendar) => calendar.getAllSubcomponents("vtodo"));
    assertItemCount(todos.length);
    return nestLinkedItems(
      todos.map((todo) => ({
        item: parseTodo(todo),
        key: getText(todo, "uid"),
        parentKey: getParentUid(todo),
      })),
    );
  } catch (error) {
    if (error instanceof ImportError) throw error;
    // ical.js parses values lazily, so any property access can throw.
    throw new ImportError("This iCalendar file is damaged or incomplete.", { cause: error });
  }
}

function parseCalendars(text: string): ICAL.Component[] {
  // ical.js reads trailing whitespace as part of a name or date. Before a line fold, it is text.
  const contentLines = text.split(/\n(?![ \t])/).map((line) => line.trimEnd());
  const parsed = ICAL.parse(contentLines.join("\n").trim()) as unknown[];
  const calendars = typeof parsed[0] === "string" ? [parsed] : (parsed as unknown[][]);
  return calendars.map((calendar) => new ICAL.Component(calendar));
}

function parseTodo(todo: ICAL.Component): ImportedItem {
  const title = getText(todo, "summary");
  const due = parseDue(todo.getFirstProperty("due") ?? todo.getFirstProperty("dtstart"));
  const { repeat, repeatNote } = readRecurrenceRule(getText(todo, "rrule"), due);
  const status = getText(todo, "status").toUpperCase();
  const completedAt = getInstant(todo, "completed");
  return {
    identity: getText(todo, "uid") || title,
    title,
    notes: [
      getText(todo, "description"),
      repeatNote,
      createLabelledNote("Location", getText(todo, "location")),
      getText(todo, "url"),
    ],
    due,
    repeat,
    hasScheduleInNote: repeatNote !== "",
    reminderOn: todo.getFirstSubcomponent("valarm") !== null,
    isCompleted: status ? ["COMPLETED", "CANCELLED"].includes(status) : completedAt !== undefined,
    createdAt: getInstant(todo, "created"),
    completedAt: completedAt ?? getInstant(todo, "last-modified"),
    children: [],
  };
}

function parseDue(property: ICAL.Property | null): ImportedDue | undefined {
  const time = property?.getFirstValue();
  if (!property || !(time instanceof ICAL.Time)) return undefined;
  const sourceDate = getDatePart(time.toString());
  if (time.isDate) return { dueAt: joinDateTime(sourceDate), hasTime: false };

  // ical.js treats a TZID as floating unless the file also has its VTIMEZONE.
  const timeZone = property.getFirstParameter("tzid");
  const zonedInstant = timeZone ? parseZonedDateTime(time.toString().slice(0, 16), timeZone) : null;
  return { dueAt: toLocalDateTime(zonedInstant ?? time.toJSDate()), hasTime: true, sourceDate };
}

function getParentUid(todo: ICAL.Component): string {
  const relation = todo
    .getAllProperties("related-to")
    .find((property) => /^(parent)?$/i.test(property.getFirstParameter("reltype") ?? ""));
  return String(relation?.getFirstValue() ?? "");
}

function getText(todo: ICAL.Component, name: string): string {
  return String(todo.getFirstPropertyValue(name) ?? "").trim();
}

function getInstant(todo: ICAL.Component, name: string): Date | undefined {
  const time = todo.getFirstPropertyValue(name);
  return time instanceof ICAL.Time ? time.toJSDate() : undefined;
}
