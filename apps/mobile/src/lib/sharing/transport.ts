import type { Transport } from "@/api/types";

/** Returns `null` for a missing address, and for one without HTTPS in a release build. */
export function resolveApiUrl(url: string | undefined, isDevelopment: boolean): string | null {
  const allowedScheme = isDevelopment ? /^https?:\/\// : /^https:\/\//;
  return url && allowedScheme.test(url) ? url.replace(/\/+$/, "") : null;
}

export function createNetworkTransport(apiUrl: string | null): Transport {
  return { apiUrl, fetch: (request) => fetch(request), openSocket: (url) => new WebSocket(url) };
}
