import { Buffer } from "node:buffer";

import { exportRawStorage } from "@/lib/import-export/export-raw-storage";
import type { OutgoingFile } from "@/lib/import-export/file-adapter";
import type { ImportContents } from "@/lib/import-export/import-contents";
import { readImportFile } from "@/lib/import-export/read-import-file";
import type { KeyValueStorage } from "@/lib/storage/key-value-storage";

/** Reads `content` as a file picked on Friday, 2027-01-08. */
export function readTestFile(name: string, content: string | Uint8Array): Promise<ImportContents> {
  const bytes = Uint8Array.from(Buffer.from(content));
  const file = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  return readImportFile(file, new Date("2027-01-08T15:00:00Z"));
}

export async function exportRecoveryFile(storage: KeyValueStorage): Promise<OutgoingFile> {
  const shareFile = jest.fn();
  await exportRawStorage({ storage, files: { shareFile, pickFile: jest.fn() } });
  return shareFile.mock.calls[0][0];
}
