import NetInfo from "@react-native-community/netinfo";

// On iOS, the default reachability check polls a Google URL. `configure` also removes every
// listener, so it must run once, before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` whenever the device regains a connection. Returns the unsubscribe function. */
export function subscribeToReconnect(listener: () => void): () => void {
  let wasDisconnected = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasDisconnected) listener();
    wasDisconnected = !isConnected;
  });
}
