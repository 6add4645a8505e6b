import { deriveId } from "../../ids";
import { splitListItems } from "../../list-text";
import type { ImportedItem } from "../imported-item";
import { assertItemCount } from "../limits";

const CHECKED_BOX_PATTERN = /^\[x\]\s+/i;

/** Reads one task a line. */
export function parsePlainText(text: string): ImportedItem[] {
  const lines = splitListItems(text);
  assertItemCount(lines.length);

  // The whole list is the identity: "Buy milk" in next week's list is a new task.
  const identity = deriveId(lines.join("\n"));
  return lines.map((line) => ({
    identity,
    title: line.replace(CHECKED_BOX_PATTERN, ""),
    isCompleted: CHECKED_BOX_PATTERN.test(line),
    notes: [],
    children: [],
  }));
}
