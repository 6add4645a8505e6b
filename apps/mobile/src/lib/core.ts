import { createClock, type Clock } from "./dates/clock";
import { openSettings, type SettingsStore } from "./settings/settings";
import { openDatabase, type Database } from "./storage/database";
import type { KeyValueStorage } from "./storage/key-value-storage";
import { createTaskActions, type TaskActions } from "./tasks/task-actions";
import { openTaskStore, type TaskStore } from "./tasks/task-store";
import { createUndo, type Undo } from "./tasks/undo";

/** The stores that every feature builds on. */
export type AppCore = {
  database: Database;
  clock: Clock;
  settings: SettingsStore;
  tasks: TaskStore;
  taskActions: TaskActions;
  undo: Undo;
};

/**
 * A part of the app that observes the core. Opening a feature only reads, so a launch that fails
 * on unreadable data has written nothing.
 */
export type Feature = {
  /** Connects observers and timers, and returns the function that stops them. */
  start(): () => void;
};

export async function openCore(storage: KeyValueStorage): Promise<AppCore> {
  const database = await openDatabase(storage);
  const [settings, tasks] = await Promise.all([openSettings(database), openTaskStore(database)]);
  return {
    database,
    clock: createClock(),
    settings,
    tasks,
    taskActions: createTaskActions(tasks),
    undo: createUndo(tasks),
  };
}
