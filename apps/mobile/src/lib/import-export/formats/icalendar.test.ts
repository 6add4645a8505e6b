import { readTestFile } from "../../../../test/import-files";

async function readTodos(...todos: string[][]) {
  const components = todos.flatMap((lines) => ["BEGIN:VTODO", ...lines, "END:VTODO"]);
  const text = ["BEGIN:VCALENDAR", ...components, "END:VCALENDAR"].join("\r\n");
  return (await readTestFile("tasks.ics", text)).tasks;
}

test.each([
  ["DUE;VALUE=DATE:20270201", { dueAt: "2027-02-01T00:00", hasTime: false }],
  ["DUE:20270201T140000", { dueAt: "2027-02-01T14:00", hasTime: true }],
  ["DUE:20270201T140000Z", { dueAt: "2027-02-01T09:00", hasTime: true }],
  ["DUE;TZID=America/Chicago:20270201T140000", { dueAt: "2027-02-01T15:00", hasTime: true }],
])("%s is converted for a device in New York", async (dueLine, expected) => {
  expect(await readTodos(["SUMMARY:Mow", dueLine])).toMatchObject([expected]);
});

test("an alarm turns the reminder on without becoming the note", async () => {
  const alarm = ["BEGIN:VALARM", "DESCRIPTION:Alarm", "TRIGGER:PT0S", "END:VALARM"];
  expect(await readTodos(["SUMMARY:Mow", "DUE:20270201T140000", ...alarm])).toMatchObject([
    { reminderOn: true, note: null },
  ]);
});

test.each([
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR", { freq: "weekly", interval: 2, weekdays: [1, 5] }],
  ["FREQ=DAILY;UNTIL=20270301", { freq: "daily", endsAt: "2027-03-01" }],
  ["FREQ=MONTHLY;BYMONTHDAY=1", { freq: "monthly" }],
  ["FREQ=DAILY;COUNT=3", { freq: "daily", endsAt: "2027-02-03" }],
  ["FREQ=MONTHLY;INTERVAL=3;COUNT=1", { endsAt: "2027-02-01" }],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;COUNT=4", { endsAt: "2027-02-19" }],
  ["FREQ=WEEKLY;WKST=SU;BYDAY=SU,MO", { weekdays: [0, 1] }],
])("the rule %s becomes a repeat", async (rule, repeatRule) => {
  expect(
    await readTodos(["SUMMARY:Mow", "DUE;VALUE=DATE:20270201", `RRULE:${rule}`]),
  ).toMatchObject([{ repeatRule }]);
});

test.each([
  "FREQ=MONTHLY;BYDAY=-1FR",
  "FREQ=HOURLY",
  "FREQ=YEARLY;COUNT=999999",
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;WKST=SU",
])("the rule %s goes into the note", async (rule) => {
  expect(
    await readTodos(["SUMMARY:Mow", "DUE;VALUE=DATE:20270201", `RRULE:${rule}`]),
  ).toMatchObject([{ repeatRule: null, note: `Repeat: ${rule}` }]);
});

test.each([
  ["DUE;TZID=Asia/Tokyo:20270201T090000", "BYDAY=MO,FR", [0, 4]],
  ["DUE;TZID=America/Los_Angeles:20270206T220000", "BYDAY=SA", [0]],
  ["DUE:20270201T020000Z", "BYDAY=MO", [0]],
  ["DUE;TZID=Asia/Tokyo:20270201T090000", "INTERVAL=2;BYDAY=MO", [0]],
  ["DUE;TZID=Asia/Tokyo:20270202T090000", "INTERVAL=2;BYDAY=TU,FR", [1, 4]],
])("%s is on another day in New York, so %s becomes %j", async (dueLine, rule, weekdays) => {
  expect(await readTodos(["SUMMARY:Mow", dueLine, `RRULE:FREQ=WEEKLY;${rule}`])).toMatchObject([
    { repeatRule: { weekdays } },
  ]);
});

test("a BYDAY that matches only the converted date is not shifted", async () => {
  expect(
    await readTodos(["SUMMARY:Mow", "DUE:20270202T010000Z", "RRULE:FREQ=WEEKLY;BYDAY=MO"]),
  ).toMatchObject([{ dueAt: "2027-02-01T20:00", repeatRule: { weekdays: [1] } }]);
});

test("a rule that skips weeks goes into the note if its shifted days span two weeks", async () => {
  const rule = "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR";
  expect(
    await readTodos(["SUMMARY:Mow", "DUE;TZID=Asia/Tokyo:20270201T090000", `RRULE:${rule}`]),
  ).toMatchObject([{ repeatRule: null, note: `Repeat: ${rule}` }]);
});

test("a rule with a count but no date to count from goes into the note", async () => {
  expect(await readTodos(["SUMMARY:Mow", "RRULE:FREQ=DAILY;COUNT=3"])).toMatchObject([
    { repeatRule: null, note: "Repeat: FREQ=DAILY;COUNT=3" },
  ]);
});

test("a related task becomes a subtask", async () => {
  expect(await readTodos(["UID:1", "SUMMARY:Mow"], ["SUMMARY:Fuel", "RELATED-TO:1"])).toMatchObject(
    [{ subtasks: [{ title: "Fuel" }] }],
  );
});

test("a completed task goes to History with its completion time", async () => {
  expect(
    await readTodos(["SUMMARY:Mow", "STATUS:COMPLETED", "COMPLETED:20261201T100000Z"]),
  ).toMatchObject([{ state: "archived", completedAt: "2026-12-01T10:00:00.000Z" }]);
});

test("a file with trailing whitespace imports like the clean file", async () => {
  const todo = [
    "BEGIN:VTODO",
    "SUMMARY:Mow",
    "DUE:20270201T140000Z",
    "RRULE:FREQ=DAILY",
    "END:VTODO",
  ];
  const lines = ["BEGIN:VCALENDAR", ...todo, "END:VCALENDAR"];
  const expected = await readTestFile("tasks.ics", lines.join("\r\n"));
  expect(await readTestFile("tasks.ics", lines.join(" \t\r\n"))).toEqual(expected);
});

test("a space before a line fold stays in the text", async () => {
  expect(await readTodos(["SUMMARY:Mow the ", " lawn"])).toMatchObject([{ title: "Mow the lawn" }]);
});
