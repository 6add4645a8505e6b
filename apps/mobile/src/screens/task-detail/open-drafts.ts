const finishFunctions = new Set<() => void>();

/** Returns the function that unregisters `finishDraft`. */
export function registerOpenDraft(finishDraft: () => void): () => void {
  finishFunctions.add(finishDraft);
  return () => finishFunctions.delete(finishDraft);
}

/** Saves the text of every field. On a phone, pressing a button does not blur the focused one. */
export function finishOpenDrafts(): void {
  finishFunctions.forEach((finishDraft) => finishDraft());
}
