import { useCallback, useEffect, useRef } from "react";

/** Returns a function that never changes and calls the latest `callback`. */
export function useStableCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  }, [callback]);
  return useCallback(() => callbackRef.current(), []);
}
