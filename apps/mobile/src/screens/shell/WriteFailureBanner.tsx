import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { screenStyles } from "@/components/screen-styles";
import { useRuntime } from "@/runtime/runtime-context";
import { createThemedStyles } from "@/theme";

const MESSAGE = "Your latest changes aren’t saved yet. Keep Offhand open and free up some storage.";

export function WriteFailureBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { database } = useRuntime();
  const hasWriteFailed = useStore(database.status, (status) => status.hasWriteFailed);

  useEffect(() => {
    if (hasWriteFailed) AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, [hasWriteFailed]);

  function retryWrite(): void {
    // Another failure leaves `hasWriteFailed` set, which keeps this banner visible.
    database.flushWrites().catch(() => undefined);
  }

  if (!hasWriteFailed) return null;
  return (
    // The negative margin covers the status bar padding of the screen below.
    <View style={[styles.container, { paddingTop: insets.top, marginBottom: -insets.top }]}>
      <Banner
        action={{ label: "Retry", onPress: retryWrite }}
        icon="warning-outline"
        message={MESSAGE}
        style={screenStyles.column}
        tone="error"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { zIndex: 1, backgroundColor: colors.errorContainer },
}));
