// SEAM(sharing)
/** API address, secure storage, contacts, text share sheet. */
export type SharingAdapters = object;
