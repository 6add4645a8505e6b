import fc from "fast-check";

import { buildTask, type TaskSeed } from "../../test/factories";
import { buildWidgetSnapshot } from "./snapshot";

const NOW = "2027-01-08T09:41";

function buildSnapshot(seeds: TaskSeed[]) {
  return buildWidgetSnapshot(seeds.map(buildTask), NOW);
}

/** Selects the entry in effect at `time`, as the iOS timeline provider does. */
function getEntryAt(seeds: TaskSeed[], time = NOW) {
  return buildSnapshot(seeds).entries.findLast((entry) => entry.startsAt <= time)!;
}

function listTitlesAt(seeds: TaskSeed[], time = NOW) {
  return getEntryAt(seeds, time).tasks.map((task) => task.title);
}

function addMinutesToNow(minuteCount: number) {
  return new Date(Date.parse(`${NOW}Z`) + minuteCount * 60_000).toISOString().slice(0, 16);
}

test("overdue tasks come before today's", () => {
  const seeds = [
    { title: "Pay the rent", dueAt: "2027-01-08T00:00" },
    { title: "Book the venue", dueAt: "2027-01-07T00:00", delegateId: "maya" },
  ];

  expect(listTitlesAt(seeds)).toEqual(["Book the venue", "Pay the rent"]);
});

test("tasks of one day keep the List's order", () => {
  const seeds = [
    { title: "Evening walk", dueAt: "2027-01-08T19:00", hasTime: true },
    { title: "Call the dentist", dueAt: "2027-01-08T14:30", hasTime: true },
  ];

  expect(listTitlesAt(seeds)).toEqual(["Evening walk", "Call the dentist"]);
});

test.each<[string, TaskSeed]>([
  ["a collected task", { state: "collected" }],
  ["a someday task", { state: "someday" }],
  ["a done task", { state: "done", dueAt: "2027-01-08T00:00" }],
  ["tomorrow's task", { dueAt: "2027-01-09T00:00" }],
])("%s is not displayed", (_, seed) => {
  expect(listTitlesAt([seed])).toEqual([]);
});

test("an entry holds at most five tasks", () => {
  expect(getEntryAt(Array(7).fill({ dueAt: "2027-01-08T00:00" })).tasks).toHaveLength(5);
});

test("the counts include tasks beyond the first five", () => {
  const seeds = [...Array(6).fill({ dueAt: "2027-01-07T00:00" }), { dueAt: "2027-01-08T00:00" }];

  expect(getEntryAt(seeds)).toMatchObject({ dueCount: 7, overdueCount: 6 });
});

test("collectedCount counts collected tasks only", () => {
  const entry = getEntryAt([{ state: "collected" }, { state: "collected" }, { state: "someday" }]);

  expect(entry.collectedCount).toBe(2);
});

test.each([
  ["2027-01-05T08:00", true, "Tue, Jan 5"],
  ["2027-01-07T00:00", false, "Yesterday"],
  ["2027-01-08T00:00", false, ""],
  ["2027-01-08T14:30", true, "14:30"],
])("dueAt %s with hasTime %s has the label %j", (dueAt, hasTime, expectedLabel) => {
  expect(getEntryAt([{ dueAt, hasTime }]).tasks[0]?.dueLabel).toBe(expectedLabel);
});

test("tomorrow's task is displayed from midnight", () => {
  const seeds = [{ title: "Water the plants", dueAt: "2027-01-09T18:00", hasTime: true }];

  expect(listTitlesAt(seeds, "2027-01-09T00:00")).toEqual(["Water the plants"]);
});

test("today's date-only task becomes overdue at midnight", () => {
  const entry = getEntryAt([{ dueAt: "2027-01-08T00:00" }], "2027-01-09T00:00");

  expect(entry.tasks).toMatchObject([{ isOverdue: true, dueLabel: "Yesterday" }]);
});

test("a timed task becomes overdue at its due time", () => {
  const seeds = [{ dueAt: "2027-01-08T14:30", hasTime: true }];

  expect(getEntryAt(seeds, "2027-01-08T14:29").overdueCount).toBe(0);
  expect(getEntryAt(seeds, "2027-01-08T14:30").overdueCount).toBe(1);
});

test("a snapshot expires after 14 days", () => {
  expect(buildSnapshot([]).expiresAt).toBe("2027-01-22T00:00");
});

test("a snapshot of 10,000 tasks with distinct due times stays under 64 KB", () => {
  const seeds = Array.from({ length: 10_000 }, (_, index) => ({
    dueAt: addMinutesToNow(index),
    hasTime: true,
  }));

  expect(JSON.stringify(buildSnapshot(seeds)).length).toBeLessThan(64 * 1024);
});

test("at any time before it expires, a snapshot displays the same as a new one", () => {
  const seedArbitrary = fc
    .tuple(fc.uuid(), fc.integer({ min: -5_000, max: 25_000 }).map(addMinutesToNow), fc.boolean())
    .map(([id, time, hasTime]) => ({
      id,
      hasTime,
      dueAt: hasTime ? time : `${time.slice(0, 10)}T00:00`,
    }));
  const timeArbitrary = fc.integer({ min: 0, max: 19_578 }).map(addMinutesToNow);

  fc.assert(
    fc.property(fc.array(seedArbitrary), timeArbitrary, (seeds, time) => {
      const [expectedEntry] = buildWidgetSnapshot(seeds.map(buildTask), time).entries;

      expect({ ...getEntryAt(seeds, time), startsAt: time }).toEqual(expectedEntry);
    }),
  );
});
