import { useStore } from "zustand";

import type { SessionState } from "@/lib/sharing/account/session";
import { useRuntime } from "@/runtime/runtime-context";

export function useSession(): SessionState {
  return useStore(useRuntime().sharing.account.store);
}
