import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { useRuntime } from "@/runtime/runtime-context";
import { SessionExpiredBanner } from "@/screens/account/SessionExpiredBanner";
import { SectionHeader, useIsSectionCollapsed } from "@/screens/list/SectionHeader";
import { spacing } from "@/theme";

import { InboxRow } from "./InboxRow";

// The rows are outside the List's virtualization, and must not bury the user's own tasks.
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

export function InboxSection(): ReactElement {
  const shares = useStore(useRuntime().sharing.inbox.store, (state) => state.shares);
  const isCollapsed = useIsSectionCollapsed("inbox");
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(shares.length, rowCount + ROW_COUNT_STEP);

  return (
    <>
      <SessionExpiredBanner style={styles.banner} />
      {shares.length > 0 && <SectionHeader count={shares.length} section="inbox" />}
      {shares.length > 0 && !isCollapsed && (
        <View style={styles.rows}>
          {shares.slice(0, rowCount).map((share) => (
            <InboxRow key={share.id} share={share} />
          ))}
          {nextRowCount > rowCount && (
            <Button
              label={`Show ${nextRowCount - rowCount} more`}
              onPress={() => setRowCount(nextRowCount)}
              size="small"
              variant="text"
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  rows: { gap: 6, paddingHorizontal: spacing.md },
});
