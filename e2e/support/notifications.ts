import type { Locator, Page } from "@playwright/test";

type FakeNotificationState = {
  notifications: "granted" | "requestable" | "blocked";
  promptResult: "granted" | "blocked";
  canScheduleExactAlarms: boolean;
  pending: { soundId: string }[];
  deliveryLog: unknown[];
};

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  adapters: {
    notifications: {
      store: {
        getState(): FakeNotificationState;
        setState(state: Partial<FakeNotificationState>): void;
      };
      deliverDueRequests(): void;
    };
  };
};

export function getNotifications(page: Page): Locator {
  return page.getByTestId("notification");
}

/** Delivers whatever is due, and returns the state of the preview's notification center. */
export function readNotificationState(page: Page): Promise<FakeNotificationState> {
  return page.evaluate(() => {
    const { notifications } = offhandRuntime.adapters;
    notifications.deliverDueRequests();
    return notifications.store.getState();
  });
}

export async function listPendingRequests(page: Page): Promise<FakeNotificationState["pending"]> {
  return (await readNotificationState(page)).pending;
}

/** Changes permissions as the system settings would, and returns to the app. */
export async function setNotificationState(
  page: Page,
  state: Partial<FakeNotificationState>,
): Promise<void> {
  await page.evaluate((newState) => {
    offhandRuntime.adapters.notifications.store.setState(newState);
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
