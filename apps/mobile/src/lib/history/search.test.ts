import fc from "fast-check";

import { buildTask, type TaskSeed } from "../../../test/factories";
import { parseSearchTerms } from "../search-text";
import { createEntries } from "./entries";
import { createIncrementalSearch, getNoteExcerpt, searchEntries } from "./search";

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

test("for any sequence of queries, an incremental search equals a full search", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("a", "b", " "), maxLength: 4 });
  const textsArbitrary = fc.array(textArbitrary, { minLength: 10 });
  fc.assert(
    fc.property(textsArbitrary, textsArbitrary, (titles, queries) => {
      const entries = createEntries(titles.map((title) => buildTask({ title })));
      const searchIncrementally = createIncrementalSearch(entries);
      for (const terms of queries.map(parseSearchTerms)) {
        expect(searchIncrementally(terms)).toEqual(searchEntries(entries, terms));
      }
    }),
  );
});

test("a match in the note gives an excerpt that starts one word before it", () => {
  const task = buildTask({ title: "Call", note: "First line\nAsk about the Café lease" });
  expect(getNoteExcerpt(task, ["call", "cafe"])).toBe("…the Café lease");
});

test("a match in the title gives no excerpt", () => {
  expect(getNoteExcerpt(buildTask({ title: "Call", note: "Call early" }), ["call"])).toBeNull();
});
