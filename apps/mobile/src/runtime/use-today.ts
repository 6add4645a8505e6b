import { useStore } from "zustand";

import type { LocalDate } from "@/lib/dates/local-date";

import { useRuntime } from "./runtime-context";

/** Re-renders at midnight, and on foreground if the date has changed. */
export function useToday(): LocalDate {
  return useStore(useRuntime().clock, (state) => state.today);
}
