// SEAM(tooling)
import type { AppCore, Feature } from "@/lib/core";

export type WidgetAdapter = object;

export type Widgets = Feature & { flushPendingWork(): Promise<void> };

export function createWidgets(_core: AppCore, _adapter: WidgetAdapter): Widgets {
  return { start: () => () => undefined, flushPendingWork: async () => undefined };
}
