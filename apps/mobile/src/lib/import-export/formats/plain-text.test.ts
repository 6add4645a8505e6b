import { readTestFile } from "../../../../test/import-files";

test("each non-blank line becomes a collected task", async () => {
  const { tasks } = await readTestFile("list.txt", "Buy milk, eggs\n\n  Call May tomorrow \n");
  expect(tasks).toMatchObject([
    { title: "Buy milk, eggs", state: "collected" },
    { title: "Call May tomorrow", state: "collected" },
  ]);
});

test.each(["- Tea", "+ Tea", "• Tea", "☐ Tea", "12. Tea", "- [ ] Tea"])(
  "the marker of %j is dropped",
  async (line) => {
    expect((await readTestFile("list.md", line)).tasks).toMatchObject([{ title: "Tea" }]);
  },
);

test("a checked line goes to History", async () => {
  const { tasks } = await readTestFile("list.md", "- [x] Tea");
  expect(tasks).toMatchObject([{ title: "Tea", state: "archived" }]);
});

test("the same line in another list is a new task", async () => {
  const first = await readTestFile("list.txt", "Buy milk\nBuy tea");
  const second = await readTestFile("list.txt", "Buy milk\nBuy jam");
  expect(second.tasks[0]!.id).not.toBe(first.tasks[0]!.id);
});
