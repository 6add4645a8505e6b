import { createEntries } from "@/lib/history/entries";

import { buildTask } from "../../../test/factories";
import { createSearchState } from "./search-state";

const entries = createEntries([buildTask(), buildTask(), buildTask()]);

test("a row keeps its key when the row above it is deleted", () => {
  const { getRowKey } = createSearchState("");
  const keys = entries.map(getRowKey);
  expect(entries.slice(1).map(getRowKey)).toEqual(keys.slice(1));
});

test("the results of a new query reuse the keys of the first rows", () => {
  const keys = entries.map(createSearchState("").getRowKey);
  expect(entries.slice(1).map(createSearchState("a").getRowKey)).toEqual(keys.slice(0, 2));
});
