import { getRetryDelayMs } from "@/lib/backoff";

import type { Schemas, Socket, Transport } from "./types";

const CLOSE_CODE_NOT_AUTHENTICATED = 4401;

/**
 * Keeps a WebSocket open, reconnecting with backoff, and calls `onUpdate` whenever the shares
 * should be fetched. Returns the function that closes the socket.
 */
export function subscribeToLiveUpdates(
  transport: Transport,
  getToken: () => Promise<string>,
  onUpdate: () => void,
): () => void {
  if (transport.apiUrl === null) return () => undefined;
  const socketUrl = `${transport.apiUrl.replace(/^http/, "ws")}/ws`;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let currentSocket = connectSocket();

  function connectSocket(): Socket {
    const socket = transport.openSocket(socketUrl);
    socket.onopen = () => authenticateSocket(socket).catch(() => socket.close());
    // Both event types, `ready` and `shares_changed`, mean that the cursor may be behind.
    socket.onmessage = () => {
      failureCount = 0;
      onUpdate();
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      retryTimer = setTimeout(() => {
        currentSocket = connectSocket();
      }, getRetryDelayMs(failureCount));
      // The fetch then receives the 401 that expires the session.
      if (code === CLOSE_CODE_NOT_AUTHENTICATED) onUpdate();
    };
    return socket;
  }

  async function authenticateSocket(socket: Socket): Promise<void> {
    const message: Schemas["LiveAuthenticationRequest"] = { token: await getToken() };
    socket.send(JSON.stringify(message));
  }

  return () => {
    clearTimeout(retryTimer);
    // On Android, `close` does nothing while the socket is connecting.
    currentSocket.onopen = () => currentSocket.close();
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    currentSocket.close();
  };
}
