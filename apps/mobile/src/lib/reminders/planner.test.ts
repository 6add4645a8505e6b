import { buildTask, type TaskSeed } from "../../../test/factories";
import { setTimeZone } from "../../../test/time-zone";
import { toLocalDateTime } from "../dates/local-date";
import { DEFAULT_SETTINGS, type Settings } from "../settings/settings";
import type { NotificationRequest } from "./notification-adapter";
import type { OneShotReminder } from "./notification-service";
import { planNotifications } from "./planner";

type PlanOptions = Partial<Settings> & { now?: string; oneShotReminders?: OneShotReminder[] };

function createPlan(
  seeds: TaskSeed[],
  { now = "2027-01-08T08:00", oneShotReminders = [], ...settings }: PlanOptions = {},
) {
  return planNotifications({
    tasks: seeds.map((seed) =>
      buildTask({ dueAt: "2027-01-08T09:00", hasTime: true, reminderOn: true, ...seed }),
    ),
    oneShotReminders,
    settings: { ...DEFAULT_SETTINGS, nagMinutes: 0, ...settings },
    capacity: 60,
    now: new Date(now),
  });
}

function listLocalTimes(plan: NotificationRequest[]) {
  return plan.map(({ data }) => toLocalDateTime(new Date(data.fireAtMs)));
}

function listInstants(plan: NotificationRequest[]) {
  return plan.map(({ data }) => new Date(data.fireAtMs).toISOString());
}

function filterByTitle(plan: NotificationRequest[], title: string) {
  return plan.filter((request) => request.title === title);
}

