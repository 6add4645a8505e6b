/**
 * Assigns `id` to one of `partitionCount` partitions under `path`. The hash and each
 * collection's `partitionCount` are part of the stored format.
 */
export function getHashPartition(path: string, id: string, partitionCount: number): string {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return `${path}/${hash % partitionCount}`;
}
