import type { AnchoredPattern } from "@/lib/tasks/recurrence";

export { buildPerson, buildTask, type TaskSeed } from "../dev/scenarios/scenario";

/** By default, every week from Tuesday 2027-01-12. */
export function buildRule(fields: Partial<AnchoredPattern>): AnchoredPattern {
  return {
    freq: "weekly",
    interval: 1,
    weekdays: null,
    endsAt: null,
    anchorAt: "2027-01-12T00:00",
    ...fields,
  };
}
