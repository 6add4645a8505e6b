import {
  addToDate,
  DAY_MS,
  joinDateTime,
  MINUTE_MS,
  parseLocalDateTime,
  toLocalDate,
  type LocalDateTime,
  type LocalTime,
} from "@/lib/dates/local-date";

import { getSampleTitle } from "./sample-titles";
import type { Scenario, TaskSeed } from "./scenario";

// From yesterday backwards.
const DAILY_COMPLETION_COUNTS = [
  6, 4, 7, 5, 0, 2, 3, 5, 4, 2, 6, 3, 1, 2, 4, 5, 3, 0, 0, 3, 4, 2, 5, 1, 0, 2, 4, 3, 2,
];

export function createDemoScenario(now: Date): Scenario {
  const getDueAt = (dayOffset: number, time?: LocalTime): LocalDateTime =>
    joinDateTime(addToDate(toLocalDate(now), dayOffset, "day"), time);
  const getPastInstant = (ageMs: number): string => new Date(now.getTime() - ageMs).toISOString();

  const archivedTasks = DAILY_COMPLETION_COUNTS.flatMap((count, dayIndex) => {
    const morningMs = parseLocalDateTime(getDueAt(-1 - dayIndex, "07:10")).getTime();
    return Array.from({ length: count }, (_, index) => morningMs + index * 127 * MINUTE_MS);
  }).map((completedAtMs, index): TaskSeed => ({
    title: getSampleTitle(index),
    state: "archived",
    createdAt: new Date(completedAtMs - 2 * DAY_MS).toISOString(),
    completedAt: new Date(completedAtMs).toISOString(),
  }));

  return {
    people: [{ id: "jonas", displayName: "Jonas Tan", phoneE164: "+12025550143" }],
    tasks: [
      { title: "Buy stamps", createdAt: getPastInstant(DAY_MS) },
      {
        title: "Plan the Lisbon trip",
        note: "Flights before Friday\nAsk about the flat near the river.",
        createdAt: getPastInstant(2 * DAY_MS),
        subtasks: [
          { title: "Pick the dates", done: true },
          { title: "Book flights" },
          { title: "Find a place to stay" },
        ],
      },
      { title: "Renew car insurance", dueAt: getDueAt(-1) },
      { title: "Call the dentist", dueAt: getDueAt(0, "14:30"), hasTime: true, reminderOn: true },
      { title: "Water the plants", dueAt: getDueAt(3), repeatRule: { freq: "weekly" } },
      { title: "Learn to sail", state: "someday" },
      {
        title: "Book the venue",
        delegateId: "jonas",
        remoteShareId: "venue",
        share: {
          id: "venue",
          accountId: "demo",
          role: "sender",
          personName: "Jonas Tan",
          identifiers: [],
          status: "accepted",
          revision: 2,
          content: null,
          localDueAt: null,
          error: null,
        },
      },
      { title: "Send the invoice", completedAt: getPastInstant(MINUTE_MS) },
      ...archivedTasks,
    ],
  };
}
