import { addToDate, DAY_MS, joinDateTime, toLocalDate } from "@/lib/dates/local-date";

import { getSampleTitle } from "./sample-titles";
import type { Scenario, TaskSeed } from "./scenario";

const COMPLETIONS_PER_DAY = 28;

/** Of every ten active tasks, three are collected, one is someday and six are scheduled. */
export function createLargeScenario(
  now: Date,
  activeCount: number,
  archivedCount: number,
): Scenario {
  return {
    tasks: [
      ...Array.from({ length: activeCount }, (_, index) => createActiveSeed(now, index)),
      ...Array.from({ length: archivedCount }, (_, index) => createArchivedSeed(now, index)),
    ],
  };
}

function createActiveSeed(now: Date, index: number): TaskSeed {
  const seed = createContent(index);
  const kind = index % 10;
  if (kind < 3) return seed;
  if (kind === 3) return { ...seed, state: "someday" };

  const hasTime = kind > 7;
  const dueDate = addToDate(toLocalDate(now), (index * 7) % 365, "day");
  return {
    ...seed,
    dueAt: joinDateTime(dueDate, hasTime ? "18:30" : "00:00"),
    hasTime,
    reminderOn: hasTime,
    repeatRule: index % 50 === 9 ? { freq: "weekly" } : null,
  };
}

function createArchivedSeed(now: Date, index: number): TaskSeed {
  const completedAtMs = now.getTime() - ((index + 1) * DAY_MS) / COMPLETIONS_PER_DAY;
  return {
    ...createContent(index),
    state: "archived",
    createdAt: new Date(completedAtMs - DAY_MS).toISOString(),
    completedAt: new Date(completedAtMs).toISOString(),
  };
}

function createContent(index: number): TaskSeed {
  return {
    title: `${getSampleTitle(index)} ${index + 1}`,
    note: index % 7 === 6 ? "The reference number is in last week’s e-mail." : null,
    subtasks: index % 20 === 15 ? [{ title: "Find the form" }, { title: "Send it off" }] : [],
  };
}
