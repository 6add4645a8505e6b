import { useState } from "react";
import type { ScrollViewProps } from "react-native";

type OverflowTracking = {
  isOverflowing: boolean;
  measurementProps: Pick<ScrollViewProps, "onContentSizeChange" | "onLayout">;
};

/** `isOverflowing` is true while the scroll view with `measurementProps` is shorter than its content. */
export function useIsOverflowing(): OverflowTracking {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    measurementProps: {
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    },
  };
}
