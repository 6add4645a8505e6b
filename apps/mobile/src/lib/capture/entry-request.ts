import { createStore } from "zustand/vanilla";

export type EntryRequest = { title: string };

/** Holds a request from a link or a quick action until the List is on screen to take it. */
export const entryRequestStore = createStore<{ request: EntryRequest | null }>(() => ({
  request: null,
}));

/** Asks the List to open its entry field with `title`. Nothing is saved until the user confirms. */
export function requestEntry(title = ""): void {
  entryRequestStore.setState({ request: { title } });
}
