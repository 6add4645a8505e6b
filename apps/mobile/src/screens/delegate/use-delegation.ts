import { useNavigation } from "expo-router";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { playSuccessHaptic } from "@/lib/haptics";
import type { Recipient } from "@/lib/sharing/people/recipients";
import { waitWithTimeout } from "@/lib/timeout";
import { useRuntime } from "@/runtime/runtime-context";
import { getDeliveryStatus } from "@/screens/sharing/delivery-status";
import { goBack } from "@/screens/shell/navigation";

/** How long the picker stays open for the server's answer. The queue goes on afterwards. */
const MATCH_TIMEOUT_MS = 2000;

type Delegation = {
  status: "choosing" | "sending" | "unshared";
  delegateTask(recipient: Recipient): Promise<void>;
};

/** Delegates, then closes the picker or, if the task cannot be delivered, offers it as text. */
export function useDelegation(taskId: string): Delegation {
  const { sharing, tasks, undo } = useRuntime();
  const navigation = useNavigation();
  const [status, setStatus] = useState<Delegation["status"]>("choosing");

  async function delegateTask(recipient: Recipient): Promise<void> {
    if (status !== "choosing") return;
    setStatus("sending");
    Keyboard.dismiss();
    // A date that was set in this visit still has its Undo, which would hold back the send.
    undo.dismissUndo();
    sharing.delegateTask(taskId, recipient);
    playSuccessHaptic();
    await waitWithTimeout(sharing.flushPendingWork(), MATCH_TIMEOUT_MS);

    const task = tasks.getTask(taskId);
    // `goBack` would close whatever the user has opened meanwhile.
    if (!task || !navigation.isFocused()) return setStatus("choosing");
    AccessibilityInfo.announceForAccessibility(`Delegated “${task.title}”`);
    if (getDeliveryStatus(task) === "unshared") {
      setStatus("unshared");
      await sharing.shareTaskAsText(taskId);
    } else {
      goBack();
    }
  }

  return { status, delegateTask };
}
