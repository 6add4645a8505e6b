import type { DocumentStore } from "./document-store";

const OVERLAY_SEPARATOR = "/overlay-";

export type StoredRecord = { id: string };

export type PartitionChanges = {
  /** Whether `records` apply to an empty partition instead of the stored one. */
  isCleared: boolean;
  /** Maps a record id to the record's new value, or to `null` for a deletion. */
  records: Map<string, StoredRecord | null>;
};

type ChangesByPartition = ReadonlyMap<string, PartitionChanges>;

/** A record, or the id of a record to delete from the layers below. */
type LayerEntry = StoredRecord | string;

/**
 * Stores each partition as a stack of JSON arrays, normally only one. A write merges its changes
 * with the layers that it can read. If it meets one that it cannot, it leaves that layer untouched
 * and saves the result above it, as an overlay. A write must not overlap another call.
 */
export type PartitionStore = {
  listPartitions(): string[];
  /** Returns the records with `changes` applied. Rejects if any layer is unreadable. */
  readPartitions(partitions: string[], changes: ChangesByPartition): Promise<StoredRecord[]>;
  writeChanges(changes: ChangesByPartition): Promise<void>;
};

export function createPartitionStore(documents: DocumentStore): PartitionStore {
  /** Lists the names of the partition's layers, lowest first. */
  function listLayers(partition: string): string[] {
    const names: string[] = [];
    while (documents.hasDocument(getLayerName(partition, names.length))) {
      names.push(getLayerName(partition, names.length));
    }
    return names;
  }

  function listRetainedLayers(partition: string, changes: PartitionChanges | undefined): string[] {
    return changes?.isCleared ? [] : listLayers(partition);
  }

  const readPartitions: PartitionStore["readPartitions"] = async (partitions, changes) => {
    const texts = await documents.readDocuments(
      partitions.flatMap((partition) => listRetainedLayers(partition, changes.get(partition))),
    );
    return partitions.flatMap((partition) => {
      const unsavedChanges = changes.get(partition);
      const layers = listRetainedLayers(partition, unsavedChanges).map((name) =>
        parseLayer(texts.get(name)),
      );
      return [...layers, toLayer(unsavedChanges)].reduce(mergeLayers).filter(isRecordEntry);
    });
  };

  /** Returns the texts that save `changes`, by document name; `null` deletes a merged layer. */
  async function prepareWrite(
    partition: string,
    changes: PartitionChanges,
  ): Promise<Map<string, string | null>> {
    let entries = toLayer(changes);
    const names = listRetainedLayers(partition, changes);
    let layerIndex = names.length;
    for (const name of names.reverse()) {
      try {
        const storedTexts = await documents.readDocuments([name]);
        entries = mergeLayers(parseLayer(storedTexts.get(name)), entries);
        layerIndex -= 1;
      } catch {
        // This layer is unreadable, so `entries` become the overlay above it.
        break;
      }
    }

    // The lowest layer has no record below it to delete.
    if (layerIndex === 0) entries = entries.filter(isRecordEntry);
    const texts = new Map<string, string | null>();
    for (const name of listLayers(partition).slice(layerIndex)) texts.set(name, null);
    if (entries.length > 0) texts.set(getLayerName(partition, layerIndex), JSON.stringify(entries));
    return texts;
  }

  return {
    listPartitions: () => documents.listNames().filter((name) => !name.includes(OVERLAY_SEPARATOR)),
    readPartitions,
    async writeChanges(changes) {
      const writes = await Promise.all(
        [...changes].map(([partition, partitionChanges]) =>
          prepareWrite(partition, partitionChanges),
        ),
      );
      await documents.writeDocuments(new Map(writes.flatMap((texts) => [...texts])));
    },
  };
}

export function isRecordEntry<Value>(entry: Value | string): entry is Value {
  return typeof entry !== "string";
}

function getLayerName(partition: string, layerIndex: number): string {
  return layerIndex === 0 ? partition : `${partition}${OVERLAY_SEPARATOR}${layerIndex}`;
}

function parseLayer(text: string | undefined): LayerEntry[] {
  const entries: unknown = JSON.parse(text ?? "");
  if (!Array.isArray(entries)) throw new Error("A layer's text is not a JSON array.");
  return entries;
}

function toLayer(changes: PartitionChanges | undefined): LayerEntry[] {
  return Array.from(changes?.records ?? [], ([id, record]) => record ?? id);
}

function mergeLayers(lower: LayerEntry[], upper: LayerEntry[]): LayerEntry[] {
  if (upper.length === 0) return lower;
  const replacedIds = new Set(upper.map(getEntryId));
  return lower.filter((entry) => !replacedIds.has(getEntryId(entry))).concat(upper);
}

function getEntryId(entry: LayerEntry): string {
  return isRecordEntry(entry) ? entry.id : entry;
}
