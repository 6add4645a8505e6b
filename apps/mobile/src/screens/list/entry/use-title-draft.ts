import { useEffect, useEffectEvent, useRef, useState } from "react";

import { subscribeToBackground } from "@/lib/app-state";
import { LimitError } from "@/lib/tasks/limits";

type TitleDraftOptions = {
  initialText: string;
  /** True if `initialText` needs no saving. */
  isInitialTextSaved: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
};

export type TitleDraft = {
  text: string;
  errorMessage: string | null;
  /** Unlike `text`, includes a change that has not been rendered yet. */
  getText: () => string;
  setText: (text: string) => void;
  /** Saves through `onSave` or `save`. Returns `false`, and keeps the text, if a limit refused it. */
  saveDraft: (save?: () => void) => boolean;
  /** Saves, then closes the field unless the save was refused. */
  finishDraft: () => void;
};

/** The text of a title field. It is saved once, on blur, backgrounding or unmount at the latest. */
export function useTitleDraft({
  initialText,
  isInitialTextSaved,
  onSave,
  onClose,
}: TitleDraftOptions): TitleDraft {
  const [text, setRenderedText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const draftRef = useRef({ text: initialText, isSaved: isInitialTextSaved });

  function setText(nextText: string): void {
    draftRef.current = { text: nextText, isSaved: false };
    setRenderedText(nextText);
    setErrorMessage(null);
  }

  function saveText(): void {
    if (!draftRef.current.isSaved) onSave(draftRef.current.text);
  }

  function saveDraft(save?: () => void): boolean {
    const runSave = save ?? saveText;
    try {
      runSave();
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      setErrorMessage(error.message);
      return false;
    }
    draftRef.current.isSaved = true;
    return true;
  }

  function finishDraft(): void {
    if (saveDraft()) onClose();
  }

  const finishOnUnmount = useEffectEvent(finishDraft);
  // An empty field stays open, because a permission prompt also takes the app out of the foreground.
  const finishOnBackground = useEffectEvent(() => {
    if (draftRef.current.text.trim() !== "") finishDraft();
  });
  useEffect(() => () => finishOnUnmount(), []);
  useEffect(() => subscribeToBackground(() => finishOnBackground()), []);

  return {
    text,
    errorMessage,
    getText: () => draftRef.current.text,
    setText,
    saveDraft,
    finishDraft,
  };
}
