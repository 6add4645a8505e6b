import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { localDateSchema, localTimeSchema } from "../dates/schemas";
import type { Database } from "../storage/database";
import { openPersistedStore } from "../storage/persisted-store";

export const NAG_MINUTES_OPTIONS = [0, 5, 15, 60] as const;

export const settingsSchema = z.object({
  soundId: z.string(),
  nagMinutes: z.literal(NAG_MINUTES_OPTIONS),
  defaultReminderTime: localTimeSchema,
  iCloudOn: z.boolean(),
  lastTipShownOn: localDateSchema.nullable(),
  collapsedSections: z.array(z.string()),
  hasSeenSwipeHint: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  soundId: "chime",
  nagMinutes: 15,
  defaultReminderTime: "09:00",
  iCloudOn: true,
  lastTipShownOn: null,
  collapsedSections: [],
  hasSeenSwipeHint: false,
};

export function openSettings(database: Database): Promise<SettingsStore> {
  return openPersistedStore(database, "settings", settingsSchema, DEFAULT_SETTINGS);
}
