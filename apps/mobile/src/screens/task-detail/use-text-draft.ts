import { useEffect, useEffectEvent, useRef, useState } from "react";

import { subscribeToBackground } from "@/lib/app-state";
import { LimitError } from "@/lib/tasks/limits";

// One commit per keystroke would rewrite a storage partition and replan reminders each time.
const AUTOSAVE_DELAY_MS = 400;

type TextDraftOptions = {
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

/** Saves typed text after a pause, on `finishEditing`, on backgrounding and on unmount. */
export function useTextDraft({ savedText, saveText, canAutosave }: TextDraftOptions): TextDraft {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  // A ref, because blur, backgrounding and unmount can coincide and must save only once.
  const pendingEdit = useRef<{ text: string; initialText: string } | null>(null);
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function savePendingEdit(): boolean {
    clearTimeout(autosaveTimer.current);
    const edit = pendingEdit.current;
    const limitMessage = edit && catchLimitError(() => saveText(edit.text, edit.initialText));
    setError(limitMessage);
    return limitMessage === null;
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
    if (!savePendingEdit()) return;
    pendingEdit.current = null;
    setDraftText(null);
  }

  const finishEditingFromEffect = useEffectEvent(finishEditing);
  useEffect(() => {
    const unsubscribe = subscribeToBackground(() => finishEditingFromEffect());
    return () => {
      unsubscribe();
      finishEditingFromEffect();
    };
  }, []);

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
