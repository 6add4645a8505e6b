import { useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

type OpenRow = { id: string; close: () => void };

/** Coordinates the rows of one list, so that at most one is open. */
export type SwipeGroup = {
  /** True while a finger moves a row. */
  isSwiping: SharedValue<boolean>;
  setOpenRow: (row: OpenRow) => void;
  closeOpenRow: () => void;
};

function createSwipeGroup(isSwiping: SharedValue<boolean>): SwipeGroup {
  let openRow: OpenRow | null = null;
  return {
    isSwiping,
    setOpenRow(row) {
      if (openRow?.id !== row.id) openRow?.close();
      openRow = row;
    },
    closeOpenRow() {
      openRow?.close();
      openRow = null;
    },
  };
}

export function useSwipeGroup(): SwipeGroup {
  const isSwiping = useSharedValue(false);
  const [group] = useState(() => createSwipeGroup(isSwiping));
  return group;
}
