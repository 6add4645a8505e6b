// SEAM(tooling)
import type { WidgetAdapter } from "@/widgets/widgets";

export function createFakeWidget(): WidgetAdapter {
  return {};
}
