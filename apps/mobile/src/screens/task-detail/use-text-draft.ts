import { useEffect, useEffectEvent, useRef, useState } from "react";

import { subscribeToBackground } from "@/lib/app-state";
import { LimitError } from "@/lib/tasks/limits";

import { registerOpenDraft } from "./open-drafts";
import { addRefusedDraft, findRefusedDraft, removeRefusedDrafts } from "./refused-drafts";

// One commit per keystroke would rewrite a storage partition and replan reminders each time.
const AUTOSAVE_DELAY_MS = 400;

type TextDraftOptions = {
  taskId: string;
  /** Unique among the fields of one task. */
  fieldId: string;
  savedText: string;
  /** `initialText` is `savedText` from before this edit. May throw `LimitError`. */
  saveText: (text: string, initialText: string) => void;
  /** Whether `text` may be saved while the user is still typing. */
  canAutosave?: (text: string) => boolean;
};

type TextDraft = {
  text: string;
  /** The limit that `text` exceeds. The text stays in the field, so that it can be shortened. */
  error: string | null;
  changeText: (text: string) => void;
  finishEditing: () => void;
};

/**
 * Saves typed text after a pause, on `finishEditing`, on backgrounding and on unmount. Text that a
 * limit refuses on unmount returns to the field when it mounts again.
 */
export function useTextDraft({
  taskId,
  fieldId,
  savedText,
  saveText,
  canAutosave,
}: TextDraftOptions): TextDraft {
  const [restoredDraft] = useState(() => findRefusedDraft(taskId, fieldId));
  const [draftText, setDraftText] = useState(restoredDraft?.text ?? null);
  const [error, setError] = useState(restoredDraft?.error ?? null);
  // A ref, because blur, backgrounding and unmount can coincide and must save only once.
  const pendingEdit = useRef(
    restoredDraft ? { text: restoredDraft.text, initialText: savedText } : null,
  );
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Returns the message of the limit that refused the edit, or `null`. */
  function savePendingEdit(): string | null {
    clearTimeout(autosaveTimer.current);
    const edit = pendingEdit.current;
    const limitMessage = edit && catchLimitError(() => saveText(edit.text, edit.initialText));
    setError(limitMessage);
    return limitMessage;
  }

  function changeText(text: string): void {
    pendingEdit.current = { text, initialText: pendingEdit.current?.initialText ?? savedText };
    setDraftText(text);
    clearTimeout(autosaveTimer.current);
    if (canAutosave?.(text) ?? true)
      autosaveTimer.current = setTimeout(savePendingEdit, AUTOSAVE_DELAY_MS);
    else setError(null);
  }

  function finishEditing(): void {
    if (savePendingEdit() !== null) return;
    pendingEdit.current = null;
    setDraftText(null);
  }

  const finishLatestEdit = useEffectEvent(finishEditing);
  useEffect(() => subscribeToBackground(() => finishLatestEdit()), []);
  useEffect(() => registerOpenDraft(() => finishLatestEdit()), []);

  const saveOnUnmount = useEffectEvent(() => {
    const limitMessage = savePendingEdit();
    if (pendingEdit.current && limitMessage)
      addRefusedDraft({ taskId, fieldId, text: pendingEdit.current.text, error: limitMessage });
    pendingEdit.current = null;
  });
  useEffect(() => {
    if (restoredDraft) removeRefusedDrafts(restoredDraft.taskId);
    return () => saveOnUnmount();
  }, [restoredDraft]);

  return { text: draftText ?? savedText, error, changeText, finishEditing };
}

/** Runs `action` and returns the message of its `LimitError`, or `null` if it succeeded. */
function catchLimitError(action: () => void): string | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof LimitError) return error.message;
    throw error;
  }
}
