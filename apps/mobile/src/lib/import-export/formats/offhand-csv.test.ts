import Papa from "papaparse";

import { buildTask } from "../../../../test/factories";
import { readTestFile } from "../../../../test/import-files";
import { serializeCsv } from "./offhand-csv";

function getTitleCell(title: string) {
  return Papa.parse<string[]>(serializeCsv([buildTask({ title })], new Map())).data[1]?.[0];
}

test("a title with quotes and a comma stays one cell", () => {
  expect(getTitleCell('Buy "A", B')).toBe('Buy "A", B');
});

test.each(["=1+1", "+1", "-1", "@home"])("the title %s is marked as text", (title) => {
  expect(getTitleCell(title)).toBe(`'${title}`);
});

test.each(["=1+1", "'=1+1", "'quoted'"])("the title %s imports unchanged", async (title) => {
  const { tasks } = await readTestFile(
    "tasks.csv",
    serializeCsv([buildTask({ title })], new Map()),
  );
  expect(tasks[0]?.title).toBe(title);
});

test("an exported task imports with its id, schedule and subtasks", async () => {
  const seed = {
    id: "a95657cd-538f-4e1e-b654-500e84d20032",
    note: "One\nTwo",
    dueAt: "2027-01-11T09:30",
    hasTime: true,
    reminderOn: true,
    repeatRule: { freq: "weekly" as const, interval: 2, weekdays: [1, 3], endsAt: "2027-06-01" },
    subtasks: [
      { title: "First", done: true },
      { title: "Second", done: false },
    ],
  };
  const { tasks } = await readTestFile("tasks.csv", serializeCsv([buildTask(seed)], new Map()));
  expect(tasks).toMatchObject([seed]);
});

test("the same row number under Id in two files gives two tasks", async () => {
  const header = "Title,Status,Due date,Due time,Id";
  const first = await readTestFile("home.csv", `${header}\nTea,,,,1`);
  const second = await readTestFile("work.csv", `${header}\nReport,,,,1`);
  expect(second.tasks[0]!.id).not.toBe(first.tasks[0]!.id);
});

test("a row without an Id does not take the id of an exported row", async () => {
  const header = "Title,Status,Due date,Due time,Id";
  const { id } = (await readTestFile("home.csv", `${header}\nTea,,,,`)).tasks[0]!;
  const { tasks } = await readTestFile("export.csv", `${header}\nTea,,,,\nTea,done,,,${id}`);
  expect(tasks.filter((task) => task.id === id)).toMatchObject([{ state: "archived" }]);
});

test("a time without a date goes into the note", async () => {
  const { tasks } = await readTestFile("tasks.csv", "Title,Status,Due date,Due time\nTea,,,16:00");
  expect(tasks).toMatchObject([{ dueAt: null, note: "Due time: 16:00" }]);
});

test("a date that a spreadsheet made ambiguous is refused with its row", async () => {
  await expect(
    readTestFile("tasks.csv", "Title,Status,Due date,Due time\nTea,scheduled,1/2/2027,"),
  ).rejects.toThrow("Row 2 has “1/2/2027” under Due date. Write it like “2027-03-05”.");
});

test.each(["3/15/2027,2:30 PM", "15/03/2027,14:30:00", "15.03.2027,14:30"])(
  "the spreadsheet cells %s are understood",
  async (cells) => {
    const { tasks } = await readTestFile(
      "tasks.csv",
      `Title,Status,Due date,Due time\nTea,scheduled,${cells}`,
    );
    expect(tasks[0]?.dueAt).toBe("2027-03-15T14:30");
  },
);
