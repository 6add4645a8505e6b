import { useEffect, useState } from "react";

import { subscribeToForeground } from "@/lib/app-state";
import { indexContacts, type SearchableContact } from "@/lib/sharing/people/search-people";
import type { ContactsAdapter, ContactsPermission } from "@/lib/sharing/sharing-adapters";
import { useRuntime } from "@/runtime/runtime-context";

type ContactsState = {
  status: ContactsPermission | "loading" | "failed";
  contacts: SearchableContact[];
};

export type AddressBook = ContactsState & {
  /** Shows the system prompt that fits the current permission, if any, and reloads. */
  requestAccess(): Promise<void>;
};

async function loadContacts(
  adapter: ContactsAdapter,
  prompt?: Promise<void>,
): Promise<ContactsState> {
  try {
    await prompt;
    const status = await adapter.getPermission();
    const isReadable = status === "granted" || status === "limited";
    return { status, contacts: isReadable ? indexContacts(await adapter.listContacts()) : [] };
  } catch {
    return { status: "failed", contacts: [] };
  }
}

export function useAddressBook(): AddressBook {
  const adapter = useRuntime().adapters.sharing.contacts;
  const [state, setState] = useState<ContactsState>({ status: "loading", contacts: [] });

  useEffect(() => {
    const reloadContacts = (): void => void loadContacts(adapter).then(setState);
    reloadContacts();
    // The user may have changed the permission in the system settings.
    return subscribeToForeground(reloadContacts);
  }, [adapter]);

  async function requestAccess(): Promise<void> {
    const prompt =
      state.status === "limited" ? adapter.selectMoreContacts() : adapter.requestPermission();
    setState(await loadContacts(adapter, prompt));
  }

  return { ...state, requestAccess };
}
