import type { Share } from "@/api/types";

import { deriveId } from "../../ids";
import type { Person, Task } from "../../tasks/model";
import { compareStrings } from "../../tasks/ordering";
import type { Contact } from "../sharing-adapters";
import { isEmail, normalizeIdentifier } from "./identifiers";

const MAX_IDENTIFIERS_PER_MATCH = 20;

/** Someone chosen in the picker. `displayName` is empty if only a number or address was typed. */
export type Recipient = { displayName: string; contactRef: string | null; identifiers: string[] };

export function toRecipient({ displayName, contactRef, phoneE164, email }: Person): Recipient {
  const identifiers = [phoneE164, email].filter((identifier) => identifier !== null);
  return { displayName, contactRef, identifiers };
}

/** Skips the contact's invalid numbers and addresses. */
export function convertContact(contact: Contact, region: string | null): Recipient {
  const identifiers = [...contact.phones, ...contact.emails].flatMap(
    (text) => normalizeIdentifier(text, region) ?? [],
  );
  return {
    displayName: contact.name,
    contactRef: contact.id,
    identifiers: [...new Set(identifiers)].slice(0, MAX_IDENTIFIERS_PER_MATCH),
  };
}

/** Returns the stored person who has one of the recipient's identifiers, updated, or a new one. */
export function resolvePerson(
  { displayName, contactRef, identifiers }: Recipient,
  people: ReadonlyMap<string, Person>,
  now: Date,
): Person {
  const storedPerson = [...people.values()].find(
    (person) =>
      !isOtherContact(person) &&
      toRecipient(person).identifiers.some((identifier) => identifiers.includes(identifier)),
  );

  // Contacts can share a home or office number. `contactRef` alone differs between devices.
  function isOtherContact(person: Person): boolean {
    if (contactRef === null || person.contactRef === null) return false;
    return person.contactRef !== contactRef && person.displayName !== displayName;
  }

  function selectIdentifier(
    stored: string | null | undefined,
    candidates: string[],
  ): string | null {
    return stored && candidates.includes(stored) ? stored : (candidates[0] ?? stored ?? null);
  }

  return {
    // Derived, so that choosing someone on two devices gives one person.
    id: storedPerson?.id ?? deriveId("person", displayName, identifiers[0] ?? ""),
    updatedAt: now.toISOString(),
    displayName: displayName || storedPerson?.displayName || (identifiers[0] ?? ""),
    contactRef: contactRef ?? storedPerson?.contactRef ?? null,
    phoneE164: selectIdentifier(
      storedPerson?.phoneE164,
      identifiers.filter((identifier) => !isEmail(identifier)),
    ),
    email: selectIdentifier(storedPerson?.email, identifiers.filter(isEmail)),
    remoteUserId: storedPerson?.remoteUserId ?? null,
  };
}

/** Records the identifier that matched. A person without a name takes the account's. */
export function linkPersonToAccount(person: Person, identifier: string, share: Share): Person {
  const isUnnamed = person.displayName === identifier;
  return {
    ...person,
    ...(isEmail(identifier) ? { email: identifier } : { phoneE164: identifier }),
    displayName: (isUnnamed && share.toDisplayName) || person.displayName,
    remoteUserId: share.toUserId,
  };
}

/** Sorts by the latest change to each person or to one of their `tasks`, newest first. */
export function listRecentPeople(
  people: ReadonlyMap<string, Person>,
  tasks: readonly Task[],
): Person[] {
  const lastUsedAt = new Map([...people.values()].map(({ id, updatedAt }) => [id, updatedAt]));
  const getLastUsedAt = (personId: string): string => lastUsedAt.get(personId) ?? "";
  for (const { delegateId, updatedAt } of tasks) {
    if (delegateId && updatedAt > getLastUsedAt(delegateId)) lastUsedAt.set(delegateId, updatedAt);
  }
  return [...people.values()].sort((first, second) =>
    compareStrings(getLastUsedAt(second.id), getLastUsedAt(first.id)),
  );
}
