import { listDeferPresets, listReminderPresets } from "./presets";

test("each defer preset shows the date it gives", () => {
  expect(listDeferPresets("2027-01-31").map(({ label, detail }) => `${label}: ${detail}`)).toEqual([
    "+1 day: Mon",
    "+1 week: Feb 7",
    "+1 month: Feb 28",
    "+1 year: 2028",
    "Someday: No date",
  ]);
});

test("in the morning, reminders are offered in an hour, this evening and at tomorrow's default time", () => {
  expect(listReminderPresets("2027-01-08T09:41", "07:30")).toEqual([
    { label: "In 1 hour", dueAt: "2027-01-08T10:41" },
    { label: "This evening", dueAt: "2027-01-08T18:00" },
    { label: "Tomorrow", dueAt: "2027-01-09T07:30" },
  ]);
});

test("from 17:00, this evening is not offered", () => {
  expect(listReminderPresets("2027-01-08T17:00", "09:00").map(({ label }) => label)).toEqual([
    "In 1 hour",
    "Tomorrow",
  ]);
});

test("in 1 hour crosses midnight", () => {
  expect(listReminderPresets("2027-01-08T23:30", "09:00")[0]?.dueAt).toBe("2027-01-09T00:30");
});

test("in 1 hour skips the hour that daylight saving removes", () => {
  expect(listReminderPresets("2027-03-14T01:30", "09:00")[0]?.dueAt).toBe("2027-03-14T03:30");
});
