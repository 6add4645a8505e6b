import Papa from "papaparse";

import { readTestFile } from "../../../../test/import-files";

const PREAMBLE = '"Date: 2027-01-08+0000"\n"Status: \n0 Normal\n1 Completed"\n';

async function readRows(...rows: Record<string, string>[]) {
  const data = rows.map((row) => ({
    "List Name": "Home",
    Title: "Mow",
    Content: "",
    Status: "0",
    ...row,
  }));
  const fields = [...new Set(data.flatMap(Object.keys))];
  return (await readTestFile("backup.csv", PREAMBLE + Papa.unparse({ fields, data }))).tasks;
}

test.each([
  ["Europe/Berlin", "2027-03-28T22:00:00+0000"],
  ["Pacific/Kiritimati", "2027-03-28T10:00:00+0000"],
  ["", "2027-03-28T22:00:00+0000"],
  ["", "2027-03-29T07:00:00+0000"],
])("an all-day date in zone %j written as %s is March 29", async (Timezone, dueDate) => {
  expect(await readRows({ Timezone, "Due Date": dueDate, "Is All Day": "true" })).toMatchObject([
    { dueAt: "2027-03-29T00:00", hasTime: false },
  ]);
});

test.each([
  ["false", "2027-01-15T08:00"],
  ["true", "2027-01-15T14:00"],
])("14:00 in Berlin with floating %s is due %s in New York", async (isFloating, dueAt) => {
  const row = {
    Timezone: "Europe/Berlin",
    "Due Date": "2027-01-15T13:00:00+0000",
    "Is Floating": isFloating,
  };
  expect(await readRows(row)).toMatchObject([{ dueAt, hasTime: true }]);
});

test("Monday mornings in Tokyo repeat on Sundays in New York", async () => {
  const row = {
    Timezone: "Asia/Tokyo",
    "Due Date": "2027-02-01T00:00:00+0000",
    Repeat: "FREQ=WEEKLY;BYDAY=MO",
  };
  expect(await readRows(row)).toMatchObject([{ repeatRule: { weekdays: [0] } }]);
});

test.each([
  ["0", { state: "collected", completedAt: null }],
  ["2", { state: "archived", completedAt: "2026-12-01T10:00:00.000Z" }],
])("status %s decides whether a task with a completion time is done", async (Status, expected) => {
  expect(await readRows({ Status, "Completed Time": "2026-12-01T10:00:00+0000" })).toMatchObject([
    expected,
  ]);
});

test("a child row above its parent becomes a subtask", async () => {
  expect(
    await readRows({ Title: "Fuel", taskId: "1", parentId: "2" }, { taskId: "2" }),
  ).toMatchObject([{ title: "Mow", subtasks: [{ title: "Fuel" }] }]);
});

test("rows that are each other's parent both stay tasks", async () => {
  expect(
    await readRows({ taskId: "1", parentId: "2" }, { taskId: "2", parentId: "1" }),
  ).toHaveLength(2);
});

test("checklist lines become subtasks", async () => {
  expect(await readRows({ Content: "Front lawn\n▪Fuel\n▫Rake" })).toMatchObject([
    {
      note: "Front lawn",
      subtasks: [
        { title: "Fuel", done: true },
        { title: "Rake", done: false },
      ],
    },
  ]);
});
