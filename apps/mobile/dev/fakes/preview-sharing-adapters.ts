import type { SharingAdapters } from "@/lib/sharing/sharing-adapters";
import { createNetworkTransport } from "@/lib/sharing/transport";

import { createFakeContacts, type FakeContactsOptions } from "./fake-contacts";

declare global {
  /** Set by an end-to-end test before the page loads, as is `offhandContacts`. */
  var offhandApiUrl: string | undefined;
  var offhandContacts: FakeContactsOptions | undefined;
}

export function createPreviewSharingAdapters(): SharingAdapters {
  return {
    transport: createNetworkTransport(globalThis.offhandApiUrl ?? "http://localhost:8000"),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    contacts: createFakeContacts(globalThis.offhandContacts),
    shareText: async (text) => alert(`Share sheet\n\n${text}`),
  };
}
