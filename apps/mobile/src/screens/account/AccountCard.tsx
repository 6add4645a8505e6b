// SEAM(sharing)
export function AccountCard(): null {
  return null;
}
