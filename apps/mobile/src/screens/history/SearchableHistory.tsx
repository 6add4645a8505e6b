import { useScrollToTop } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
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
import { getNoteExcerpt, searchEntries } from "@/lib/history/search";
import { sizes, spacing, transitions } from "@/theme";

import { ArchivedTaskDialog } from "./ArchivedTaskDialog";
import { DayHeading } from "./DayHeading";
import { sliceFirstScreen } from "./first-screen";
import { HistoryRow } from "./HistoryRow";
import { createSearchState } from "./search-state";

/** The least height of the title, the search field and either the tab bar or the safe area. */
const MIN_CHROME_HEIGHT_PT = 156;

export function SearchableHistory({ entries }: { entries: readonly HistoryEntry[] }): ReactElement {
  const listRef = useRef<FlatList<HistoryEntry>>(null);
  useScrollToTop(listRef);
  const swipeGroup = useSwipeGroup();
  const listHeight = useWindowDimensions().height - MIN_CHROME_HEIGHT_PT;
  const [{ query, terms, getRowKey }, setSearchState] = useState(() => createSearchState(""));
  const [isTyping, setIsTyping] = useState(false);
  const [openedEntry, setOpenedEntry] = useState<HistoryEntry | null>(null);
  // Until the user scrolls, a keystroke neither finds nor renders rows below the screen.
  const minMatchCount = isTyping ? listHeight / sizes.listRowHeight : Infinity;
  const matches = searchEntries(entries, terms, minMatchCount);
  const firstScreen = sliceFirstScreen(matches, listHeight);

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
        data={isTyping ? firstScreen : matches}
        initialNumToRender={firstScreen.length}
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
  content: { flexGrow: 1, paddingBottom: sizes.undoBarClearance },
});
