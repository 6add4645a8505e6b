import type { WidgetTaskHandler } from "react-native-android-widget";

import type { AppRuntime, RuntimeLoader } from "@/runtime/app-runtime";

import { applyClick } from "./click-actions";
import { renderTodayWidget } from "./TodayWidget";

/** Android runs the handler, often without a UI, when a widget is added, resized, due or tapped. */
export function createWidgetTaskHandler(loadRuntime: RuntimeLoader): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (widgetAction === "WIDGET_DELETED") return;

    let runtime: AppRuntime;
    try {
      runtime = await loadRuntime();
    } catch (error) {
      console.warn(`Cannot load the runtime for widget ${widgetInfo.widgetId}.`, error);
      renderWidget(renderTodayWidget(undefined, widgetInfo));
      return;
    }

    applyClick(runtime, { clickAction, clickActionData });
    renderWidget(renderTodayWidget(runtime.widgets.buildSnapshot().entries[0], widgetInfo));
    await runtime.flushPendingWrites();
  };
}
