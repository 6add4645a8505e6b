import type { WidgetSnapshot } from "@/widgets/snapshot";
import type { WidgetAdapter } from "@/widgets/widgets";

export type FakeWidget = WidgetAdapter & { snapshot: WidgetSnapshot | null };

/** Keeps the last published snapshot. */
export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    snapshot: null,
    async publishSnapshot(snapshot) {
      widget.snapshot = snapshot;
    },
  };
  return widget;
}
