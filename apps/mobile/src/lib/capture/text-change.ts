import { LINE_BREAK_PATTERN, splitListItems } from "../list-text";

export type TextChange = { kind: "edit" } | { kind: "return" } | { kind: "paste"; lines: string[] };

/** Classifies the change of a title field's value from `previousText` to `text`. */
export function classifyTextChange(previousText: string, text: string): TextChange {
  if (!LINE_BREAK_PATTERN.test(text)) return { kind: "edit" };
  // Some keyboards insert a line break for Return instead of sending a submit event.
  if (text.replace(LINE_BREAK_PATTERN, "") === previousText) return { kind: "return" };
  return { kind: "paste", lines: splitListItems(text) };
}
