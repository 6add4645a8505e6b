import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppCore, Feature } from "../core";
import { subscribeToTimeZone } from "../dates/time-zone-key";
import type { Commit } from "../tasks/commit";
import { createEntries, updateEntries, type HistoryEntry } from "./entries";

export type HistoryState = {
  status: "loading" | "failed" | "loaded";
  /** Every archived task, newest first. Empty until `status` is `loaded`. */
  entries: readonly HistoryEntry[];
};

/** A searchable index of the archive. Starting it loads the archive, so launch does not start it. */
export type History = Feature & {
  store: StoreApi<HistoryState>;
  /** Reports a failure through `status`; calling it again retries. */
  loadEntries(): Promise<void>;
};

export function createHistory({ tasks, clock }: AppCore): History {
  const store = createStore<HistoryState>(() => ({ status: "loading", entries: [] }));

  async function loadEntries(): Promise<void> {
    store.setState({ status: "loading", entries: [] });
    try {
      await tasks.loadArchive();
    } catch {
      store.setState({ status: "failed" });
      return;
    }
    const entries = createEntries(tasks.store.getState().archivedTasks.values());
    store.setState({ status: "loaded", entries });
  }

  function indexCommit({ changes }: Commit): void {
    const { status, entries } = store.getState();
    if (status === "loaded") store.setState({ entries: updateEntries(entries, changes) });
  }

  function start(): () => void {
    const stopFunctions = [
      tasks.subscribeToCommits(indexCommit),
      subscribeToTimeZone(clock, loadEntries),
    ];
    void loadEntries();
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store, loadEntries, start };
}
