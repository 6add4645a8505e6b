import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { SearchField } from "@/components/SearchField";
import { TabScreen } from "@/components/TabScreen";
import { createHistory } from "@/lib/history/history";
import { useRuntime } from "@/runtime/runtime-context";
import { sizes, spacing } from "@/theme";

import { HistoryList } from "./HistoryList";
import { HistoryMessage } from "./HistoryMessage";
import { HistorySkeleton } from "./HistorySkeleton";

export function HistoryScreen(): ReactElement {
  const runtime = useRuntime();
  const history = useMemo(() => createHistory(runtime), [runtime]);
  useEffect(() => history.start(), [history]);
  const status = useStore(history.store, (state) => state.status);
  const entries = useStore(history.store, (state) => state.entries);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  const hasEntries = entries.length > 0;
  return (
    <TabScreen backgroundColor="surface" isScrollable={false} title="History">
      {(status === "loading" || hasEntries) && (
        <SearchField
          onChangeText={setQuery}
          placeholder="Search history"
          style={styles.searchField}
          value={query}
        />
      )}
      {hasEntries && <HistoryList entries={entries} query={deferredQuery} />}
      {status === "loading" && <HistorySkeleton />}
      {status === "loaded" && !hasEntries && (
        <HistoryMessage
          icon="time-outline"
          message="Pull up at the end of your list to clear done tasks. They are kept here."
          title="No history yet"
        />
      )}
      {status === "failed" && (
        <HistoryMessage
          icon="alert-circle-outline"
          message="Nothing was changed or deleted, and your list still works."
          title="History couldn’t be read"
          tone="error"
        >
          <Button label="Try again" onPress={history.loadEntries} />
        </HistoryMessage>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: sizes.listMargin, marginBottom: spacing.xs },
});
