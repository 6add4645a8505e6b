// SEAM(reminders)
import type { RuntimeLoader } from "@/runtime/app-runtime";

export function registerNotificationTask(_loadRuntime: RuntimeLoader): void {}
