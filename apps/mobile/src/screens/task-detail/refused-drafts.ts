import { createStore } from "zustand/vanilla";

/** Text that exceeded a limit when its field unmounted. */
type RefusedDraft = { taskId: string; fieldId: string; text: string; error: string };

/** Holds each draft until its field mounts again or the user discards it. */
export const refusedDraftStore = createStore<{ drafts: RefusedDraft[] }>(() => ({ drafts: [] }));

export function findRefusedDraft(taskId: string, fieldId: string): RefusedDraft | undefined {
  const { drafts } = refusedDraftStore.getState();
  return drafts.find((draft) => draft.taskId === taskId && draft.fieldId === fieldId);
}

export function addRefusedDraft(draft: RefusedDraft): void {
  refusedDraftStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
}

export function removeRefusedDrafts(taskId: string): void {
  refusedDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.taskId !== taskId),
  }));
}
