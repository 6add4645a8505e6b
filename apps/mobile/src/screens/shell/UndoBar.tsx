import { useSegments } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Snackbar } from "@/components/Snackbar";
import { subscribeToBackground } from "@/lib/app-state";
import { useRuntime } from "@/runtime/runtime-context";
import { sizes, spacing, useIsTablet } from "@/theme";

import { describeUndoOffer } from "./describe-undo-offer";
import { TAB_BAR_HEIGHT } from "./TabBar";
import { useIsScreenReaderEnabled } from "./use-is-screen-reader-enabled";
import { useIsSheetOpen } from "./use-is-sheet-open";

const UNDO_TIMEOUT_MS = 5000;

export function UndoBar(): ReactElement {
  const { undo, clock } = useRuntime();
  const offer = useStore(undo.store, (state) => state.offer);
  const today = useStore(clock, (state) => state.today);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isSheetOpen = useIsSheetOpen();
  const [routeName] = useSegments();
  const message = offer && describeUndoOffer(offer, today);
  const tabBarHeight = routeName === "(tabs)" && !isTablet ? TAB_BAR_HEIGHT : 0;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(keyboardHeight, insets.bottom + tabBarHeight) + spacing.md;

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
    <View style={[styles.container, { bottom }]}>
      {message && !isSheetOpen ? (
        <Snackbar
          action={{ label: "Undo", onPress: applyUndo }}
          message={message}
          onDismiss={isScreenReaderEnabled ? undo.dismissUndo : undefined}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    start: sizes.cardMargin,
    end: sizes.cardMargin,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
