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

const deviceIndexArbitrary = fc.constantFrom(0, 1, 2);
const clockSkewArbitrary = fc.constantFrom(0, 1, -MINUTE_MS, HOUR_MS, -20 * HOUR_MS);
const editArbitrary = fc.record({
  // Deletions cause the hardest conflicts, so they are listed twice.
  name: fc.constantFrom(...EDIT_NAMES, "delete"),
  choice: fc.nat(99),
});

const editStepArbitrary = fc.record({
  type: fc.constant("edit"),
  deviceIndex: deviceIndexArbitrary,
  edit: editArbitrary,
  // A delay of 0 gives equal timestamps on two devices.
  delayMs: fc.constantFrom(0, 1, MINUTE_MS, HOUR_MS),
});

const interruptedSyncArbitrary = fc.record({
  type: fc.constant("interrupted-sync"),
  deviceIndex: deviceIndexArbitrary,
  interruption: fc.constantFrom(...INTERRUPTIONS),
  requestIndex: fc.nat(12),
  edit: editArbitrary,
});

function createDeviceStepArbitrary(type: "sync" | "relaunch"): fc.Arbitrary<Step> {
  return fc.record({ type: fc.constant(type), deviceIndex: deviceIndexArbitrary });
}

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 90, arbitrary: editStepArbitrary },
  { weight: 60, arbitrary: createDeviceStepArbitrary("sync") },
  { weight: 30, arbitrary: interruptedSyncArbitrary },
  { weight: 8, arbitrary: createDeviceStepArbitrary("relaunch") },
  { weight: 7, arbitrary: fc.constant({ type: "wait-35-days" }) },
  { weight: 4, arbitrary: fc.constant({ type: "expire-tokens" }) },
  { weight: 1, arbitrary: fc.constant({ type: "delete-zone" }) },
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
  pageSize: fc.constantFrom(200, 5, 1),
  maxBatchSize: fc.constantFrom(400, 4),
  steps: fc.array(stepArbitrary, { maxLength: 120, size: "max" }),
});
