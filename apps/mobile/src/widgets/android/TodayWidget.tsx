// The library calls components as plain functions, so the React Compiler must add no hooks.
"use no memo";

import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget, type WidgetRepresentation } from "react-native-android-widget";

import { darkColors, lightColors } from "@/theme/colors";
import { radii } from "@/theme/layout";

import type { WidgetEntry } from "../snapshot";
import { OPEN_LIST_CLICK } from "./click-actions";
import { computeWidgetLayout, VERTICAL_PADDING_DP, type WidgetSize } from "./layout";
import { MessageView } from "./MessageView";
import { SummaryView } from "./SummaryView";
import { TaskListView } from "./TaskListView";
import type { WidgetColors, WidgetViewProps } from "./view-props";

const UNAVAILABLE_MESSAGE = "Open Offhand to see your day";

type TodayWidgetProps = Omit<WidgetViewProps, "entry"> & { entry: WidgetEntry | undefined };

/** Renders both themes; the launcher selects one. `entry` is undefined if tasks cannot be read. */
export function renderTodayWidget(
  entry: WidgetEntry | undefined,
  size: WidgetSize,
): WidgetRepresentation {
  const layout = computeWidgetLayout(size, PixelRatio.getFontScale());
  return {
    light: <TodayWidget entry={entry} layout={layout} colors={lightColors as WidgetColors} />,
    dark: <TodayWidget entry={entry} layout={layout} colors={darkColors as WidgetColors} />,
  };
}

function TodayWidget({ entry, layout, colors }: TodayWidgetProps): ReactElement {
  return (
    <FlexWidget
      {...OPEN_LIST_CLICK}
      accessibilityLabel={entry ? describeEntry(entry) : UNAVAILABLE_MESSAGE}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingVertical: VERTICAL_PADDING_DP,
        borderRadius: radii.sheet,
        backgroundColor: colors.surfaceRaised,
      }}
    >
      <WidgetContent entry={entry} layout={layout} colors={colors} />
    </FlexWidget>
  );
}

function WidgetContent({ entry, ...viewProps }: TodayWidgetProps): ReactElement {
  if (!entry) {
    return <MessageView message={UNAVAILABLE_MESSAGE} collectedCount={0} {...viewProps} />;
  }
  if (entry.dueCount === 0) {
    return (
      <MessageView
        message="Nothing due today"
        collectedCount={entry.collectedCount}
        {...viewProps}
      />
    );
  }
  if (viewProps.layout.rowCount === 0) return <SummaryView entry={entry} {...viewProps} />;
  return <TaskListView entry={entry} {...viewProps} />;
}

function describeEntry({ dueCount, overdueCount, collectedCount }: WidgetEntry): string {
  return `Today: ${dueCount} to do, ${overdueCount} overdue, ${collectedCount} collected`;
}
