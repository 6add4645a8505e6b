import { buildTask } from "../../../test/factories";
import { buildShare } from "../../../test/fake-sharing-server";
import { setTimeZone } from "../../../test/time-zone";
import { taskSchema } from "../tasks/model";
import { createReceivedTask } from "./merge-share";
import { convertToCurrentZone, toLocalDueAt, toShareContent } from "./share-content";
import { formatTaskAsText } from "./share-text";

const NOW = new Date("2027-01-08T14:41Z");
const TIMED_SHARE = buildShare({ dueAt: "2027-01-15T23:00:00.000Z", hasTime: true });

test.each([
  ["Pacific/Auckland", "America/Los_Angeles"],
  ["America/Los_Angeles", "Pacific/Auckland"],
])("a date-only task sent from %s keeps its day in %s", (senderZone, recipientZone) => {
  setTimeZone(senderZone);
  const content = toShareContent(buildTask({ dueAt: "2027-01-15T00:00" }));

  setTimeZone(recipientZone);

  expect(toLocalDueAt(content)).toBe("2027-01-15T00:00");
});

test("a timed task is sent as an instant", () => {
  const task = buildTask({ dueAt: "2027-01-15T18:00", hasTime: true });

  expect(toShareContent(task).dueAt).toBe("2027-01-15T23:00:00.000Z");
});

test("a shared time keeps its instant after travel", () => {
  const task = createReceivedTask(TIMED_SHARE, NOW);

  setTimeZone("Europe/Berlin");

  expect(convertToCurrentZone(task).dueAt).toBe("2027-01-16T00:00");
});

test("an edited shared time keeps its wall-clock value after travel", () => {
  const task = { ...createReceivedTask(TIMED_SHARE, NOW), dueAt: "2027-01-15T20:00" };

  setTimeZone("Europe/Berlin");

  expect(convertToCurrentZone(task).dueAt).toBe("2027-01-15T20:00");
});

test.each([
  ["1000-01-01T00:00:00.000Z", "America/Los_Angeles"],
  ["9999-12-31T23:59:00.000Z", "Pacific/Auckland"],
])("the server's extreme dueAt %s gives a task that can be stored in %s", (dueAt, timeZone) => {
  setTimeZone(timeZone);

  const task = createReceivedTask({ ...TIMED_SHARE, dueAt }, NOW);

  expect(taskSchema.safeParse(task).success).toBe(true);
});

test("open subtasks are sent as lines below the note", () => {
  const task = buildTask({
    note: "For 40 people",
    subtasks: [{ title: "Call", done: true }, { title: "Visit" }, { title: "Pay" }],
  });

  expect(toShareContent(task).note).toBe("For 40 people\n\n• Visit\n• Pay");
});

test("subtask lines never take the note past its limit", () => {
  const note = "🎉".repeat(10_000);

  expect(toShareContent(buildTask({ note, subtasks: [{ title: "Visit" }] })).note).toBe(note);
});

test("the plain text has the title, an absolute date and the note", () => {
  const task = buildTask({
    title: "Book the venue",
    note: "For 40 people",
    dueAt: "2027-01-09T00:00",
  });

  expect(formatTaskAsText(task, "2027-01-08")).toBe(
    "Book the venue\nDue Sat, Jan 9\n\nFor 40 people",
  );
});