function buildHourlySeeds(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Task ${index}`,
    dueAt: toLocalDateTime(new Date(2027, 0, 8, 9 + index)),
  }));
}

test("a timed task fires at its due time", () => {
  expect(listLocalTimes(createPlan([{ dueAt: "2027-01-08T14:30" }]))).toEqual(["2027-01-08T14:30"]);
});

test("a date-only task fires at the default reminder time", () => {
  const plan = createPlan([{ dueAt: "2027-01-09T00:00", hasTime: false }], {
    defaultReminderTime: "07:45",
  });

  expect(listLocalTimes(plan)).toEqual(["2027-01-09T07:45"]);
});

test("the text is relative to the day on which the reminder fires", () => {
  const [request] = createPlan([{ title: "Call the dentist", dueAt: "2027-01-12T14:30" }]);

  expect(request).toMatchObject({
    title: "Call the dentist",
    body: expect.stringMatching(/^Today, /),
  });
});

test("a reminder repeats 12 times at the chosen interval", () => {
  const times = listLocalTimes(createPlan([{}], { nagMinutes: 15 }));

  expect(times).toHaveLength(13);
  expect([times[1], times[12]]).toEqual(["2027-01-08T09:15", "2027-01-08T12:00"]);
});

test("a reminder that has started keeps its remaining repeats", () => {
  const plan = createPlan([{}], { nagMinutes: 5, now: "2027-01-08T09:52" });

  expect(listLocalTimes(plan)).toEqual(["2027-01-08T09:55", "2027-01-08T10:00"]);
});

test.each<[string, TaskSeed]>([
  ["has its reminder off", { reminderOn: false }],
  ["has no date", { dueAt: null }],
  ["is done", { state: "done" }],
  ["was sent to another user", { delegateId: "maya", remoteShareId: "share" }],
])("a task that %s has no request", (_description, seed) => {
  expect(createPlan([seed])).toEqual([]);
});

test.each<[string, TaskSeed]>([
  ["is delegated without a share", { delegateId: "maya" }],
  ["was accepted from another user", { remoteShareId: "share" }],
  ["is due next year", { dueAt: "2028-01-08T09:00" }],
])("a task that %s has a request", (_description, seed) => {
  expect(createPlan([seed])).toHaveLength(1);
});

test("a task's own sound overrides the default sound", () => {
  expect(createPlan([{ soundId: "harp" }], { soundId: "pulse" })[0]?.soundId).toBe("harp");
});

test("an unknown task sound falls back to the default sound", () => {
  expect(createPlan([{ soundId: "gong" }], { soundId: "pulse" })[0]?.soundId).toBe("pulse");
});

test("a snooze moves the reminder and restarts its 12 repeats", () => {
  const plan = createPlan([{ snoozedUntil: "2027-01-08T15:50:00.000Z" }], {
    nagMinutes: 5,
    now: "2027-01-08T09:50",
  });

  expect(plan).toHaveLength(13);
  expect(listLocalTimes(plan)[0]).toBe("2027-01-08T10:50");
});

test("snoozing today's reminder of an ignored daily task stops today's repeats", () => {
  const seed: TaskSeed = {
    dueAt: "2027-01-06T09:00",
    repeatRule: { freq: "daily" },
    snoozedUntil: "2027-01-08T15:01:00.000Z",
  };
  const times = listLocalTimes(createPlan([seed], { nagMinutes: 15, now: "2027-01-08T09:01" }));

  expect([times[0], times[1], times[13]]).toEqual([
    "2027-01-08T10:01",
    "2027-01-08T10:16",
    "2027-01-09T09:00",
  ]);
});

test("an ignored daily task fires on each of the next 30 days", () => {
  const seed: TaskSeed = { dueAt: "2026-11-01T09:00", repeatRule: { freq: "daily" } };
  const times = listLocalTimes(createPlan([seed], { now: "2027-01-08T12:00" }));

  expect(times).toHaveLength(30);
  expect([times[0], times[29]]).toEqual(["2027-01-09T09:00", "2027-02-07T09:00"]);
});

test("the repeats of an ignored daily task continue past midnight", () => {
  const seed: TaskSeed = { dueAt: "2027-01-01T23:30", repeatRule: { freq: "daily" } };
  const plan = createPlan([seed], { nagMinutes: 60, now: "2027-01-08T05:00" });

  expect(listLocalTimes(plan)[0]).toBe("2027-01-08T05:30");
});

test("no occurrence is planned after the rule's end", () => {
  const plan = createPlan([{ repeatRule: { freq: "daily", endsAt: "2027-01-09" } }]);

  expect(listLocalTimes(plan)).toEqual(["2027-01-08T09:00", "2027-01-09T09:00"]);
});

test("later occurrences of a moved task keep the anchor's time", () => {
  const plan = createPlan([
    { dueAt: "2027-01-08T18:00", repeatRule: { freq: "daily", anchorAt: "2027-01-01T09:00" } },
  ]);

  expect(listLocalTimes(plan).slice(0, 2)).toEqual(["2027-01-08T18:00", "2027-01-09T09:00"]);
});

test("a daily 09:00 task in New York fires at 13:00Z once daylight saving starts", () => {
  const plan = createPlan([{ dueAt: "2027-03-13T09:00", repeatRule: { freq: "daily" } }], {
    now: "2027-03-13T08:00",
  });

  expect(listInstants(plan).slice(0, 2)).toEqual([
    "2027-03-13T14:00:00.000Z",
    "2027-03-14T13:00:00.000Z",
  ]);
});

test("a time that daylight saving skips fires an hour later", () => {
  const plan = createPlan([{ dueAt: "2027-03-14T02:30" }], { now: "2027-03-14T03:10" });

  expect(listLocalTimes(plan)).toEqual(["2027-03-14T03:30"]);
});

test("a snooze into the hour that daylight saving repeats lasts one hour", () => {
  const seed = { dueAt: "2027-11-07T01:30", snoozedUntil: "2027-11-07T06:30:00.000Z" };

  expect(listInstants(createPlan([seed], { now: "2027-11-07T05:45:00Z" }))).toEqual([
    "2027-11-07T06:30:00.000Z",
  ]);
});

test.each([
  ["Europe/Berlin", "2027-07-20T07:00:00.000Z"],
  ["America/New_York", "2027-07-20T13:00:00.000Z"],
])("a date-only task opened in %s fires at %s", (timeZone, expectedInstant) => {
  setTimeZone(timeZone);

  expect(listInstants(createPlan([{ dueAt: "2027-07-20T00:00", hasTime: false }]))).toEqual([
    expectedInstant,
  ]);
});

test("six reminders an hour apart all get their first request within 60", () => {
  const seeds = buildHourlySeeds(6);
  const plan = createPlan(seeds, { nagMinutes: 5 });

  expect(plan).toHaveLength(60);
  expect(seeds.map(({ title }) => listLocalTimes(filterByTitle(plan, title))[0])).toEqual(
    seeds.map(({ dueAt }) => dueAt),
  );
});

test("reminders after the nearest one share the remaining repeats evenly", () => {
  const seeds = buildHourlySeeds(6);
  const plan = createPlan(seeds, { nagMinutes: 5 });

  expect(seeds.map(({ title }) => filterByTitle(plan, title).length)).toEqual([
    13, 10, 10, 9, 9, 9,
  ]);
});

test.each(["2027-01-08", "2027-01-20"])(
  "a daily and a monthly task due on %s at 09:00 each get 12 repeats",
  (date) => {
    const dueAt = `${date}T09:00`;
    const plan = createPlan(
      [
        { title: "Daily", dueAt, repeatRule: { freq: "daily" } },
        { title: "Monthly", dueAt, repeatRule: { freq: "monthly" } },
      ],
      { nagMinutes: 15 },
    );
    const countRequestsOnDate = (title: string) =>
      listLocalTimes(filterByTitle(plan, title)).filter((time) => time.startsWith(date)).length;

    expect(["Daily", "Monthly"].map(countRequestsOnDate)).toEqual([13, 13]);
  },
);

test("the first reminder that does not fit becomes a notice to open the app", () => {
  const plan = createPlan(buildHourlySeeds(100));
  const notices = plan.filter(({ data }) => data.kind === "capacityNotice");

  expect(notices).toMatchObject([
    { title: "Task 59", body: "Open Offhand to keep your reminders coming." },
  ]);
  expect(listLocalTimes(notices)).toEqual(["2027-01-10T20:00"]);
});

test("a plan that fits exactly has no notice", () => {
  const plan = createPlan(buildHourlySeeds(60));

  expect(plan.filter(({ data }) => data.kind === "taskReminder")).toHaveLength(60);
});

test("a one-shot reminder has no repeats", () => {
  const reminder = {
    id: "share",
    title: "Pick up the keys",
    body: "From Maya",
    route: "/",
    fireAtMs: Date.parse("2027-01-08T17:00"),
  };

  expect(listLocalTimes(createPlan([], { nagMinutes: 5, oneShotReminders: [reminder] }))).toEqual([
    "2027-01-08T17:00",
  ]);
});

test("a daily task fires tomorrow although more reminders than fit have started since", () => {
  const dailySeed: TaskSeed = { dueAt: "2027-01-08T08:50", repeatRule: { freq: "daily" } };
  const laterSeeds = Array.from({ length: 70 }, () => ({ dueAt: "2027-01-08T09:00" }));
  const plan = createPlan([dailySeed, ...laterSeeds], { now: "2027-01-08T09:30" });
  expect(listLocalTimes(plan)).toContain("2027-01-09T08:50");
});

test("overdue tasks that differ only in their time each fire at their next occurrence", () => {
  const seeds = ["07:00", "18:00"].map((time): TaskSeed => ({
    dueAt: `2027-01-01T${time}`,
    repeatRule: { freq: "daily" },
  }));
  const plan = createPlan(seeds, { now: "2027-01-08T12:00" });
  expect(listLocalTimes(plan).slice(0, 2)).toEqual(["2027-01-08T18:00", "2027-01-09T07:00"]);
});

test("a snoozed reminder is not planned again within the second in which it fired", () => {
  const seed = { snoozedUntil: "2027-01-08T15:00:20.900Z" };
  expect(createPlan([seed], { now: "2027-01-08T15:00:20.400Z" })).toEqual([]);
});
