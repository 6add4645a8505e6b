import { readTestFile } from "../../../../test/import-files";

async function readRows(...rows: string[]) {
  const { tasks } = await readTestFile(
    "project.csv",
    ["TYPE,CONTENT,DESCRIPTION,INDENT,DATE", ...rows].join("\n"),
  );
  return tasks;
}

test("a note row joins the description of the task above", async () => {
  expect(await readRows("task,Mow,Front lawn,1,", "note,Fuel first,,,")).toMatchObject([
    { note: "Front lawn\n\nFuel first" },
  ]);
});

test("section and meta rows are not tasks", async () => {
  expect(
    await readRows("meta,view_style=board,,,", "section,Garden,,,", "task,Mow,,1,"),
  ).toHaveLength(1);
});

test("every deeper indent becomes a subtask", async () => {
  expect(await readRows("task,Mow,,1,", "task,Fuel,,2,", "task,Find can,,3,")).toMatchObject([
    { subtasks: [{ title: "Fuel" }, { title: "Find can" }] },
  ]);
});

test("a subtask's description and date go into the task's note", async () => {
  const [task] = await readRows("task,Mow,,1,", "task,Fuel,Unleaded,2,2027-03-05");
  expect(task?.note).toBe("Fuel: Unleaded\nDue: 2027-03-05");
});

test.each([
  ["2027-03-05", { dueAt: "2027-03-05T00:00", hasTime: false }],
  ["5 Mar 2027 14:30", { dueAt: "2027-03-05T14:30", hasTime: true, reminderOn: true }],
  ["every monday", { dueAt: "2027-01-11T00:00", repeatRule: { freq: "weekly", weekdays: [1] } }],
  ["every tue, thu at 9am", { dueAt: "2027-01-12T09:00", repeatRule: { weekdays: [2, 4] } }],
  ["every other week", { repeatRule: { freq: "weekly", interval: 2 } }],
  ["every 3 months", { repeatRule: { freq: "monthly", interval: 3 } }],
  ["every workday", { repeatRule: { weekdays: [1, 2, 3, 4, 5] } }],
  ["daily", { dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } }],
])("the date %j is understood", async (dateText, expected) => {
  expect(await readRows(`task,Mow,,1,"${dateText}"`)).toMatchObject([expected]);
});

test.each(["when it is dry", "every 3rd friday", "01/02/2027", "Fri,1/2/2027"])(
  "the date %j goes into the note",
  async (dateText) => {
    expect(await readRows(`task,Mow,,1,"${dateText}"`)).toMatchObject([
      { state: "collected", note: `Date: ${dateText}` },
    ]);
  },
);

test.each([
  ["subtasks", "task,Book a room,,2,", "task,Send the agenda,,2,"],
  ["notes", "note,In Berlin,,,", "note,In Paris,,,"],
])(
  "the same title with other %s in another project is a new task",
  async (_name, row, otherRow) => {
    const [task] = await readRows("task,Kickoff,,1,", row);
    const [otherTask] = await readRows("task,Kickoff,,1,", otherRow);
    expect(otherTask?.id).not.toBe(task?.id);
  },
);
