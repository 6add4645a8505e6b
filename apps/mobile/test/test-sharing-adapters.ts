import type { Socket, Transport } from "@/api/types";
import type { SecureStorage, SharingAdapters } from "@/lib/sharing/sharing-adapters";

import { createFakeContacts } from "../dev/fakes/fake-contacts";

function createIdleSocket(): Socket {
  return { onopen: null, onmessage: null, onclose: null, send: jest.fn(), close: jest.fn() };
}

export function createTestTransport(fetch: Transport["fetch"]): Transport {
  return { apiUrl: "https://api.offhand.test", fetch, openSocket: createIdleSocket };
}

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** By default the server is unreachable. */
export function createTestSharingAdapters(
  overrides: Partial<SharingAdapters> = {},
): SharingAdapters {
  return {
    transport: createTestTransport(() => Promise.reject(new TypeError("Network request failed"))),
    secureStorage: createFakeSecureStorage(),
    contacts: createFakeContacts(),
    shareText: jest.fn(async () => undefined),
    ...overrides,
  };
}
