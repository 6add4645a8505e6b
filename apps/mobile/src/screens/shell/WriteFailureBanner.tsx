import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { screenStyles } from "@/components/screen-styles";
import { useAnnouncement } from "@/components/use-announcement";
import { useRuntime } from "@/runtime/runtime-context";
import { createThemedStyles } from "@/theme";

const MESSAGE = "Not saved yet. Free up storage before you quit.";

export function WriteFailureBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { database } = useRuntime();
  const hasWriteFailed = useStore(database.status, (status) => status.hasWriteFailed);
  useAnnouncement(hasWriteFailed ? MESSAGE : null);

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
