import { deriveId } from "../../ids";
import type { ImportedItem } from "../imported-item";
import { assertItemCount } from "../limits";

// A bullet or a number, then a Markdown check box; both optional.
const LIST_MARKER_PATTERN = /^(?:(?:[-*+•]|\d{1,3}[.)])\s+)?(?:\[([ xX])\]\s+)?/;

/** Reads one task a line. */
export function parsePlainText(text: string): ImportedItem[] {
  const lines = text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  assertItemCount(lines.length);

  // The whole list is the identity: "Buy milk" in next week's list is a new task.
  const identity = deriveId(lines.join("\n"));
  return lines.map((line) => {
    const [marker = "", checkMark] = LIST_MARKER_PATTERN.exec(line) ?? [];
    return {
      identity,
      title: line.slice(marker.length),
      isCompleted: checkMark?.toLowerCase() === "x",
      notes: [],
      children: [],
    };
  });
}
