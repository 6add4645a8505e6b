import { AppState, type AppStateStatus } from "react-native";

/** Sends `status` to every `AppState` listener that has not been removed. */
export function emitAppState(status: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (eventName === "change" && !isRemoved) listener(status);
  });
}
