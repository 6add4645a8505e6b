import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Chip } from "@/components/Chip";
import { useRuntime } from "@/runtime/runtime-context";
import { useSession } from "@/screens/account/use-session";

// With a connection, every write passes through the queue in less time than this.
const APPEARANCE_DELAY_MS = 1000;

export function OfflineChip(): ReactElement | null {
  const { sharing, undo } = useRuntime();
  const { user } = useSession();
  const undoOffer = useStore(undo.store, (state) => state.offer);
  const hasUnsentWrites = useStore(
    sharing.queue.store,
    () => user !== null && sharing.queue.listEntries(user.id, undoOffer).length > 0,
  );
  return hasUnsentWrites ? <DelayedOfflineChip /> : null;
}

function DelayedOfflineChip(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? <Chip icon="cloud-offline-outline" label="offline" /> : null;
}
