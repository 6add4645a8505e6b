import fc from "fast-check";

import { buildTask } from "../../../test/factories";
import { MINUTE_MS, parseLocalDateTime, toLocalDateTime } from "../dates/local-date";
import { DEFAULT_SETTINGS, NAG_MINUTES_OPTIONS } from "../settings/settings";
import type { NotificationRequest } from "./notification-adapter";
import { hasReminder } from "./occurrences";
import { planNotifications, type PlanInput } from "./planner";

const NOW = new Date("2027-01-08T13:00:00Z");
const MINUTES_PER_WEEK = 7 * 24 * 60;

function createInputArbitrary(minOffsetMinutes: number): fc.Arbitrary<PlanInput> {
  const seed = fc.record({
    state: fc.constantFrom("scheduled", "scheduled", "scheduled", "done"),
    dueAt: fc
      .integer({ min: minOffsetMinutes, max: MINUTES_PER_WEEK })
      .map((minutes) => toLocalDateTime(new Date(NOW.getTime() + minutes * MINUTE_MS))),
    hasTime: fc.constant(true),
    reminderOn: fc.constant(true),
    repeatRule: fc.option(fc.record({ freq: fc.constantFrom("daily", "weekly", "monthly") }), {
      freq: 2,
    }),
  });
  return fc.record({
    tasks: fc
      .uniqueArray(seed, { selector: ({ dueAt }) => dueAt, maxLength: 80, size: "max" })
      .map((seeds) => seeds.map((fields, index) => buildTask({ ...fields, id: `task-${index}` }))),
    oneShotReminders: fc.constant([]),
    settings: fc
      .constantFrom(...NAG_MINUTES_OPTIONS)
      .map((nagMinutes) => ({ ...DEFAULT_SETTINGS, nagMinutes })),
    capacity: fc.constantFrom(20, 60, 200),
    now: fc.constant(NOW),
  });
}

const anyInput = createInputArbitrary(-MINUTES_PER_WEEK);
const upcomingInput = createInputArbitrary(1);

function assertForPlans(
  arbitrary: fc.Arbitrary<PlanInput>,
  check: (plan: NotificationRequest[], input: PlanInput) => void,
) {
  fc.assert(
    fc.property(arbitrary, (input) => check(planNotifications(input), input)),
    { numRuns: 50 },
  );
}

function listFireTimes(plan: NotificationRequest[], taskId: string) {
  return plan.flatMap(({ data }) =>
    data.kind === "taskReminder" && data.taskId === taskId ? data.fireAtMs : [],
  );
}

test("the plan never exceeds the capacity", () => {
  assertForPlans(anyInput, (plan, { capacity }) => {
    expect(plan.length).toBeLessThanOrEqual(capacity);
  });
});

test("request ids are unique", () => {
  assertForPlans(anyInput, (plan) => {
    expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
  });
});

test("no request is in the past", () => {
  assertForPlans(anyInput, (plan) => {
    expect(plan.filter(({ data }) => data.fireAtMs <= NOW.getTime())).toEqual([]);
  });
});

test("no done task has a request", () => {
  assertForPlans(anyInput, (plan, { tasks }) => {
    const doneTasks = tasks.filter((task) => task.state === "done");
    expect(doneTasks.flatMap((task) => listFireTimes(plan, task.id))).toEqual([]);
  });
});

test("the nearest reminder has all its repeats", () => {
  assertForPlans(upcomingInput, (plan, { tasks, settings }) => {
    const [nearest] = tasks
      .filter(hasReminder)
      .sort((first, second) => first.dueAt.localeCompare(second.dueAt));
    fc.pre(nearest !== undefined && settings.nagMinutes > 0);
    const dueAtMs = parseLocalDateTime(nearest.dueAt).getTime();
    const expectedTimes = Array.from(
      { length: 13 },
      (_, index) => dueAtMs + index * settings.nagMinutes * MINUTE_MS,
    );

    expect(listFireTimes(plan, nearest.id).slice(0, 13)).toEqual(expectedTimes);
  });
});

test("a first reminder is omitted only after a notice to open the app", () => {
  assertForPlans(anyInput, (plan, { tasks }) => {
    const noticeAtMs =
      plan.find(({ data }) => data.kind === "capacityNotice")?.data.fireAtMs ?? Infinity;
    const omittedTasks = tasks.filter(hasReminder).filter((task) => {
      const dueAtMs = parseLocalDateTime(task.dueAt).getTime();
      return (
        dueAtMs > NOW.getTime() &&
        dueAtMs < noticeAtMs &&
        !listFireTimes(plan, task.id).includes(dueAtMs)
      );
    });

    expect(omittedTasks).toEqual([]);
  });
});
