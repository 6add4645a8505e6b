// SEAM(design)
export type DateTimePickerAdapter = object;
