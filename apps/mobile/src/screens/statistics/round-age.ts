import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/dates/local-date";

type RoundedAge = { value: number; unit: "minute" | "hour" | "day" };

const MAX_FRACTIONAL_DAY_COUNT = 10;

/** Expresses `ageMs` in the largest unit that it fills. */
export function roundAge(ageMs: number): RoundedAge {
  if (ageMs < HOUR_MS) return { value: Math.floor(ageMs / MINUTE_MS), unit: "minute" };
  if (ageMs < DAY_MS) return { value: Math.floor(ageMs / HOUR_MS), unit: "hour" };
  const dayCount = ageMs / DAY_MS;
  const decimalCount = dayCount < MAX_FRACTIONAL_DAY_COUNT ? 1 : 0;
  return { value: Number(dayCount.toFixed(decimalCount)), unit: "day" };
}
