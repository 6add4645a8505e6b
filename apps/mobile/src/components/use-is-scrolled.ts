import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type ScrollTracking = {
  isScrolled: boolean;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** `isScrolled` is true while the scroll view that calls `trackScroll` is past `minOffset`. */
export function useIsScrolled(minOffset = 0): ScrollTracking {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    trackScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > minOffset),
  };
}
