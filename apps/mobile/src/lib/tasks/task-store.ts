import { createStore, type StoreApi } from "zustand/vanilla";

import { cacheSuccess } from "../cache-success";
import type { Database } from "../storage/database";
import { applyCommit, type Commit, type CommitOrigin, type TasksState } from "./commit";
import { taskSchema, type Person, type Task, type TaskChange, type Tombstone } from "./model";
import {
  deleteStaleTask,
  deleteTombstone,
  isTombstoneExpired,
  readArchivedTasks,
  readLaunchState,
  writeCommit,
} from "./persistence";
import {
  createTombstones,
  getNextTimestamp,
  listTaskParts,
  stampRecord,
  stampTask,
  type TimestampSource,
} from "./versioning";

export type Edit = {
  tasks?: readonly Task[];
  deletedTaskIds?: readonly string[];
  people?: readonly Person[];
};

/**
 * The one place where tasks change. To save or delete a task that may have been archived before
 * this launch, await `loadArchive` first.
 */
export type TaskStore = {
  store: StoreApi<TasksState>;
  getTask(id: string): Task | undefined;
  /**
   * Saves an edit: stamps `updatedAt` on each changed record and creates tombstones for removed
   * ones. An edit from a share is stamped `previous + 1 ms`, so it never beats a user's later edit.
   * Throws, and saves nothing, if a task does not match `taskSchema`.
   */
  commitEdit(edit: Edit, origin?: CommitOrigin): TaskChange[];
  /** Saves records with the timestamps and tombstones that they came with. */
  commitRecords(
    records: Edit & { tombstones?: readonly Tombstone[] },
    origin: CommitOrigin,
  ): TaskChange[];
  /** `listener` runs synchronously, so its database changes join the commit's transaction. */
  subscribeToCommits(listener: (commit: Commit) => void): () => void;
  /** Rejects with `StorageReadError`; calling it again retries. */
  loadArchive(): Promise<void>;
  purgeExpiredTombstones(): void;
};

export async function openTaskStore(database: Database): Promise<TaskStore> {
  const launchState = await readLaunchState(database);
  const store = createStore(() => launchState);
  const listeners = new Set<(commit: Commit) => void>();
  const unpublishedCommits: Commit[] = [];

  function getTask(id: string): Task | undefined {
    const { activeTasks, archivedTasks } = store.getState();
    return activeTasks.get(id) ?? archivedTasks.get(id);
  }

  function listChanges({ tasks = [], deletedTaskIds = [] }: Edit): TaskChange[] {
    return [
      ...tasks.map((task) => ({ id: task.id, before: getTask(task.id) ?? null, after: task })),
      ...deletedTaskIds.map((id) => ({ id, before: getTask(id) ?? null, after: null })),
    ].filter((change) => change.before !== change.after);
  }

  const commitEdit: TaskStore["commitEdit"] = (edit, origin = "user") => {
    // One invalid record would make every later launch fail.
    edit.tasks?.forEach((task) => taskSchema.parse(task));
    const state = store.getState();
    const now = new Date();
    const getTimestamp: TimestampSource = (previous) =>
      getNextTimestamp(previous, origin === "share" ? new Date(previous) : now);

    const stampedEdit: Edit = {
      deletedTaskIds: edit.deletedTaskIds,
      tasks: edit.tasks?.map((task) =>
        stampTask(getTask(task.id), task, state.tombstones, getTimestamp),
      ),
      people: edit.people?.map((person) =>
        stampRecord(state.people.get(person.id), person, state.tombstones, getTimestamp),
      ),
    };
    const tombstones = listChanges(stampedEdit).flatMap((change) =>
      createTombstones(change, getTimestamp),
    );
    return commitRecords({ ...stampedEdit, tombstones }, origin);
  };

  const commitRecords: TaskStore["commitRecords"] = (records, origin) => {
    const state = store.getState();
    const changes = listChanges(records);
    const people = records.people?.filter((person) => person !== state.people.get(person.id)) ?? [];
    const tombstones = [...(records.tombstones ?? [])];
    if (changes.length + people.length + tombstones.length === 0) return [];

    const removedTombstoneIds = changes
      .flatMap(({ after }) => (after ? listTaskParts(after).map((part) => part.id) : []))
      .filter((id) => state.tombstones.has(id));
    const commit: Commit = { origin, changes, people, tombstones, removedTombstoneIds };
    writeCommit(database, commit);
    store.setState(applyCommit(state, commit));
    publishCommit(commit);
    return changes;
  };

  // A listener may commit in turn. Queuing that commit lets every listener see the same order.
  function publishCommit(commit: Commit): void {
    unpublishedCommits.push(commit);
    if (unpublishedCommits.length > 1) return;
    try {
      for (const nextCommit of unpublishedCommits) {
        for (const listener of listeners) listener(nextCommit);
      }
    } finally {
      unpublishedCommits.length = 0;
    }
  }

  const loadArchive = cacheSuccess(async () => {
    const storedTasks = await readArchivedTasks(database);
    const state = store.getState();
    const archivedTasks = new Map(state.archivedTasks);
    for (const storedTask of storedTasks) {
      // Whatever changed in memory before the archive was read is newer than the stored task.
      const currentTask = state.activeTasks.get(storedTask.id) ?? archivedTasks.get(storedTask.id);
      if (currentTask || state.tombstones.has(storedTask.id)) {
        deleteStaleTask(database, storedTask, currentTask);
      } else {
        archivedTasks.set(storedTask.id, storedTask);
      }
    }
    store.setState({ archivedTasks, isArchiveLoaded: true });
  });

  function purgeExpiredTombstones(): void {
    const now = new Date();
    const tombstones = new Map(store.getState().tombstones);
    for (const tombstone of tombstones.values()) {
      if (!isTombstoneExpired(tombstone, now)) continue;
      tombstones.delete(tombstone.id);
      deleteTombstone(database, tombstone.id);
    }
    store.setState({ tombstones });
  }

  return {
    store,
    getTask,
    commitEdit,
    commitRecords,
    loadArchive,
    purgeExpiredTombstones,
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
