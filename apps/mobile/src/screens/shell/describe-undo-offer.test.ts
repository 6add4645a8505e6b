import type { TaskSeed } from "../../../test/factories";
import { openTestCore } from "../../../test/test-core";
import { describeUndoOffer, quoteTitle } from "./describe-undo-offer";
import { createTaskCommands } from "./task-commands";

async function createCommands(fields: TaskSeed = {}) {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
  const core = await openTestCore([
    { id: "run", title: "Run", ...fields },
    { id: "swim", title: "Swim" },
  ]);
  function getMessage() {
    const { offer } = core.undo.store.getState();
    return offer && describeUndoOffer(offer, "2027-01-08");
  }
  return { commands: createTaskCommands(core, jest.fn()), getMessage };
}

test("one deletion names its task", async () => {
  const { commands, getMessage } = await createCommands();
  commands.deleteTask("run");
  expect(getMessage()).toBe("Deleted “Run”");
});

test("consecutive deletions are counted", async () => {
  const { commands, getMessage } = await createCommands();
  commands.deleteTask("run");
  commands.deleteTask("swim");
  expect(getMessage()).toBe("Deleted 2 tasks");
});

test.each([
  ["day", "Deferred “Run” to tomorrow"],
  ["week", "Deferred “Run” to Fri, Jan 15"],
  ["someday", "Deferred “Run” to Someday"],
] as const)("the %s preset names the new date", async (preset, expected) => {
  const { commands, getMessage } = await createCommands();
  commands.deferTask("run", preset);
  expect(getMessage()).toBe(expected);
});

test("scheduling names the date and the time", async () => {
  const { commands, getMessage } = await createCommands();
  commands.scheduleTask("run", { dueAt: "2027-01-11T18:00", hasTime: true, reminderOn: true });
  expect(getMessage()).toBe("Scheduled “Run” for Monday, 18:00");
});

test("clearing a date says so", async () => {
  const { commands, getMessage } = await createCommands({ dueAt: "2027-01-11T00:00" });
  commands.clearTaskDate("run");
  expect(getMessage()).toBe("Cleared the date of “Run”");
});

test("completing a repeating task names its next date", async () => {
  const { commands, getMessage } = await createCommands({
    dueAt: "2027-01-08T00:00",
    repeatRule: { freq: "daily" },
  });
  commands.completeTask("run");
  expect(getMessage()).toBe("Completed “Run”. Next: tomorrow");
});

test("clearing done tasks says where they went", async () => {
  const { commands, getMessage } = await createCommands({ state: "done" });
  commands.clearDoneTasks();
  expect(getMessage()).toBe("Moved “Run” to History");
});

test("a long title is shortened without splitting an emoji", () => {
  expect(quoteTitle(`${"a".repeat(39)}🎉🎉`)).toBe(`“${"a".repeat(39)}🎉…”`);
});
