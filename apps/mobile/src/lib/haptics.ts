import * as Haptics from "expo-haptics";

// Haptics only accompany an action, so a device without a vibrator must not fail that action.
function ignoreRejection(playback: Promise<void>): void {
  playback.catch(() => undefined);
}

export function playThresholdHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playDragStartHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
}

export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playRefusalHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
