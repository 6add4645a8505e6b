import type { HistoryEntry } from "@/lib/history/entries";
import { sizes } from "@/theme";

const DAY_HEADING_HEIGHT_PT = 40;

/** Returns the leading entries that fill `heightPt` when each row and heading has its least height. */
export function sliceFirstScreen(
  entries: readonly HistoryEntry[],
  heightPt: number,
): HistoryEntry[] {
  let rowCount = 0;
  for (let offset = 0; offset < heightPt; rowCount += 1) {
    const startsDay = entries[rowCount]?.date !== entries[rowCount - 1]?.date;
    offset += sizes.listRowHeight + (startsDay ? DAY_HEADING_HEIGHT_PT : 0);
  }
  return entries.slice(0, rowCount);
}
