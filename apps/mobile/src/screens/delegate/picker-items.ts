import { normalizeIdentifier } from "@/lib/sharing/people/identifiers";
import { convertContact, type Recipient, toRecipient } from "@/lib/sharing/people/recipients";
import {
  buildSearchText,
  type SearchableContact,
  searchPeople,
} from "@/lib/sharing/people/search-people";
import type { Person } from "@/lib/tasks/model";

const MAX_RECENT_COUNT = 5;

type PersonItem = {
  type: "person";
  key: string;
  /** A function, so that only the visible rows parse phone numbers. */
  getRecipient: () => Recipient;
  hasAccount?: boolean;
};

export type PickerItem = PersonItem | { type: "heading"; key: string; title: string };

type PickerSources = {
  recentPeople: readonly Person[];
  contacts: readonly SearchableContact[];
  query: string;
  region: string | null;
};

export function buildPickerItems({
  recentPeople,
  contacts,
  query,
  region,
}: PickerSources): PickerItem[] {
  const recentItems = searchPeople(recentPeople.map(createRecentItem), query).slice(
    0,
    MAX_RECENT_COUNT,
  );
  const contactItems = searchPeople(contacts, query).map((contact): PersonItem => ({
    type: "person",
    key: `contact-${contact.id}`,
    getRecipient: () => convertContact(contact, region),
  }));
  return [
    ...createSection("Recent", recentItems),
    ...createSection("Contacts", contactItems),
    ...createSection("Send to", listTypedItems(query, region)),
  ];
}

function createRecentItem(person: Person): PersonItem & { searchText: string } {
  const recipient = toRecipient(person);
  return {
    type: "person",
    key: `person-${person.id}`,
    getRecipient: () => recipient,
    hasAccount: person.remoteUserId !== null,
    searchText: buildSearchText(recipient.displayName, recipient.identifiers),
  };
}

/** A query that is itself a valid number or address can be chosen directly. */
function listTypedItems(query: string, region: string | null): PersonItem[] {
  const identifier = normalizeIdentifier(query, region);
  if (!identifier) return [];
  const recipient = { displayName: "", contactRef: null, identifiers: [identifier] };
  return [{ type: "person", key: "typed", getRecipient: () => recipient }];
}

function createSection(title: string, items: PersonItem[]): PickerItem[] {
  return items.length > 0 ? [{ type: "heading", key: title, title }, ...items] : [];
}
