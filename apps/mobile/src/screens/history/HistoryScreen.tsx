import { type ReactElement, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { ScrollableEmptyState } from "@/components/ScrollableEmptyState";
import { TabScreen } from "@/components/TabScreen";
import { createHistory } from "@/lib/history/history";
import { useRuntime } from "@/runtime/runtime-context";
import { ExportCopyButton } from "@/screens/shell/ExportCopyButton";

import { HistorySkeleton } from "./HistorySkeleton";
import { SearchableHistory } from "./SearchableHistory";

export function HistoryScreen(): ReactElement {
  const runtime = useRuntime();
  const history = useMemo(() => createHistory(runtime), [runtime]);
  useEffect(() => history.start(), [history]);
  const status = useStore(history.store, (state) => state.status);
  const entries = useStore(history.store, (state) => state.entries);

  return (
    <TabScreen backgroundColor="surface" isScrollable={false} title="History">
      {status === "loading" && <HistorySkeleton />}
      {status === "loaded" && entries.length > 0 && <SearchableHistory entries={entries} />}
      {status === "loaded" && entries.length === 0 && (
        <ScrollableEmptyState
          icon="time-outline"
          message="Pull up at the end of your list to clear done tasks. They are kept here."
          title="No history yet"
        />
      )}
      {status === "failed" && (
        <ScrollableEmptyState
          icon="alert-circle-outline"
          message="Nothing was changed or deleted, and your list still works."
          title="History couldn’t be read"
          tone="error"
        >
          <Button label="Try again" onPress={history.loadEntries} />
          <ExportCopyButton adapters={runtime.adapters} />
        </ScrollableEmptyState>
      )}
    </TabScreen>
  );
}
