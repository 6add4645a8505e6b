import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { Snackbar } from "@/components/Snackbar";
import { subscribeToBackground } from "@/lib/app-state";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";

import { describeUndoOffer } from "./describe-undo-offer";
import { SnackbarArea } from "./SnackbarArea";
import { useIsScreenReaderEnabled } from "./use-is-screen-reader-enabled";
import { useIsSheetOpen } from "./use-is-sheet-open";

const UNDO_TIMEOUT_MS = 5000;

export function UndoBar(): ReactElement {
  const { undo } = useRuntime();
  const offer = useStore(undo.store, (state) => state.offer);
  const today = useToday();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isSheetOpen = useIsSheetOpen();
  const message = offer && describeUndoOffer(offer, today);

  useEffect(() => {
    if (!offer || isScreenReaderEnabled) return;
    const timer = setTimeout(undo.dismissUndo, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [offer, isScreenReaderEnabled, undo]);

  // Timers stop in the background, and sharing defers its writes until the offer ends.
  useEffect(() => subscribeToBackground(undo.dismissUndo), [undo]);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [offer, message]);

  function applyUndo(): void {
    undo.applyUndo();
    AccessibilityInfo.announceForAccessibility("Undone");
  }

  return (
    <SnackbarArea>
      {message && !isSheetOpen ? (
        <Snackbar
          action={{ label: "Undo", onPress: applyUndo }}
          message={message}
          onDismiss={isScreenReaderEnabled ? undo.dismissUndo : undefined}
        />
      ) : null}
    </SnackbarArea>
  );
}
