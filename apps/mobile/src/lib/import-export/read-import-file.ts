import { parseBackup } from "./backup";
import { convertItems } from "./convert-items";
import type { PickedFile } from "./file-adapter";
import { readCsvRows } from "./formats/csv-table";
import { parseICalendar } from "./formats/icalendar";
import { offhandCsv } from "./formats/offhand-csv";
import { parsePlainText } from "./formats/plain-text";
import { tickTickCsv } from "./formats/ticktick-csv";
import { todoistCsv } from "./formats/todoist-csv";
import type { ImportContents } from "./import-contents";
import { ImportError } from "./import-error";
import { assertFileSize } from "./limits";

const CSV_FORMATS = [offhandCsv, tickTickCsv, todoistCsv];
const PLAIN_TEXT_EXTENSIONS = ["", "txt", "text", "md", "markdown"];

/** Reads `file` without changing anything. Rejects with `ImportError` if it cannot be imported. */
export async function readImportFile(file: PickedFile, now: Date): Promise<ImportContents> {
  const extension = /\.(\w+)$/.exec(file.name)?.[1]?.toLowerCase() ?? "";
  assertFileSize(file.sizeBytes, extension === "json");

  const contents = parseContents(decodeText(await file.readBytes()), extension, now);
  if (contents.tasks.length + contents.skippedItems.length === 0) {
    throw new ImportError("There are no tasks in this file.");
  }
  return contents;
}

function decodeText(bytes: Uint8Array): string {
  const message = "This file isn’t UTF-8 text. Save it as UTF-8 text or “CSV UTF-8” and retry.";
  // NUL is valid UTF-8, but only binary and UTF-16 files contain it.
  if (bytes.includes(0)) throw new ImportError(message);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(message);
  }
}

function parseContents(text: string, extension: string, now: Date): ImportContents {
  if (!text.trim()) throw new ImportError("This file is empty.");
  if (extension === "json" || /^\s*\{\s*"/.test(text)) return parseBackup(text);
  return parseTaskList(text.replace(/\r+\n?/g, "\n"), extension, now);
}

function parseTaskList(text: string, extension: string, now: Date): ImportContents {
  if (extension === "ics" || /^\s*BEGIN:VCALENDAR/i.test(text)) {
    return convertItems("iCalendar", parseICalendar(text), now);
  }
  for (const format of CSV_FORMATS) {
    const rows = readCsvRows(text, format.requiredColumns);
    if (rows) return convertItems(format.name, format.parseRows(rows, now), now);
  }
  if (PLAIN_TEXT_EXTENSIONS.includes(extension)) {
    return convertItems("Plain text", parsePlainText(text), now);
  }
  throw new ImportError(
    extension === "csv"
      ? "This CSV file doesn’t have the columns of an Offhand, Todoist or TickTick export."
      : `Offhand can’t import .${extension} files.`,
  );
}
