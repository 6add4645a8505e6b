import { ImportError } from "./import-error";

const MAX_FILE_SIZE_MB = 20;
// As much as the app can store on Android.
const MAX_BACKUP_SIZE_MB = 256;
const BYTES_PER_MB = 1024 * 1024;
const MAX_ITEM_COUNT = 100_000;

export function assertFileSize(sizeBytes: number, isBackup: boolean): void {
  const maxSizeMb = isBackup ? MAX_BACKUP_SIZE_MB : MAX_FILE_SIZE_MB;
  if (sizeBytes <= maxSizeMb * BYTES_PER_MB) return;
  throw new ImportError(`This file is larger than ${maxSizeMb} MB, the most Offhand can import.`);
}

export function assertItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new ImportError(
    `This file has more than ${MAX_ITEM_COUNT.toLocaleString("en")} entries. Split it and import each part.`,
  );
}
