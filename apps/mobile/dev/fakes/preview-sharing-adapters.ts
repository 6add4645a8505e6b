// SEAM(sharing)
import type { SharingAdapters } from "@/lib/sharing/sharing-adapters";

export function createPreviewSharingAdapters(): SharingAdapters {
  return {};
}
