// SEAM(sharing)
export function InboxSection(): null {
  return null;
}
