import { Share } from "react-native";

import type { SharingAdapters } from "@/lib/sharing/sharing-adapters";
import { createNetworkTransport, resolveApiUrl } from "@/lib/sharing/transport";

import { contacts } from "./contacts";
import { secureStorage } from "./secure-storage";

export function createSharingAdapters(): SharingAdapters {
  return {
    transport: createNetworkTransport(resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__)),
    secureStorage,
    contacts,
    async shareText(message) {
      // expo-sharing accepts only files. On iPad, React Native anchors the popover to the top view.
      await Share.share({ message });
    },
  };
}
