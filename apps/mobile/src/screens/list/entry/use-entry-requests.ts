import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { entryRequestStore } from "@/lib/capture/entry-request";
import { goToList } from "@/screens/shell/navigation";

import type { ListController } from "../list-controller";

/** Opens the entry field for a link or a quick action, and closes any field when the List is left. */
export function useEntryRequests(controller: ListController): void {
  const isFocused = useIsFocused();
  const request = useStore(entryRequestStore, (state) => state.request);

  useEffect(() => {
    if (!isFocused) controller.closeFields();
  }, [controller, isFocused]);

  useEffect(() => {
    if (!request) return;
    if (!isFocused) return goToList();
    entryRequestStore.setState({ request: null });
    controller.closeFields();
    controller.openEntry("single", request.title);
  }, [controller, isFocused, request]);
}
