import { createEntries } from "@/lib/history/entries";

import { buildTask } from "../../../test/factories";
import { sliceFirstScreen } from "./first-screen";

function createEntriesOn(days: number[]) {
  return createEntries(days.map((day) => buildTask({ completedAt: `2027-01-0${day}T15:00:00Z` })));
}

test("a partly visible row is part of the first screen", () => {
  expect(sliceFirstScreen(createEntriesOn([1, 1, 1, 1]), 160)).toHaveLength(3);
});

test("each day heading leaves less height for rows", () => {
  expect(sliceFirstScreen(createEntriesOn([1, 2, 3, 4]), 160)).toHaveLength(2);
});
