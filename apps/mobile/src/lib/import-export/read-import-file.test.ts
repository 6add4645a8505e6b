import { Buffer } from "node:buffer";

import { readTestFile } from "../../../test/import-files";
import { readImportFile } from "./read-import-file";

const CLEAN_CSV = 'TYPE,CONTENT,DESCRIPTION,DATE\ntask,Café,"One\nTwo",2027-03-05\ntask,Tea,,\n';

test.each([
  ["a byte-order mark", `\uFEFF${CLEAN_CSV}`],
  ["CRLF line ends", CLEAN_CSV.replaceAll("\n", "\r\n")],
  ["semicolons", CLEAN_CSV.replaceAll(",", ";")],
  ["tabs", CLEAN_CSV.replaceAll(",", "\t")],
  ["a lower-case header", CLEAN_CSV.replace(/.*/, (header) => header.toLowerCase())],
  ["empty rows", CLEAN_CSV.replaceAll("task,", "\n,,,\ntask,")],
  ["a title above the header", `My tasks, January\n\n${CLEAN_CSV}`],
])("a CSV file with %s reads like the clean file", async (_name, text) => {
  expect(await readTestFile("tasks.csv", text)).toEqual(await readTestFile("tasks.csv", CLEAN_CSV));
});

test.each([
  ["empty.txt", " \n", "This file is empty."],
  ["cut.json", '{"format":"offhand-backup","version":1,"tas', "damaged or incomplete"],
  ["other.json", '{"todos":[]}', "isn’t an Offhand backup"],
  ["newer.json", '{"format":"offhand-backup","version":2}', "A newer version of Offhand"],
  ["prices.csv", "item,price\ntea,2", "doesn’t have the columns"],
  ["quote.csv", 'TYPE,CONTENT\ntask,"Tea', "row 2 has an unmatched quotation mark"],
  ["extra.csv", "TYPE,CONTENT\ntask,Tea, milk", "row 2 has more cells than the header"],
  ["header.csv", "TYPE,CONTENT\n", "There are no tasks in this file."],
  ["cut.ics", "BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Tea", "iCalendar file is damaged"],
  ["page.html", "<p>Tea</p>", "can’t import .html files"],
  ["latin1.txt", Buffer.from("Café au lait", "latin1"), "isn’t UTF-8 text"],
  ["utf16.txt", Buffer.from("Tea", "utf16le"), "isn’t UTF-8 text"],
  ["long.txt", "a\n".repeat(100_001), "more than 100,000 entries"],
])("%s is refused with its cause", async (name, content, expectedMessage) => {
  await expect(readTestFile(name, content)).rejects.toThrow(expectedMessage);
});

test("an oversized file is refused without being read", async () => {
  const file = { name: "tasks.csv", sizeBytes: 21 * 1024 * 1024, readBytes: jest.fn() };
  await expect(readImportFile(file, new Date())).rejects.toThrow("larger than 20 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("identical entries in one file are separate tasks", async () => {
  const { tasks } = await readTestFile("list.txt", "Tea\nTea");
  expect(new Set(tasks.map((task) => task.id)).size).toBe(2);
});

test("an over-long title is shortened and kept whole in the note", async () => {
  const { tasks } = await readTestFile("list.txt", "a".repeat(201));
  expect(tasks).toMatchObject([{ title: `${"a".repeat(199)}…`, note: "a".repeat(201) }]);
});

test("a task with an over-long note is skipped with the limit", async () => {
  const text = `TYPE,CONTENT,DESCRIPTION\ntask,Tea,${"a".repeat(10_001)}`;
  expect((await readTestFile("tasks.csv", text)).skippedItems).toEqual([
    { label: "Tea", reason: "A note can have up to 10,000 characters." },
  ]);
});
