import { Buffer } from "node:buffer";

import type { ImportContents } from "@/lib/import-export/import-contents";
import { readImportFile } from "@/lib/import-export/read-import-file";

/** Reads `content` as a file picked on Friday, 2027-01-08. */
export function readTestFile(name: string, content: string | Uint8Array): Promise<ImportContents> {
  const bytes = Uint8Array.from(Buffer.from(content));
  const file = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  return readImportFile(file, new Date("2027-01-08T15:00:00Z"));
}
