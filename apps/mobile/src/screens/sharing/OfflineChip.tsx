// SEAM(sharing)
export function OfflineChip(): null {
  return null;
}
