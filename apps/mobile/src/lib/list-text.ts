export const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;
// A bullet, a number or a check box, as notes apps and Markdown write them.
const LIST_MARKER_PATTERN = /^(?:(?:[-*+•◦▪☐]|\d{1,3}[.)]|\[ ?\])(?:\s+|$))+/;

/** Returns the non-blank lines of `text`, without their list markers. */
export function splitListItems(text: string): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ""))
    .filter(Boolean);
}
