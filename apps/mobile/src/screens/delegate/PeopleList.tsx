import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/IconCircle";
import { Pressable } from "@/components/Pressable";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import type { Recipient } from "@/lib/sharing/people/recipients";
import type { Person } from "@/lib/tasks/model";
import { sizes, spacing } from "@/theme";

import { ContactsAccess } from "./ContactsAccess";
import { PersonRow } from "./PersonRow";
import { buildPickerItems, type PickerItem } from "./picker-items";
import { PickerMessage } from "./PickerMessage";
import type { AddressBook } from "./use-address-book";

type PeopleListProps = {
  addressBook: AddressBook;
  recentPeople: readonly Person[];
  region: string | null;
  query: string;
  isSending: boolean;
  /** Shown above the people, except during a search. */
  header: ReactElement;
  onQueryChange: (query: string) => void;
  onChoose: (recipient: Recipient) => void;
  onEnterManually: () => void;
};

export function PeopleList({
  addressBook,
  recentPeople,
  region,
  query,
  isSending,
  header,
  onQueryChange,
  onChoose,
  onEnterManually,
}: PeopleListProps): ReactElement {
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const items = buildPickerItems({ recentPeople, contacts: addressBook.contacts, query, region });
  const isSearching = query.trim() !== "";

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item.type === "heading") {
      return (
        <Text role="heading" style={styles.heading} variant="section">
          {item.title}
        </Text>
      );
    }
    const recipient = item.getRecipient();
    return (
      <PersonRow
        hasAccount={item.hasAccount}
        isSending={isSending && item.key === chosenKey}
        onPress={() => {
          if (isSending) return;
          setChosenKey(item.key);
          onChoose(recipient);
        }}
        recipient={recipient}
      />
    );
  }

  const footer = (
    <>
      {isSearching && items.length === 0 && (
        <View style={styles.notice}>
          <PickerMessage
            icon="search-outline"
            message="Check the spelling, or type their phone number or e-mail address."
            title="Nobody found"
          />
        </View>
      )}
      {!isSearching && <ContactsAccess addressBook={addressBook} style={styles.notice} />}
      <Pressable feedback="highlight" onPress={onEnterManually} style={styles.manualEntry}>
        <IconCircle icon="create-outline" />
        <Text color="primary" style={styles.manualEntryLabel} variant="rowTitle">
          Enter someone else
        </Text>
      </Pressable>
      <Text color="textSecondary" style={styles.privacyNote} variant="metadata">
        Only the person you pick is looked up. Your other contacts stay on this device.
      </Text>
    </>
  );

  return (
    <>
      <SearchField
        onChangeText={onQueryChange}
        placeholder="Name, phone or e-mail"
        style={styles.search}
        value={query}
      />
      <FlatList
        data={items}
        initialNumToRender={14}
        // Starts at the top again when granted access adds the contacts.
        key={addressBook.status}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={footer}
        ListHeaderComponent={isSearching ? null : <View style={styles.header}>{header}</View>}
        renderItem={renderItem}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: sizes.cardMargin, marginVertical: spacing.sm },
  header: { gap: spacing.sm, paddingHorizontal: sizes.cardMargin },
  heading: {
    paddingHorizontal: sizes.listMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  notice: { marginHorizontal: sizes.cardMargin, marginVertical: spacing.sm },
  manualEntry: {
    minHeight: sizes.listRowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: sizes.listMargin,
  },
  manualEntryLabel: { flex: 1 },
  privacyNote: { padding: sizes.listMargin, paddingTop: spacing.sm },
});
