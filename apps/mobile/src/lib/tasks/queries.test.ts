import { buildTask } from "../../../test/factories";
import { setTimeZone } from "../../../test/time-zone";
import { toLocalDateTime } from "../dates/local-date";
import { delegateTask } from "./delegation";
import { isOverdue } from "./queries";
import { deferTask } from "./scheduling";

test("a date-only task is not overdue on its day", () => {
  expect(isOverdue(buildTask({ dueAt: "2027-01-08T00:00" }), "2027-01-08T23:59")).toBe(false);
});

test("a date-only task is overdue from the next midnight", () => {
  expect(isOverdue(buildTask({ dueAt: "2027-01-08T00:00" }), "2027-01-09T00:00")).toBe(true);
});

test.each([
  ["2027-01-08T14:29", false],
  ["2027-01-08T14:30", true],
])("at %s, overdue is %s for a task due at 14:30", (now, expected) => {
  expect(isOverdue(buildTask({ dueAt: "2027-01-08T14:30", hasTime: true }), now)).toBe(expected);
});

test("a done task is never overdue", () => {
  const task = buildTask({ dueAt: "2027-01-01T00:00", state: "done" });
  expect(isOverdue(task, "2027-01-08T09:00")).toBe(false);
});

test("a delegated task that its recipient reported done is not overdue", () => {
  const newShare = { id: "share", accountId: "sender", personName: "Maya", identifiers: [] };
  const task = delegateTask(buildTask({ dueAt: "2027-01-01T00:00" }), "maya", newShare);
  const share = task.share && { ...task.share, status: "done" as const };
  expect(isOverdue({ ...task, share }, "2027-01-08T09:00")).toBe(false);
});

test("a day chosen in Berlin is not overdue on that day in New York", () => {
  setTimeZone("Europe/Berlin");
  const task = deferTask(buildTask(), "day", "2027-07-19");
  setTimeZone("America/New_York");

  expect(task.dueAt).toBe("2027-07-20T00:00");
  expect(isOverdue(task, toLocalDateTime(new Date("2027-07-21T03:30:00Z")))).toBe(false);
});
