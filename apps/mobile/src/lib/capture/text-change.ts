const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;
// A bullet, a number or a check box, as notes apps and Markdown write them.
const LIST_MARKER_PATTERN = /^(?:(?:[-*+•◦▪☐]|\d{1,3}[.)]|\[ ?\])(?:\s+|$))+/;

export type TextChange = { kind: "edit" } | { kind: "return" } | { kind: "paste"; lines: string[] };

/** Classifies the change of a title field's value from `previousText` to `text`. */
export function classifyTextChange(previousText: string, text: string): TextChange {
  if (!LINE_BREAK_PATTERN.test(text)) return { kind: "edit" };
  // Some keyboards insert a line break for Return instead of sending a submit event.
  if (text.replace(LINE_BREAK_PATTERN, "") === previousText) return { kind: "return" };
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ""))
    .filter(Boolean);
  return { kind: "paste", lines };
}
