import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function that keeps its identity and calls the `callback` of the latest render. */
export function useStableCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  }, [callback]);
  return useCallback(() => callbackRef.current(), []);
}
