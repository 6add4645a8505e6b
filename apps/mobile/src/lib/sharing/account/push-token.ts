import type { AccountScope, SharingContext } from "../context";

export async function registerPushToken(
  { session, notifications }: SharingContext,
  { accountId, signal }: AccountScope,
): Promise<void> {
  const pushToken = await notifications.getDevicePushToken();
  if (signal.aborted) return;
  const api = await session.getApi(accountId);
  await api.setPushToken(pushToken);
}
