import { buildTask } from "../../../test/factories";
import { listUpcomingDates } from "./upcoming-dates";

test("upcoming dates start with the current due day", () => {
  const task = buildTask({ dueAt: "2027-01-31T00:00", repeatRule: { freq: "monthly" } });
  expect(listUpcomingDates(task, "2027-01-08", 3)).toEqual([
    "2027-01-31",
    "2027-02-28",
    "2027-03-31",
  ]);
});

test("an overdue task lists no past dates", () => {
  const task = buildTask({ dueAt: "2027-01-04T00:00", repeatRule: { freq: "weekly" } });
  expect(listUpcomingDates(task, "2027-01-20", 2)).toEqual(["2027-01-25", "2027-02-01"]);
});

test("upcoming dates stop at the rule's end", () => {
  const task = buildTask({
    dueAt: "2027-01-08T00:00",
    repeatRule: { freq: "daily", endsAt: "2027-01-09" },
  });
  expect(listUpcomingDates(task, "2027-01-08", 3)).toEqual(["2027-01-08", "2027-01-09"]);
});
