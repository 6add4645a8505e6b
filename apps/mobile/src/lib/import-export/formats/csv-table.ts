import Papa from "papaparse";

import { ImportError } from "../import-error";
import type { ImportedItem } from "../imported-item";
import { assertItemCount } from "../limits";

const DELIMITERS = [",", ";", "\t"];
const MAX_ROWS_ABOVE_HEADER = 20;

export type CsvRow = {
  /** Returns the trimmed cell under `column`, or "" if the file has no such column. */
  getCell(column: string): string;
  /** Parses a non-empty cell. Throws `ImportError`, citing `example`, if `parse` gives `null`. */
  parseCell<Value>(
    column: string,
    parse: (text: string) => Value | null,
    example: string,
  ): Value | undefined;
};

export type CsvFormat = {
  name: string;
  requiredColumns: string[];
  parseRows(rows: CsvRow[], now: Date): ImportedItem[];
};

type Header = { delimiter: string; rowIndex: number; columns: string[] };

/** Returns the non-empty rows below the header with `requiredColumns`, or `null` without one. */
export function readCsvRows(text: string, requiredColumns: string[]): CsvRow[] | null {
  const header = findHeader(text, requiredColumns);
  if (!header) return null;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new ImportError(
      `This file is damaged: row ${rowNumber} has an unmatched quotation mark.`,
    );
  }
  const filledRowIndexes = data.flatMap((cells, index) =>
    index > header.rowIndex && cells.some((cell) => cell.trim()) ? index : [],
  );
  assertItemCount(filledRowIndexes.length);
  return filledRowIndexes.map((index) => createRow(header.columns, data[index] ?? [], index + 1));
}

// Papa Parse guesses the delimiter from the first rows, which a title above the header defeats.
function findHeader(text: string, requiredColumns: string[]): Header | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER + 1 });
    for (const [rowIndex, cells] of data.entries()) {
      const columns = cells.map(normalizeColumn);
      if (requiredColumns.every((column) => columns.includes(normalizeColumn(column)))) {
        return { delimiter, rowIndex, columns };
      }
    }
  }
  return null;
}

function createRow(columns: string[], cells: string[], rowNumber: number): CsvRow {
  if (cells.slice(columns.length).some((cell) => cell.trim())) {
    throw new ImportError(`This file is damaged: row ${rowNumber} has more cells than the header.`);
  }

  function getCell(column: string): string {
    return cells[columns.indexOf(normalizeColumn(column))]?.trim() ?? "";
  }

  return {
    getCell,
    parseCell(column, parse, example) {
      const text = getCell(column);
      const value = text ? parse(text) : undefined;
      if (value !== null) return value;
      throw new ImportError(
        `Row ${rowNumber} has “${text.slice(0, 40)}” under ${column}. Write it like “${example}”.`,
      );
    },
  };
}

function normalizeColumn(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, "");
}
