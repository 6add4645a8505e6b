// SEAM(sync)
export function SyncSettingRow(): null {
  return null;
}
