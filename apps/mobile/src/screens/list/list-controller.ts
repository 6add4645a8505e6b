import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppCore } from "@/lib/core";
import { createId } from "@/lib/ids";
import type { Task } from "@/lib/tasks/model";

import { setSectionCollapsed } from "./collapsed-sections";
import type { Entry, EntryMode } from "./list-items";

export type ListState = {
  entry: Entry | null;
  editedTaskId: string | null;
  /** The task whose detail a tablet shows beside the list. */
  selectedTaskId: string | null;
  draggedTaskId: string | null;
  /** Compared by identity, so any change to the task ends the hint. */
  swipeHintTask: Task | null;
};

/** The List's transient state. Rows subscribe to their own part, so a change re-renders only them. */
export type ListController = {
  store: StoreApi<ListState>;
  /** Opens the entry field, or changes the mode of the one that is open. */
  openEntry(mode: EntryMode, initialTitle?: string): void;
  /** Adds one collected task for each title, at the index of `entry`. Throws `LimitError`. */
  addTasks(entry: Entry, titles: readonly string[]): void;
  closeEntry(entryId: string): void;
  startEditing(taskId: string): void;
  stopEditing(taskId: string): void;
  /** Closes the entry field or the title editor. Each saves its draft as it unmounts. */
  closeFields(): void;
  hasOpenField(): boolean;
  selectTask(taskId: string | null): void;
  setDraggedTask(taskId: string | null): void;
  dismissSwipeHint(): void;
};

export function createListController({ settings, tasks, taskActions }: AppCore): ListController {
  const store = createStore<ListState>(() => ({
    entry: null,
    editedTaskId: null,
    selectedTaskId: null,
    draggedTaskId: null,
    swipeHintTask: null,
  }));

  function showSwipeHint(): void {
    const [firstTask] = tasks.store.getState().orderedTasks;
    if (!firstTask) return;
    settings.setState({ hasSeenSwipeHint: true });
    store.setState({ swipeHintTask: firstTask });
  }

  function closeFields(): void {
    if (store.getState().entry?.isFirstUse) showSwipeHint();
    store.setState({ entry: null, editedTaskId: null });
  }

  return {
    store,
    closeFields,
    selectTask: (selectedTaskId) => store.setState({ selectedTaskId }),
    setDraggedTask: (draggedTaskId) => store.setState({ draggedTaskId }),
    dismissSwipeHint: () => store.setState({ swipeHintTask: null }),

    hasOpenField() {
      const { entry, editedTaskId } = store.getState();
      return entry !== null || editedTaskId !== null;
    },

    openEntry(mode, initialTitle = "") {
      const isFirstUse =
        !settings.getState().hasSeenSwipeHint && tasks.store.getState().orderedTasks.length === 0;
      const entry = store.getState().entry ?? {
        id: createId(),
        initialTitle,
        afterTaskId: null,
        isFirstUse,
      };
      setSectionCollapsed(settings, "collected", false);
      store.setState({
        entry: { ...entry, kind: "entry", mode },
        editedTaskId: null,
        swipeHintTask: null,
      });
    },

    addTasks(entry, titles) {
      const openEntry = store.getState().entry;
      // A field that saves while it unmounts is no longer in the store.
      const isOpen = openEntry?.id === entry.id;
      const { afterTaskId } = isOpen ? openEntry : entry;
      const lastTaskId = taskActions.addTasks(titles, { afterTaskId }).at(-1);
      if (isOpen && lastTaskId)
        store.setState({ entry: { ...openEntry, afterTaskId: lastTaskId } });
    },

    closeEntry(entryId) {
      if (store.getState().entry?.id === entryId) closeFields();
    },

    startEditing(taskId) {
      closeFields();
      store.setState({ editedTaskId: taskId, swipeHintTask: null });
    },

    stopEditing(taskId) {
      if (store.getState().editedTaskId === taskId) closeFields();
    },
  };
}
