import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "./database";

/** Loads a small state object and saves it whole after every `setState`. */
export async function openPersistedStore<State extends object>(
  database: Database,
  name: string,
  schema: z.ZodType<State>,
  defaultState: State,
): Promise<StoreApi<State>> {
  const partition = `state/${name}`;
  const [record] = await database.readRecords(partition, z.object({ state: schema }));
  const store = createStore<State>(() => record?.state ?? defaultState);
  store.subscribe((state) => database.putRecord(partition, { id: name, state }));
  return store;
}
