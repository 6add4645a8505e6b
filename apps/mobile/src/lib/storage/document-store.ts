import type { KeyValueStorage } from "./key-value-storage";
import {
  EMPTY_MANIFEST,
  getChunkKey,
  KEY_PREFIX,
  listChunkKeys,
  MANIFEST_KEY,
  readManifest,
  writeManifest,
} from "./manifest";

// At most 1.2 MB of UTF-8. Android cannot read back a value of 2 MB.
const MAX_CHUNK_LENGTH = 400_000;

/**
 * Named texts of any size with all-or-nothing writes. A write stores its texts under new keys and
 * then replaces the manifest that points to them, so an interruption leaves the previous state
 * whole. A write must not overlap another call.
 */
export type DocumentStore = {
  listNames(): string[];
  hasDocument(name: string): boolean;
  /** Returns the texts by name. Each document must exist. */
  readDocuments(names: string[]): Promise<Map<string, string>>;
  /** Replaces each named document; `null` deletes it. */
  writeDocuments(texts: Map<string, string | null>): Promise<void>;
};

export async function openDocumentStore(storage: KeyValueStorage): Promise<DocumentStore> {
  const storedManifest = await readManifest(storage);
  if (!storedManifest && (await listStoredKeys()).length > 0) {
    throw new Error(`Key ${MANIFEST_KEY} has no value, but storage is not empty.`);
  }

  let manifest = storedManifest ?? EMPTY_MANIFEST;
  let generation = manifest.generation;
  // A crash before this launch, or a failed write, can leave chunks that no manifest refers to.
  let mayHaveOrphanedKeys = true;

  async function listStoredKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  function listNames(): string[] {
    return Object.keys(manifest.documents);
  }

  function listKeys(names: string[]): string[] {
    return names.flatMap((name) => listChunkKeys(manifest, name));
  }

  async function readDocuments(names: string[]): Promise<Map<string, string>> {
    const keys = listKeys(names);
    const chunks = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    const missingKey = keys.find((key) => !chunks.get(key));
    if (missingKey) throw new Error(`Key ${missingKey} is in the manifest but has no value.`);

    return new Map(
      names.map((name) => {
        const texts = listChunkKeys(manifest, name).map((key) => chunks.get(key));
        return [name, texts.join("")];
      }),
    );
  }

  async function writeDocuments(texts: Map<string, string | null>): Promise<void> {
    // With a manifest saved first, chunks without one always mean a failed read.
    if (manifest === EMPTY_MANIFEST) await writeManifest(storage, manifest);

    // A failed attempt also uses up its generation, because it may have reached the disk.
    generation += 1;
    const documents = { ...manifest.documents };
    const entries: [string, string][] = [];
    for (const [name, text] of texts) {
      if (text === null) {
        delete documents[name];
        continue;
      }
      const chunks = splitIntoChunks(text);
      documents[name] = [generation, chunks.length];
      chunks.forEach((chunk, index) => entries.push([getChunkKey(name, generation, index), chunk]));
    }

    const nextManifest = { ...manifest, generation, documents };
    const replacedKeys = listKeys([...texts.keys()]);
    try {
      if (entries.length > 0) await storage.multiSet(entries);
      await writeManifest(storage, nextManifest);
    } catch (error) {
      mayHaveOrphanedKeys = true;
      throw error;
    }
    manifest = nextManifest;
    await removeUnreferencedKeys(replacedKeys);
  }

  async function listUnreferencedKeys(): Promise<string[]> {
    const referencedKeys = new Set([MANIFEST_KEY, ...listKeys(listNames())]);
    return (await listStoredKeys()).filter((key) => !referencedKeys.has(key));
  }

  async function removeUnreferencedKeys(replacedKeys: string[]): Promise<void> {
    try {
      const keys = mayHaveOrphanedKeys ? await listUnreferencedKeys() : replacedKeys;
      if (keys.length > 0) await storage.multiRemove(keys);
      mayHaveOrphanedKeys = false;
    } catch {
      // The write itself is complete, and the next one removes these keys.
      mayHaveOrphanedKeys = true;
    }
  }

  return {
    listNames,
    hasDocument: (name) => name in manifest.documents,
    readDocuments,
    writeDocuments,
  };
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
