import fc from "fast-check";

import { listViolations } from "../../../test/sync-simulation/edit-log";
import { listLoadedTasks } from "../../../test/sync-simulation/edits";
import { scenarioArbitrary, type Scenario } from "../../../test/sync-simulation/scenario";
import { simulateScenario } from "../../../test/sync-simulation/simulate";

const RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 60);
const TIMEOUT_PER_RUN_MS = 2000;

// Ids decide upload order and ties, so a seed reproduces a run only with sequential ids.
let mockIdCount = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `id-${(mockIdCount += 1)}` }));

async function assertConvergence(scenario: Scenario) {
  mockIdCount = 0;
  const { devices, newDevice, editLog } = await simulateScenario(scenario);

  const expectedTasks = listLoadedTasks(newDevice);
  for (const device of devices) {
    await device.tasks.loadArchive();
    expect(listLoadedTasks(device)).toEqual(expectedTasks);
    expect(device.tasks.store.getState().people).toEqual(newDevice.tasks.store.getState().people);
  }
  expect(listViolations(editLog, expectedTasks)).toEqual([]);
}

test(
  `three devices converge without a lost or resurrected record in ${RUN_COUNT} random scenarios`,
  async () => {
    jest.useFakeTimers();
    await fc.assert(fc.asyncProperty(scenarioArbitrary, assertConvergence), { numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
