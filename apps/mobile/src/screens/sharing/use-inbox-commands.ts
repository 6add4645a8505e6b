import { AccessibilityInfo } from "react-native";

import { playSelectionHaptic, playSuccessHaptic } from "@/lib/haptics";
import type { Share } from "@/lib/sharing/types";
import { useRuntime } from "@/runtime/runtime-context";

type InboxCommands = { acceptShare(share: Share): void; declineShare(share: Share): void };

export function useInboxCommands(): InboxCommands {
  const { inbox } = useRuntime().sharing;
  return {
    acceptShare({ id, title }) {
      inbox.acceptShare(id);
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(`Accepted “${title}”`);
    },
    declineShare({ id, title }) {
      inbox.declineShare(id);
      playSelectionHaptic();
      AccessibilityInfo.announceForAccessibility(`Declined “${title}”`);
    },
  };
}
