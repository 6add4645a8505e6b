import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Sheet } from "@/components/Sheet";
import { Spinner } from "@/components/Spinner";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";

export function MissingShareSheet(): ReactElement {
  const { sharing } = useRuntime();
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
          message="It was answered or taken back, or it will arrive when you’re online."
          title="Not in your Inbox"
        />
      ) : (
        <Spinner label="Loading" style={styles.spinner} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 196 },
});
