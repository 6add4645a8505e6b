import type { Contact, ContactsAdapter, ContactsPermission } from "@/lib/sharing/sharing-adapters";

export type FakeContactsOptions = {
  permission?: ContactsPermission;
  /** The user's answer to the permission prompt. */
  promptResult?: ContactsPermission;
  contacts?: Contact[];
};

// Alex, Jonas and Maya are the development server's test logins.
const SAMPLE_CONTACTS: Contact[] = [
  { id: "ada", name: "Ada Okafor", phones: ["+1 202 555 0117"], emails: [] },
  { id: "alex", name: "Alex Rivera", phones: [], emails: ["alex@example.com"] },
  { id: "ben", name: "Ben Rossi", phones: [], emails: ["ben@example.com"] },
  { id: "chloe", name: "Chloé Laurent", phones: ["+1 202 555 0189"], emails: [] },
  { id: "jonas", name: "Jonas Tan", phones: ["+1 (202) 555-0143"], emails: [] },
  { id: "maya", name: "Maya Klein", phones: ["+1 202 555 0164"], emails: ["maya@example.com"] },
];

export function createFakeContacts(options: FakeContactsOptions = {}): ContactsAdapter {
  const { promptResult = "granted", contacts = SAMPLE_CONTACTS } = options;
  let { permission = "undetermined" } = options;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = promptResult;
    },
    async selectMoreContacts() {
      permission = "granted";
    },
    listContacts: async () => contacts,
  };
}
