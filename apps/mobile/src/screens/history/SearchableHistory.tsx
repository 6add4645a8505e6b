import { type ReactElement, useMemo, useState } from "react";
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet } from "react-native";

import { useSwipeGroup } from "@/components/SwipeRow";
import { groupEntriesByDay, type HistoryEntry, type HistoryItem } from "@/lib/history/entries";
import { getNoteExcerpt, searchEntries } from "@/lib/history/search";
import { parseSearchTerms } from "@/lib/history/search-text";

import { ArchivedTaskDialog } from "./ArchivedTaskDialog";
import { DayHeading } from "./DayHeading";
import { HistoryMessage } from "./HistoryMessage";
import { HistoryRow } from "./HistoryRow";

type HistoryListProps = { entries: readonly HistoryEntry[]; query: string };

const UNDO_BAR_CLEARANCE = 88;

export function HistoryList({ entries, query }: HistoryListProps): ReactElement {
  const swipeGroup = useSwipeGroup();
  const [openedEntry, setOpenedEntry] = useState<HistoryEntry | null>(null);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const items = useMemo(() => groupEntriesByDay(searchEntries(entries, terms)), [entries, terms]);

  function openEntry(entry: HistoryEntry): void {
    Keyboard.dismiss();
    setOpenedEntry(entry);
  }

  function renderItem({ item, index }: ListRenderItemInfo<HistoryItem>): ReactElement {
    if (item.type === "day") return <DayHeading date={item.date} taskCount={item.taskCount} />;
    return (
      <HistoryRow
        entry={item}
        hasSeparator={items[index + 1]?.type === "task"}
        noteExcerpt={getNoteExcerpt(item.task, terms)}
        onOpen={openEntry}
        swipeGroup={swipeGroup}
      />
    );
  }

  if (items.length === 0) {
    return (
      <HistoryMessage
        icon="search"
        message="No title or note has all of these words. Try fewer or shorter ones."
        title="No matching tasks"
        tone="neutral"
      />
    );
  }
  return (
    <>
      <FlatList
        contentContainerStyle={styles.content}
        data={items}
        initialNumToRender={14}
        key={terms.join(" ")}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={getItemKey}
        maxToRenderPerBatch={6}
        onScrollBeginDrag={swipeGroup.closeOpenRow}
        renderItem={renderItem}
        testID="history-list"
        windowSize={5}
      />
      {openedEntry && (
        <ArchivedTaskDialog entry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </>
  );
}

function getItemKey(item: HistoryItem): string {
  return item.type === "day" ? item.date : item.task.id;
}

const styles = StyleSheet.create({
  content: { paddingBottom: UNDO_BAR_CLEARANCE },
});
