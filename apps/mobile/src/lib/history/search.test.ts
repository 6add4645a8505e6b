import { buildTask, type TaskSeed } from "../../../test/factories";
import { parseSearchTerms } from "../search-text";
import { createEntries } from "./entries";
import { getNoteExcerpt, searchEntries } from "./search";

function searchTitles(seeds: TaskSeed[], query: string) {
  const entries = createEntries(seeds.map(buildTask));
  return searchEntries(entries, parseSearchTerms(query)).map((entry) => entry.task.title);
}

test.each([
  ["CAFE", "Book the café"],
  ["café", "Book the cafe"],
  ["zoë", "Call Zoe\u0308"],
  ["strasse", "Hauptstraße 5"],
  ["lodz", "Train to Łódź"],
  ["istanbul", "İstanbul visa"],
  ["οδος", "ΟΔΌΣΤΡΩΜΑ"],
  ["mum's", "Mum’s birthday"],
  ["牛乳", "牛乳を買う"],
  ["(c++", "Read (C++) notes"],
  ["🎂", "Order 🎂"],
])("the query %s finds %s", (query, title) => {
  expect(searchTitles([{ title }, { title: "Other" }], query)).toEqual([title]);
});

test("every word must match, in the title or the note and in any order", () => {
  const seeds = [{ title: "Call the bank", note: "About the mortgage" }, { title: "Call Maya" }];
  expect(searchTitles(seeds, "mortgage call")).toEqual(["Call the bank"]);
});

test("a blank query matches every task", () => {
  expect(searchTitles([{ title: "A" }, { title: "B" }], "  ")).toHaveLength(2);
});

test("a search with a minimum count stops at the end of that day", () => {
  const entries = createEntries(
    ["2027-01-08T15:00:00.000Z", "2027-01-08T14:00:00.000Z", "2027-01-07T15:00:00.000Z"].map(
      (completedAt) => buildTask({ title: "Run", completedAt }),
    ),
  );
  expect(searchEntries(entries, ["run"], 1)).toEqual(entries.slice(0, 2));
});

test("a match in the note gives an excerpt that starts one word before it", () => {
  const task = buildTask({ title: "Call", note: "First line\nAsk about the Café lease" });
  expect(getNoteExcerpt(task, ["call", "cafe"])).toBe("…the Café lease");
});

test("a match in the title gives no excerpt", () => {
  expect(getNoteExcerpt(buildTask({ title: "Call", note: "Call early" }), ["call"])).toBeNull();
});
