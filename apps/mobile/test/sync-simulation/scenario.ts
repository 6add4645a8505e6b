import fc from "fast-check";

import { HOUR_MS, MINUTE_MS } from "@/lib/dates/local-date";

import { EDIT_NAMES, type SimulatedEdit } from "./edits";

export type DeviceIndex = 0 | 1 | 2;

const INTERRUPTIONS = [
  "lose-request",
  "lose-response",
  "reject-records",
  "crash",
  "edit",
  "sync-other-device",
  "replace-zone",
] as const;

export type InterruptedSync = {
  type: "interrupted-sync";
  deviceIndex: DeviceIndex;
  interruption: (typeof INTERRUPTIONS)[number];
  /** The request of the cycle at which `interruption` happens. */
  requestIndex: number;
  edit: SimulatedEdit;
};

export type Step =
  | { type: "edit"; deviceIndex: DeviceIndex; edit: SimulatedEdit; delayMs: number }
  | { type: "sync" | "relaunch"; deviceIndex: DeviceIndex }
  | InterruptedSync
  | { type: "wait-35-days" | "expire-tokens" | "delete-zone" };

export type Scenario = {
  clockSkewsMs: [number, number, number];
  pageSize: number;
  maxBatchSize: number;
  steps: Step[];
};

const deviceIndex = fc.constantFrom(0, 1, 2);
const edit = fc.record({
  // Deletions cause the hardest conflicts, so they are listed twice.
  name: fc.constantFrom(...EDIT_NAMES, "delete"),
  choice: fc.nat(99),
});
// A delay of 0 gives equal timestamps on two devices.
const delayMs = fc.constantFrom(0, 1, MINUTE_MS, HOUR_MS);
const clockSkewMs = fc.constantFrom(0, 1, -MINUTE_MS, HOUR_MS, -20 * HOUR_MS);

const interruptedSync = fc.record({
  type: fc.constant("interrupted-sync"),
  deviceIndex,
  interruption: fc.constantFrom(...INTERRUPTIONS),
  requestIndex: fc.nat(12),
  edit,
});

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 90, arbitrary: fc.record({ type: fc.constant("edit"), deviceIndex, edit, delayMs }) },
  { weight: 60, arbitrary: fc.record({ type: fc.constant("sync"), deviceIndex }) },
  { weight: 30, arbitrary: interruptedSync },
  { weight: 8, arbitrary: fc.record({ type: fc.constant("relaunch"), deviceIndex }) },
  { weight: 7, arbitrary: fc.constant({ type: "wait-35-days" }) },
  { weight: 4, arbitrary: fc.constant({ type: "expire-tokens" }) },
  { weight: 1, arbitrary: fc.constant({ type: "delete-zone" }) },
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  clockSkewsMs: fc.tuple(clockSkewMs, clockSkewMs, clockSkewMs),
  pageSize: fc.constantFrom(200, 5, 1),
  maxBatchSize: fc.constantFrom(400, 4),
  steps: fc.array(step, { maxLength: 120, size: "max" }),
});
