import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "@/lib/sharing/sharing-adapters";

// The default is unreadable on a locked iPhone, where background fetch and notification actions run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
