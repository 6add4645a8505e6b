import type { HistoryEntry } from "@/lib/history/entries";
import { parseSearchTerms } from "@/lib/search-text";

type SearchState = {
  query: string;
  terms: string[];
  /**
   * Numbers the tasks in the order in which they first render. Each query counts from 0, so its
   * results update the mounted rows, which is several times faster than mounting new ones. Unlike
   * an index, the number stays with its task when a row above it is deleted.
   */
  getRowKey(entry: HistoryEntry): string;
};

export function createSearchState(query: string): SearchState {
  const rowNumbers = new Map<string, number>();
  return {
    query,
    terms: parseSearchTerms(query),
    getRowKey({ task }) {
      if (!rowNumbers.has(task.id)) rowNumbers.set(task.id, rowNumbers.size);
      return String(rowNumbers.get(task.id));
    },
  };
}
