// SEAM(sharing)
import type { SharingAdapters } from "@/lib/sharing/sharing-adapters";

export function createSharingAdapters(): SharingAdapters {
  return {};
}
