import { useScrollToTop } from "expo-router";
import { type ReactElement, useMemo, useRef, useState } from "react";
import {
  type FlatList,
  Keyboard,
  type ListRenderItemInfo,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import Animated from "react-native-reanimated";

import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/SearchField";
import { useSwipeGroup } from "@/components/SwipeRow";
import { getDayStartingAt, type HistoryEntry } from "@/lib/history/entries";
import { createIncrementalSearch, getNoteExcerpt } from "@/lib/history/search";
import { sizes, spacing, transitions } from "@/theme";

import { ArchivedTaskDialog } from "./ArchivedTaskDialog";
import { DayHeading } from "./DayHeading";
import { HistoryRow } from "./HistoryRow";
import { createSearchState } from "./search-state";

/** The height of the title, the search field and one day heading. */
const MIN_FIRST_ROW_OFFSET = 150;
const UNDO_BAR_CLEARANCE = 88;

export function SearchableHistory({ entries }: { entries: readonly HistoryEntry[] }): ReactElement {
  const listRef = useRef<FlatList<HistoryEntry>>(null);
  useScrollToTop(listRef);
  const swipeGroup = useSwipeGroup();
  const windowHeight = useWindowDimensions().height;
  const screenRowCount = Math.ceil((windowHeight - MIN_FIRST_ROW_OFFSET) / sizes.listRowHeight);
  const [{ query, terms, getRowKey }, setSearchState] = useState(() => createSearchState(""));
  const [isTyping, setIsTyping] = useState(false);
  const [openedEntry, setOpenedEntry] = useState<HistoryEntry | null>(null);
  const findMatches = useMemo(() => createIncrementalSearch(entries), [entries]);
  const matches = findMatches(terms);

  function startTyping(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsTyping(true);
  }

  function changeQuery(text: string): void {
    if (!isTyping) startTyping();
    setSearchState(createSearchState(text));
  }

  function openEntry(entry: HistoryEntry): void {
    Keyboard.dismiss();
    setOpenedEntry(entry);
  }

  function renderEntry({ item, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const day = getDayStartingAt(matches, index);
    return (
      <>
        {day && <DayHeading {...day} />}
        <HistoryRow
          entry={item}
          hasSeparator={matches[index + 1]?.date === item.date}
          noteExcerpt={getNoteExcerpt(item.task, terms)}
          onOpen={openEntry}
          swipeGroup={swipeGroup}
        />
      </>
    );
  }

  return (
    <>
      <SearchField
        onChangeText={changeQuery}
        onFocus={startTyping}
        placeholder="Search history"
        style={styles.searchField}
        value={query}
      />
      <Animated.FlatList
        contentContainerStyle={styles.content}
        // Until the user scrolls, a keystroke renders no rows below the screen.
        data={isTyping ? matches.slice(0, screenRowCount) : matches}
        initialNumToRender={screenRowCount}
        itemLayoutAnimation={isTyping ? undefined : transitions.layout}
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRowKey}
        ListEmptyComponent={NoMatches}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setIsTyping(false)}
        onScrollBeginDrag={Keyboard.dismiss}
        ref={listRef}
        renderItem={renderEntry}
        testID="history-list"
        windowSize={5}
      />
      {openedEntry && (
        <ArchivedTaskDialog entry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </>
  );
}

function NoMatches(): ReactElement {
  return (
    <EmptyState
      icon="search"
      message="Search covers titles and notes. Try fewer or shorter words."
      title="No matching tasks"
      tone="neutral"
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: sizes.listMargin, marginBottom: spacing.xs },
  content: { flexGrow: 1, paddingBottom: UNDO_BAR_CLEARANCE },
});
