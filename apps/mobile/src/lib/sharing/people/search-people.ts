import { normalizeSearchText, parseSearchTerms } from "../../search-text";
import { compareStrings } from "../../tasks/ordering";
import type { Contact } from "../sharing-adapters";
import { isEmail } from "./identifiers";

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

export type SearchableContact = Contact & { searchText: string };

export function buildSearchText(name: string, identifiers: readonly string[]): string {
  const keys = identifiers.map((text) => (isEmail(text) ? text : text.replace(/\D/g, "")));
  return normalizeSearchText([name, ...keys].join(" ").trim());
}

/** Sorts by name, which Android does not do, and omits empty entries. */
export function indexContacts(contacts: readonly Contact[]): SearchableContact[] {
  return contacts
    .map((contact) => ({
      ...contact,
      searchText: buildSearchText(contact.name, [...contact.phones, ...contact.emails]),
    }))
    .filter(({ searchText }) => searchText !== "")
    .sort((first, second) => compareStrings(first.searchText, second.searchText));
}

export function searchPeople<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  // A number matches with any punctuation, and with or without its national prefix.
  const terms = PHONE_QUERY_PATTERN.test(query)
    ? [query.replace(/\D/g, "").replace(/^0+/, "")]
    : parseSearchTerms(query);
  return entries.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
