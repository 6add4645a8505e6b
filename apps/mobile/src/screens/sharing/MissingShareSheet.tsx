import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Sheet } from "@/components/Sheet";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";
import { useTheme } from "@/theme";

export function MissingShareSheet(): ReactElement {
  const { sharing } = useRuntime();
  const { colors } = useTheme();
  const [hasFetched, setHasFetched] = useState(false);

  // A link can name a share that this device has not fetched yet.
  useEffect(() => {
    void sharing.refreshShares().then(() => setHasFetched(true));
  }, [sharing]);

  return (
    <Sheet onClose={goBack} title="Inbox">
      {hasFetched ? (
        <EmptyState
          icon="file-tray-outline"
          message="It was answered or taken back."
          title="This task is no longer waiting"
        />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 196 },
});
