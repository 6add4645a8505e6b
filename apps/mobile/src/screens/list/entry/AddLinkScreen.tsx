import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { requestEntry } from "@/lib/capture/entry-request";
import { normalizeTitle } from "@/lib/tasks/text";
import { goToList } from "@/screens/shell/navigation";

/** Hands the title of an `offhand://add` link to the List's entry field. */
export function AddLinkScreen({ title }: { title: string }): null {
  useFocusEffect(
    useCallback(() => {
      requestEntry(normalizeTitle(title));
      goToList();
    }, [title]),
  );
  return null;
}
