import { DAY_MS } from "../../dates/local-date";
import type { AccountScope, SharingContext } from "../context";

const TOKEN_REFRESH_INTERVAL_MS = DAY_MS;

/** Extends the session, and picks up a name that was changed on another device. */
export async function refreshTokenIfDue(
  { session }: SharingContext,
  { accountId, signal }: AccountScope,
): Promise<void> {
  const { tokenIssuedAt } = session.store.getState();
  if (tokenIssuedAt && Date.now() - Date.parse(tokenIssuedAt) < TOKEN_REFRESH_INTERVAL_MS) return;
  const api = await session.getApi(accountId);
  const sessionToken = await api.refreshSession();
  if (!signal.aborted) await session.saveSession(sessionToken);
}
