import { useState } from "react";
import type { ScrollViewProps } from "react-native";

type OverflowTracking = {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, "focusable" | "onContentSizeChange" | "onLayout">;
};

/** `isOverflowing` is true while the scroll view with `scrollViewProps` is shorter than its content. */
export function useIsOverflowing(): OverflowTracking {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  return {
    isOverflowing,
    scrollViewProps: {
      // A hardware keyboard scrolls only a view that has focus, and plain text takes none.
      focusable: isOverflowing,
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    },
  };
}
