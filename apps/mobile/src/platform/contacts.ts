import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";

import type { ContactsAdapter } from "@/lib/sharing/sharing-adapters";

export const contacts: ContactsAdapter = {
  async getPermission() {
    const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync();
    if (granted) return accessPrivileges === "limited" ? "limited" : "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await requestPermissionsAsync();
  },

  async selectMoreContacts() {
    await Contact.presentAccessPicker();
  },

  async listContacts() {
    const details = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
      ContactField.EMAILS,
    ]);
    return details.map(({ id, fullName, phones, emails }) => ({
      id,
      name: fullName?.trim() ?? "",
      phones: phones?.flatMap(({ number }) => number ?? []) ?? [],
      emails: emails?.flatMap(({ address }) => address ?? []) ?? [],
    }));
  },
};
