import { randomUUID } from "expo-crypto";
import { v5 as createNameBasedUuid } from "uuid";

// Part of the stored format: every device must derive the same ids.
const ID_NAMESPACE = "6f1d3c0e-8a52-4b7d-9c41-2e7a5d90b3f6";

export function createId(): string {
  return randomUUID();
}

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
