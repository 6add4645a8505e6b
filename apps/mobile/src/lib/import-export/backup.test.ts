import fc from "fast-check";

import { buildPerson, buildTask } from "../../../test/factories";
import { readTestFile } from "../../../test/import-files";
import { applyRandomAction, randomActions } from "../../../test/random-actions";
import {
  listActiveTitles,
  openTestCore,
  readAllRecords,
  relaunchTestCore,
} from "../../../test/test-core";
import type { AppCore } from "../core";
import { serializeBackup } from "./backup";
import { createExportFile } from "./export-data";
import { applyImport, previewImport } from "./merge-import";

async function exportAndRead(core: AppCore) {
  const { name, text } = await createExportFile(core, "backup");
  return readTestFile(name, text);
}

test("importing an export into an empty app reproduces every record", async () => {
  await fc.assert(
    fc.asyncProperty(randomActions, async (actions) => {
      const source = await openTestCore([{ delegateId: "ada" }]);
      source.tasks.commitEdit({ people: [buildPerson({ id: "ada", displayName: "Ada" })] });
      actions.forEach((action) => applyRandomAction(source, action));
      source.taskActions.addTasks(["Last"]);

      const target = await openTestCore();
      await applyImport(target, await exportAndRead(await relaunchTestCore(source)));

      const expected = { ...(await readAllRecords(source)), tombstones: new Map() };
      expect(await readAllRecords(await relaunchTestCore(target))).toEqual(expected);
    }),
  );
});

test("a second import of the same file adds nothing", async () => {
  const contents = await exportAndRead(await openTestCore([{}, { state: "archived" }]));
  const target = await openTestCore();
  await applyImport(target, contents);
  expect(await previewImport(await relaunchTestCore(target), contents)).toEqual({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
});

test("an import keeps the tasks that are not in the file", async () => {
  const target = await openTestCore([{ title: "Local", sortIndex: -1 }]);
  await applyImport(target, await exportAndRead(await openTestCore([{ title: "Imported" }])));
  expect(listActiveTitles(target)).toEqual(["Local", "Imported"]);
});

test("an import keeps an edit made after the backup", async () => {
  const core = await openTestCore([{ id: "a", title: "Old" }]);
  const contents = await exportAndRead(core);
  core.taskActions.renameTask("a", "New");
  await applyImport(core, contents);
  expect(listActiveTitles(core)).toEqual(["New"]);
});

test("a later title from the file and a local subtask are both kept", async () => {
  const source = await openTestCore([{ id: "a", title: "Old" }]);
  const target = await relaunchTestCore(source);
  source.taskActions.renameTask("a", "New");
  target.taskActions.addSubtask("a", "Local step");
  await applyImport(target, await exportAndRead(source));
  expect(target.tasks.getTask("a")).toMatchObject({
    title: "New",
    subtasks: [{ title: "Local step" }],
  });
});

test("a task deleted since the backup returns, stamped later than its tombstone", async () => {
  const core = await openTestCore([{ id: "a" }]);
  const contents = await exportAndRead(core);
  core.taskActions.deleteTask("a");
  const { deletedAt } = core.tasks.store.getState().tombstones.get("a")!;
  await applyImport(core, contents);
  expect(Date.parse(core.tasks.getTask("a")!.updatedAt)).toBeGreaterThan(Date.parse(deletedAt));
});

test("an import sets only the settings that still have their default", async () => {
  const source = await openTestCore([{}]);
  source.settings.setState({ nagMinutes: 5, defaultReminderTime: "07:00" });
  const target = await openTestCore();
  target.settings.setState({ nagMinutes: 60 });
  await applyImport(target, await exportAndRead(source));
  expect(target.settings.getState()).toMatchObject({
    nagMinutes: 60,
    defaultReminderTime: "07:00",
  });
});

test("a damaged task is skipped by name and the rest is read", async () => {
  const tasks = [
    buildTask({ title: "Good" }),
    buildTask({ title: "Bad", dueAt: "2027-02-31T00:00" }),
  ];
  const text = serializeBackup({ tasks, people: [], settings: {} }, new Date());
  expect(await readTestFile("backup.json", text)).toMatchObject({
    tasks: [{ title: "Good" }],
    skippedItems: [{ label: "Bad", reason: "Its entry is damaged." }],
  });
});

test("of two versions of a task in one file, the later one is imported", async () => {
  const tasks = [
    buildTask({ id: "a", title: "Later", updatedAt: "2027-01-02T00:00:00.000Z" }),
    buildTask({ id: "a", title: "Earlier", updatedAt: "2027-01-01T00:00:00.000Z" }),
  ];
  const text = serializeBackup({ tasks, people: [], settings: {} }, new Date());
  const core = await openTestCore();
  await applyImport(core, await readTestFile("recovery.json", text));
  expect(listActiveTitles(core)).toEqual(["Later"]);
});

test("of two versions of a person in one file, the later one is imported", async () => {
  const people = [
    buildPerson({ id: "ada", displayName: "Later", updatedAt: "2027-01-02T00:00:00.000Z" }),
    buildPerson({ id: "ada", displayName: "Earlier", updatedAt: "2027-01-01T00:00:00.000Z" }),
  ];
  const text = serializeBackup({ tasks: [buildTask({})], people, settings: {} }, new Date());
  const core = await openTestCore();
  await applyImport(core, await readTestFile("recovery.json", text));
  expect(core.tasks.store.getState().people.get("ada")?.displayName).toBe("Later");
});
