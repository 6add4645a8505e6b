import { AppState } from "react-native";

/** Calls `listener` whenever the app becomes active. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
}

/**
 * Calls `listener` whenever the app stops being active. That includes iOS's `inactive` state,
 * because the app switcher can terminate the app from there.
 */
export function subscribeToBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status !== "active") listener();
  });
  return () => subscription.remove();
}
