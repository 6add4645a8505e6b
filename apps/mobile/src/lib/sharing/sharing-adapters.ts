import type { Transport } from "@/api/types";

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

/** `limited` is iOS's access to selected contacts. After `denied` the system no longer prompts. */
export type ContactsPermission = "undetermined" | "granted" | "limited" | "denied";

/** An address book entry, with its numbers and addresses as they were typed. */
export type Contact = { id: string; name: string; phones: string[]; emails: string[] };

export type ContactsAdapter = {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<void>;
  /** Lets the user add contacts to a `limited` permission. */
  selectMoreContacts(): Promise<void>;
  listContacts(): Promise<Contact[]>;
};

export type SharingAdapters = {
  transport: Transport;
  secureStorage: SecureStorage;
  contacts: ContactsAdapter;
  /** Offers plain text in the system share sheet. */
  shareText(text: string): Promise<void>;
};
