// SEAM(tabs)
export function DailyTipCard(): null {
  return null;
}
