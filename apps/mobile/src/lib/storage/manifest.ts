import { z } from "zod";

import type { KeyValueStorage } from "./key-value-storage";
import { StorageReadError } from "./storage-read-error";

const STORAGE_FORMAT_VERSION = 1;
export const KEY_PREFIX = "offhand:";
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const CHUNK_KEY_PATTERN = new RegExp(`^${KEY_PREFIX}(.+)@(\\d+)\\.(\\d+)$`);

// iOS keeps a longer value in a file of its own and replaces that file atomically. A value that
// shrinks below this length loses its file before the new value is saved.
const MIN_MANIFEST_LENGTH = 1025;

const versionSchema = z.object({ version: z.int() });

// Compiled, because launch parses an entry for every archive partition.
const manifestSchema = z.compile(
  z.object({
    version: z.literal(STORAGE_FORMAT_VERSION),
    generation: z.int(),
    /** Maps a document's name to the generation that wrote it and its number of chunks. */
    documents: z.record(z.string(), z.tuple([z.int(), z.int().positive()])),
  }),
);

export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  version: STORAGE_FORMAT_VERSION,
  generation: 0,
  documents: {},
};

export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const [entry] = await storage.multiGet([MANIFEST_KEY]);
  const text = entry?.[1] ?? null;
  if (text === null) return null;

  const value: unknown = JSON.parse(text);
  const { version } = versionSchema.parse(value);
  if (version > STORAGE_FORMAT_VERSION) {
    throw new StorageReadError(
      "newer-format",
      `Storage format version ${version} is newer than version ${STORAGE_FORMAT_VERSION}.`,
    );
  }
  return manifestSchema.parse(value);
}

export function writeManifest(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  return storage.multiSet([[MANIFEST_KEY, JSON.stringify(manifest).padEnd(MIN_MANIFEST_LENGTH)]]);
}

export function getChunkKey(name: string, generation: number, chunkIndex: number): string {
  return `${KEY_PREFIX}${name}@${generation}.${chunkIndex}`;
}

export function parseChunkKey(
  key: string,
): { name: string; generation: number; chunkIndex: number } | null {
  const [, name, generation, chunkIndex] = CHUNK_KEY_PATTERN.exec(key) ?? [];
  return name ? { name, generation: Number(generation), chunkIndex: Number(chunkIndex) } : null;
}

/** Lists the keys that hold document `name`, in order; none if the document does not exist. */
export function listChunkKeys(manifest: Manifest, name: string): string[] {
  const [generation, chunkCount] = manifest.documents[name] ?? [0, 0];
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(name, generation, index));
}
