import type { AppCore } from "@/lib/core";

import { createDemoScenario } from "./demo";
import { createLargeScenario } from "./large";
import { buildPerson, buildTask, type Scenario } from "./scenario";

declare global {
  /** Set by an end-to-end test before the page loads. */
  var offhandSeed: Scenario | undefined;
}

/** Saves the scenario that the page's query parameters or a test asked for, if any. */
export async function seedScenario(core: AppCore, parameters: URLSearchParams): Promise<void> {
  const scenario = selectScenario(parameters);
  if (!scenario) return;
  await core.tasks.loadArchive();
  core.tasks.commitRecords(
    { tasks: scenario.tasks.map(buildTask), people: scenario.people?.map(buildPerson) },
    "import",
  );
  await core.database.flushWrites();
}

function selectScenario(parameters: URLSearchParams): Scenario | undefined {
  switch (parameters.get("scenario")) {
    case "demo":
      return createDemoScenario(new Date());
    case "large":
      return createLargeScenario(
        new Date(),
        Number(parameters.get("active") ?? 10_000),
        Number(parameters.get("archived") ?? 0),
      );
    default:
      return globalThis.offhandSeed;
  }
}
