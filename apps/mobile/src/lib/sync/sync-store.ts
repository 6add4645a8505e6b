// SEAM(sync)
export type SyncStore = object;
