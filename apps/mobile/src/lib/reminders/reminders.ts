import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { subscribeToBackground, subscribeToForeground } from "../app-state";
import type { AppCore, Feature } from "../core";
import { subscribeToTimeZone } from "../dates/time-zone-key";
import { createSerialQueue } from "../serial-queue";
import type { Commit } from "../tasks/commit";
import { createActionProcessor } from "./actions";
import type { NotificationAdapter } from "./notification-adapter";
import { parseNotificationData } from "./notification-data";
import type { NotificationService } from "./notification-service";
import { hasReminder } from "./occurrences";
import { createPermissions, type MissingPermission, type PermissionState } from "./permissions";
import { createReconciler } from "./reconciler";
import { createImmediateRequest } from "./requests";

// Longer than a row's animation, so that planning does not compete with launch, an edit or typing.
const RECONCILE_DELAY_MS = 400;

export type RemindersState = {
  hasSchedulingFailed: boolean;
  /** The route of a tapped notification, until the UI has opened it. */
  pendingRoute: string | null;
};

export type Reminders = Feature &
  NotificationService & {
    store: StoreApi<RemindersState>;
    permissions: StoreApi<PermissionState>;
    requestMissingPermission(permission: MissingPermission): Promise<void>;
    handleRemotePush(): Promise<void>;
    /** Applies queued actions, reconciles the plan and awaits presentations. Never rejects. */
    flushPendingWork(): Promise<void>;
  };

export async function openReminders(
  core: AppCore,
  adapter: NotificationAdapter,
): Promise<Reminders> {
  const store = createStore<RemindersState>(() => ({
    hasSchedulingFailed: false,
    pendingRoute: null,
  }));
  const permissions = createPermissions(adapter);
  const reconciler = createReconciler(core, adapter);
  const actions = createActionProcessor(core, adapter);
  const enqueueDisplayChange = createSerialQueue();
  let remotePushHandler = async (): Promise<void> => undefined;
  let reconcileTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;

  async function reconcilePlan(): Promise<void> {
    clearTimeout(reconcileTimer);
    try {
      await reconciler.reconcilePlan();
      store.setState({ hasSchedulingFailed: false });
    } catch (error) {
      console.warn("Cannot reconcile the notification plan.", error);
      store.setState({ hasSchedulingFailed: true });
    }
  }

  function scheduleReconciliation(): void {
    clearTimeout(reconcileTimer);
    if (!isRunning) return;
    // Timers stop in the background, so a change made there cannot wait for the delay.
    if (AppState.currentState === "background") void reconcilePlan();
    else reconcileTimer = setTimeout(reconcilePlan, RECONCILE_DELAY_MS);
  }

  function processQueuedActions(): Promise<void> {
    return logFailure("read the notification action queue", actions.processQueuedActions());
  }

  async function flushPendingWork(): Promise<void> {
    await processQueuedActions();
    await reconcilePlan();
    // A share event is announced once, so a headless task must not end before it is displayed.
    await enqueueDisplayChange(async () => undefined);
  }

  function requestPermission(): Promise<void> {
    return logFailure("request notification permission", permissions.requestPermissionOnce());
  }

  function handleRemotePush(): Promise<void> {
    return logFailure("handle a remote push", remotePushHandler());
  }

  async function refreshFromSystem(): Promise<void> {
    await logFailure("read notification permissions", permissions.refreshPermissions());
    await processQueuedActions();
    scheduleReconciliation();
    // Reminders also arrive without a foreground commit: from a backup or a background sync.
    if (core.tasks.store.getState().orderedTasks.some(hasReminder)) await requestPermission();
  }

  function handleCommit({ changes }: Commit): void {
    // A dated task without a reminder still counts toward the badge.
    if (changes.some(({ before, after }) => before?.dueAt || after?.dueAt)) {
      scheduleReconciliation();
    }
    if (changes.some(({ before, after }) => hasReminder(after) && !hasReminder(before))) {
      void requestPermission();
    }
  }

  function handleClockTick(): void {
    void logFailure("set the badge count", reconciler.updateBadge());
    // Without permission, iOS can refuse every request, and a retry would fail too.
    const isGranted = permissions.store.getState().notifications === "granted";
    if (isGranted && store.getState().hasSchedulingFailed) scheduleReconciliation();
  }

  // A request keeps the precision that was permitted when it was scheduled.
  function rescheduleAfterPermissionChange(
    state: PermissionState,
    previous: PermissionState,
  ): void {
    const hasChanged =
      state.notifications !== previous.notifications ||
      state.canScheduleExactAlarms !== previous.canScheduleExactAlarms;
    if (!hasChanged) return;
    reconciler.invalidateRequests();
    scheduleReconciliation();
  }

  function start(): () => void {
    isRunning = true;
    const unsubscribeFunctions = [
      core.tasks.subscribeToCommits(handleCommit),
      core.settings.subscribe(scheduleReconciliation),
      core.clock.subscribe(handleClockTick),
      subscribeToTimeZone(core.clock, scheduleReconciliation),
      permissions.store.subscribe(rescheduleAfterPermissionChange),
      subscribeToForeground(refreshFromSystem),
      subscribeToBackground(reconcilePlan),
      adapter.subscribe({
        onActionQueued: flushPendingWork,
        onDelivery: scheduleReconciliation,
        onRemotePush: handleRemotePush,
        onTap: (data) =>
          store.setState({ pendingRoute: parseNotificationData(data)?.route ?? null }),
      }),
    ];
    void refreshFromSystem();
    return () => {
      isRunning = false;
      clearTimeout(reconcileTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    store,
    permissions: permissions.store,
    start,
    flushPendingWork,
    requestPermission,
    handleRemotePush,
    getDevicePushToken: () => adapter.getDevicePushToken(),
    setShareActionHandler: actions.setShareActionHandler,
    setRemotePushHandler(handler) {
      remotePushHandler = handler;
    },
    setOneShotReminders(reminders) {
      reconciler.setOneShotReminders(reminders);
      scheduleReconciliation();
    },
    requestMissingPermission: (permission) =>
      logFailure(
        `request permission "${permission}"`,
        permissions.requestMissingPermission(permission),
      ),
    presentNotification: (notification) =>
      logFailure(
        `present notification "${notification.id}"`,
        enqueueDisplayChange(() =>
          adapter.presentNotification(createImmediateRequest(notification, Date.now())),
        ),
      ),
    dismissNotification: (id) =>
      logFailure(
        `dismiss notification "${id}"`,
        enqueueDisplayChange(() => adapter.dismissNotification(id)),
      ),
  };
}

/** Tasks must keep working without notifications, so a failure here never reaches the caller. */
function logFailure(description: string, operation: Promise<void>): Promise<void> {
  return operation.catch((error: unknown) => console.warn(`Cannot ${description}.`, error));
}
