// SEAM(tooling)
import type { RuntimeLoader } from "@/runtime/app-runtime";
import type { WidgetAdapter } from "@/widgets/widgets";

export function createWidgetAdapter(): WidgetAdapter {
  return {};
}

export function registerWidgetTask(_loadRuntime: RuntimeLoader): void {}
