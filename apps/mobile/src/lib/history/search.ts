import { normalizeSearchText } from "../search-text";
import type { Task } from "../tasks/model";
import type { HistoryEntry } from "./entries";

const EXCERPT_WORD_COUNT = 12;

/**
 * Keeps the entries whose title or note contains each of `terms`, in any order. After `minCount`
 * matches it stops at the end of that day, so that the day's count is still complete.
 */
export function searchEntries(
  entries: readonly HistoryEntry[],
  terms: readonly string[],
  minCount = Infinity,
): readonly HistoryEntry[] {
  if (terms.length === 0) return entries;
  const matches: HistoryEntry[] = [];
  for (const entry of entries) {
    if (matches.length >= minCount && entry.date !== matches.at(-1)?.date) break;
    if (includesAllTerms(entry.searchText, terms)) matches.push(entry);
  }
  return matches;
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

function includesAllTerms(searchText: string, terms: readonly string[]): boolean {
  for (const term of terms) if (!searchText.includes(term)) return false;
  return true;
}
