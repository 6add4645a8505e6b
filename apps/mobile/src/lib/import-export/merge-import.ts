import type { AppCore } from "../core";
import { DEFAULT_SETTINGS, type Settings } from "../settings/settings";
import { indexById } from "../tasks/commit";
import type { Task, Tombstone } from "../tasks/model";
import { sortSubtasks } from "../tasks/subtasks";
import type { TaskStore } from "../tasks/task-store";
import { getNextTimestamp, selectLaterVersion, type VersionedRecord } from "../tasks/versioning";
import type { ImportContents } from "./import-contents";

const TASKS_PER_COMMIT = 10_000;

export type ImportCounts = { addedCount: number; updatedCount: number; unchangedCount: number };

type Tombstones = ReadonlyMap<string, Tombstone>;

/** Counts what `applyImport` would do. */
export async function previewImport(
  core: AppCore,
  contents: ImportContents,
): Promise<ImportCounts> {
  await core.tasks.loadArchive();
  const { tasks } = contents;
  const savedTasks = listTasksToSave(core.tasks, tasks, contents.isBackup);
  const updatedCount = savedTasks.filter((task) => core.tasks.getTask(task.id)).length;
  return {
    addedCount: savedTasks.length - updatedCount,
    updatedCount,
    unchangedCount: tasks.length - savedTasks.length,
  };
}

/** Merges by id and deletes nothing, so an interrupted import can simply be run again. */
export async function applyImport(
  core: AppCore,
  contents: ImportContents,
  reportProgress?: (fraction: number) => void,
): Promise<void> {
  await core.tasks.loadArchive();
  const localPeople = core.tasks.store.getState().people;
  const people = contents.people.map((person) =>
    selectLaterVersion(localPeople.get(person.id), person),
  );
  core.tasks.commitRecords({ people }, "import");
  core.settings.setState((settings) => mergeSettings(settings, contents.settings));

  const { tasks } = contents;
  for (let start = 0; start < tasks.length; start += TASKS_PER_COMMIT) {
    const batch = tasks.slice(start, start + TASKS_PER_COMMIT);
    const savedTasks = listTasksToSave(core.tasks, batch, contents.isBackup);
    core.tasks.commitRecords({ tasks: savedTasks }, "import");
    await core.database.flushWrites();
    reportProgress?.((start + batch.length) / tasks.length);
  }
}

function listTasksToSave(store: TaskStore, importedTasks: Task[], isBackup: boolean): Task[] {
  const { tombstones } = store.store.getState();
  const now = new Date();
  return importedTasks.flatMap((imported) => {
    const local = store.getTask(imported.id);
    if (!local) return supersedeTombstones(imported, tombstones, now);
    return (isBackup ? mergeTask(local, imported, tombstones) : null) ?? [];
  });
}

/** Stamps the records of a deleted task later than their tombstones, so that sync keeps them. */
function supersedeTombstones(task: Task, tombstones: Tombstones, now: Date): Task {
  if (tombstones.size === 0) return task;
  function stampIfDeleted<Value extends VersionedRecord>(record: Value): Value {
    const deletedAt = tombstones.get(record.id)?.deletedAt;
    return deletedAt ? { ...record, updatedAt: getNextTimestamp(deletedAt, now) } : record;
  }
  return {
    ...stampIfDeleted(task),
    subtasks: task.subtasks.map(stampIfDeleted),
    repeatRule: task.repeatRule && stampIfDeleted(task.repeatRule),
  };
}

/** Takes the records that were edited later than their local version; `null` if there is none. */
function mergeTask(local: Task, imported: Task, tombstones: Tombstones): Task | null {
  function isLater(record: VersionedRecord, localRecord?: VersionedRecord | null): boolean {
    return (
      record.updatedAt > (localRecord?.updatedAt ?? tombstones.get(record.id)?.deletedAt ?? "")
    );
  }

  const localSubtasks = indexById(local.subtasks);
  const laterSubtasks = imported.subtasks.filter((subtask) =>
    isLater(subtask, localSubtasks.get(subtask.id)),
  );
  const hasLaterFields = isLater(imported, local);
  const hasLaterRule = imported.repeatRule && isLater(imported.repeatRule, local.repeatRule);
  if (!hasLaterFields && !hasLaterRule && laterSubtasks.length === 0) return null;
  return {
    ...(hasLaterFields ? imported : local),
    subtasks: sortSubtasks(indexById([...local.subtasks, ...laterSubtasks]).values()),
    repeatRule: hasLaterRule ? imported.repeatRule : local.repeatRule,
  };
}

/** An imported setting applies only where the user has not changed the default. */
function mergeSettings(local: Settings, imported: Partial<Settings>): Settings {
  const changedEntries = Object.entries(local).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  return { ...local, ...imported, ...Object.fromEntries(changedEntries) };
}
