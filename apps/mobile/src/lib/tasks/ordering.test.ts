import fc from "fast-check";

import { buildPerson } from "../../../test/factories";
import { listActiveTitles, openTestCore } from "../../../test/test-core";

test("the list runs from collected through scheduled, someday and delegated to done", async () => {
  const core = await openTestCore([
    { title: "done", state: "done" },
    { title: "delegated", delegateId: "jonas" },
    { title: "someday", state: "someday" },
    { title: "later", dueAt: "2027-02-01T00:00" },
    { title: "overdue", dueAt: "2027-01-01T00:00" },
    { title: "collected" },
  ]);
  expect(listActiveTitles(core)).toEqual([
    "collected",
    "overdue",
    "later",
    "someday",
    "delegated",
    "done",
  ]);
});

test("a day starts with its date-only tasks and continues in time order", async () => {
  const core = await openTestCore();
  for (const time of ["18:00", "09:00", "00:00"]) {
    const schedule = { dueAt: `2027-01-08T${time}`, hasTime: time !== "00:00", reminderOn: false };
    const [id] = core.taskActions.addTasks([time]);
    core.taskActions.scheduleTask(id!, schedule);
  }
  expect(listActiveTitles(core)).toEqual(["00:00", "09:00", "18:00"]);
});

test("delegated tasks are ordered by the person's name", async () => {
  const core = await openTestCore([
    { title: "Zoë's", delegateId: "1" },
    { title: "Ada's", delegateId: "2" },
  ]);
  core.tasks.commitEdit({
    people: [
      buildPerson({ id: "1", displayName: "Zoë" }),
      buildPerson({ id: "2", displayName: "Ada" }),
    ],
  });
  expect(listActiveTitles(core)).toEqual(["Ada's", "Zoë's"]);
});

test("the latest completion comes first", async () => {
  const core = await openTestCore([
    { title: "earlier", completedAt: "2027-01-08T10:00:00.000Z" },
    { title: "later", completedAt: "2027-01-08T11:00:00.000Z" },
  ]);
  expect(listActiveTitles(core)).toEqual(["later", "earlier"]);
});

test("a drag overrides time order within a day", async () => {
  const core = await openTestCore([
    { id: "a", title: "morning", dueAt: "2027-01-08T09:00", hasTime: true },
    { id: "b", title: "evening", dueAt: "2027-01-08T18:00", hasTime: true },
  ]);
  core.taskActions.reorderTask("b", "a");
  expect(listActiveTitles(core)).toEqual(["evening", "morning"]);
});

test.each([
  ["day", { dueAt: "2027-01-08T00:00" }, { dueAt: "2027-01-09T00:00" }],
  ["person", { delegateId: "ada" }, { delegateId: "ben" }],
  ["section", {}, { dueAt: "2027-01-09T00:00" }],
])("a drag to another %s is refused", async (_name, first, second) => {
  const core = await openTestCore([
    { id: "a", ...first },
    { id: "b", ...second },
  ]);
  expect(core.taskActions.reorderTask("a", "b")).toBe(false);
});

test("any sequence of drags among tied tasks gives the dragged order", async () => {
  const moves = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 60, size: "max" });
  await fc.assert(
    fc.asyncProperty(moves, async (indexPairs) => {
      const ids = ["a", "b", "c", "d", "e"];
      const core = await openTestCore(ids.map((id) => ({ id, title: id, sortIndex: -1 })));
      for (const [fromIndex, toIndex] of indexPairs) {
        core.taskActions.reorderTask(ids[fromIndex]!, ids[toIndex]!);
        ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
      }
      expect(listActiveTitles(core)).toEqual(ids);
    }),
  );
});

test("a long serial run keeps its typed order above older tasks", async () => {
  const core = await openTestCore([{ title: "older" }]);
  const titles = Array.from({ length: 120 }, (_, index) => `Task ${index}`);
  let afterTaskId: string | undefined;
  for (const title of titles) [afterTaskId] = core.taskActions.addTasks([title], { afterTaskId });
  expect(listActiveTitles(core)).toEqual([...titles, "older"]);
});
