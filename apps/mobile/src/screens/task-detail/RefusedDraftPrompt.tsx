import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { useIsSheetOpen } from "@/screens/shell/use-is-sheet-open";

import { refusedDraftStore, removeRefusedDrafts } from "./refused-drafts";

/**
 * Asks after Task detail has closed, because not every exit can be blocked: a tablet's selection,
 * a rotation and a link also unmount it.
 */
export function RefusedDraftPrompt(): ReactElement | null {
  const draft = useStore(refusedDraftStore, (state) => state.drafts[0]);
  const isSheetOpen = useIsSheetOpen();
  if (!draft || isSheetOpen) return null;

  const { taskId, error } = draft;
  return (
    <ConfirmationDialog
      actions={[
        { label: "Discard", onPress: () => removeRefusedDrafts(taskId), variant: "destructive" },
      ]}
      cancelLabel="Keep editing"
      message={error}
      onCancel={() => router.navigate({ pathname: "/task/[id]", params: { id: taskId } })}
      title="Your text isn’t saved"
    />
  );
}
