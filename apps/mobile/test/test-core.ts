import { openCore, type AppCore } from "@/lib/core";
import type { TasksState } from "@/lib/tasks/commit";
import type { Task } from "@/lib/tasks/model";

import { buildTask, type TaskSeed } from "./factories";
import { createFakeStorage, type FakeStorage } from "./fake-storage";

export type TestCore = AppCore & { storage: FakeStorage };

/** Opens the stores without any feature or timer. */
export async function openTestCore(
  seeds: TaskSeed[] = [],
  storage: FakeStorage = createFakeStorage(),
): Promise<TestCore> {
  const core = await openCore(storage);
  seedTasks(core, seeds);
  return { ...core, storage };
}

export async function relaunchTestCore(core: TestCore): Promise<TestCore> {
  await core.database.flushWrites();
  return openTestCore([], createFakeStorage(core.storage.values));
}

export function seedTasks(core: AppCore, seeds: TaskSeed[]): Task[] {
  const tasks = seeds.map(buildTask);
  core.tasks.commitRecords({ tasks }, "import");
  return tasks;
}

export function listActiveTitles(core: AppCore): string[] {
  return core.tasks.store.getState().orderedTasks.map((task) => task.title);
}

export async function readAllRecords(core: AppCore): Promise<TasksState> {
  await core.tasks.loadArchive();
  return core.tasks.store.getState();
}

/** Reads the task as the next launch would, without waiting for pending writes. */
export async function readSavedTask(storage: FakeStorage, id: string): Promise<Task | undefined> {
  const core = await openCore(createFakeStorage(storage.values));
  return core.tasks.getTask(id);
}
