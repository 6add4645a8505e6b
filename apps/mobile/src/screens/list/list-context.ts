import { createContext, type RefObject, use } from "react";
import type { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import type { SwipeGroup } from "@/components/SwipeRow";

import type { ListController, ListState } from "./list-controller";

/** No member changes identity, so reading the context never re-renders a row. */
export type ListContextValue = {
  controller: ListController;
  swipeGroup: SwipeGroup;
  /** True from touch-down on the list until the finger lifts or a row swipe takes it over. */
  isTouched: SharedValue<boolean>;
  isDragging: SharedValue<boolean>;
  /** The mounted entry field or title editor, which the list keeps above the keyboard. */
  activeFieldRef: RefObject<View | null>;
};

export const ListContext = createContext<ListContextValue | null>(null);

export function useListContext(): ListContextValue {
  const context = use(ListContext);
  if (!context) throw new Error("useListContext was called outside ListContext.");
  return context;
}

export function useListState<Value>(selector: (state: ListState) => Value): Value {
  return useStore(useListContext().controller.store, selector);
}
