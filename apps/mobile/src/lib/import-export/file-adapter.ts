export type OutgoingFile = { name: string; mimeType: string; text: string };

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};

export type FileAdapter = {
  /** Offers `file` in the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};
