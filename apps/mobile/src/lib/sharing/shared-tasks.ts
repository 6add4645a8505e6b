import { isShared, type SharedTask } from "../tasks/delegation";
import type { Task } from "../tasks/model";
import type { ShareState } from "../tasks/share-state";
import type { TaskStore } from "../tasks/task-store";

/** One side of a share. The account is part of it, because both participants can use one device. */
export type ShareRef = Pick<ShareState, "id" | "accountId">;

export function getShareKey({ accountId, id }: ShareRef): string {
  return `${accountId}/${id}`;
}

/** Maps share ids to the loaded tasks of `accountId`. It does not load the archive. */
export function indexSharedTasks(tasks: TaskStore, accountId: string): Map<string, SharedTask> {
  const { activeTasks, archivedTasks } = tasks.store.getState();
  const tasksByShareId = new Map<string, SharedTask>();
  for (const collection of [archivedTasks, activeTasks]) {
    collection.forEach((task) => {
      if (isShared(task) && task.share.accountId === accountId) {
        tasksByShareId.set(task.share.id, task);
      }
    });
  }
  return tasksByShareId;
}

export function findSharedTask(tasks: TaskStore, ref: ShareRef): SharedTask | undefined {
  return indexSharedTasks(tasks, ref.accountId).get(ref.id);
}

/** Gives a task that is entering Collected the first position there. */
export function assignSortIndex(tasks: TaskStore, task: Task): Task {
  if (task.state !== "collected" || tasks.getTask(task.id)?.state === "collected") return task;
  const [firstTask] = tasks.store.getState().orderedTasks;
  return { ...task, sortIndex: firstTask?.state === "collected" ? firstTask.sortIndex - 1 : 0 };
}
