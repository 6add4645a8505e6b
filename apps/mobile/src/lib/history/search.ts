import { normalizeSearchText } from "../search-text";
import type { Task } from "../tasks/model";
import type { HistoryEntry } from "./entries";

const EXCERPT_WORD_COUNT = 12;

/** Keeps the entries whose title or note contains each of `terms`, in any order. */
export function searchEntries(
  entries: readonly HistoryEntry[],
  terms: readonly string[],
): readonly HistoryEntry[] {
  let matches = entries;
  for (const term of terms) matches = matches.filter((entry) => entry.searchText.includes(term));
  return matches;
}

/**
 * Returns `searchEntries` for `entries`, with the results of the query's prefixes cached. A typed
 * character then scans only the previous matches for the last term, and a deleted one scans nothing.
 */
export function createIncrementalSearch(
  entries: readonly HistoryEntry[],
): (terms: readonly string[]) => readonly HistoryEntry[] {
  let prefixResults: { query: string; matches: readonly HistoryEntry[] }[] = [];
  return (terms) => {
    const query = terms.join(" ");
    prefixResults = prefixResults.filter((result) => query.startsWith(result.query));
    const closestResult = prefixResults.at(-1);
    if (closestResult?.query === query) return closestResult.matches;
    const matchedTerms = closestResult?.query.split(" ") ?? [];
    const newTerms = terms.filter((term) => !matchedTerms.includes(term));
    const matches = searchEntries(closestResult?.matches ?? entries, newTerms);
    prefixResults.push({ query, matches });
    return matches;
  };
}

/** Returns the part of the note that explains a match, or `null` if the title explains it. */
export function getNoteExcerpt({ title, note }: Task, terms: readonly string[]): string | null {
  if (!note) return null;
  const noteTerm = terms.find((term) => !normalizeSearchText(title).includes(term));
  if (!noteTerm) return null;

  const words = note.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(noteTerm));
  const startIndex = Math.max(0, matchIndex - 1);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const prefix = startIndex > 0 ? "…" : "";
  const suffix = endIndex < words.length ? "…" : "";
  return prefix + words.slice(startIndex, endIndex).join(" ") + suffix;
}
