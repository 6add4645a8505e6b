"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import type { WidgetTask } from "../snapshot";
import { createCompleteClick } from "./click-actions";
import { CollectedChip } from "./CollectedChip";
import { HORIZONTAL_PADDING_DP, TOUCH_TARGET_DP } from "./layout";
import type { WidgetColors, WidgetViewProps } from "./view-props";
import { WidgetIcon } from "./WidgetIcon";

export function TaskListView({ entry, layout, colors }: WidgetViewProps): ReactElement {
  const visibleTasks = entry.tasks.slice(0, layout.rowCount);
  const hiddenCount = entry.dueCount - visibleTasks.length;

  return (
    <FlexWidget style={{ width: "match_parent", paddingRight: HORIZONTAL_PADDING_DP }}>
      <FlexWidget
        style={{ ...ROW_STYLE, height: layout.headerHeight, paddingLeft: HORIZONTAL_PADDING_DP }}
      >
        <TextWidget
          text="Today"
          style={{ fontSize: 16, fontWeight: "700", color: colors.primary }}
        />
        <FlexWidget style={{ ...FILL_STYLE, paddingLeft: 8 }}>
          {hiddenCount > 0 && (
            <TextWidget
              text={`+${hiddenCount} more`}
              truncate="END"
              maxLines={1}
              style={{ fontSize: 12, color: colors.textSecondary }}
            />
          )}
        </FlexWidget>
        <CollectedChip count={entry.collectedCount} colors={colors} />
      </FlexWidget>
      {visibleTasks.map((task) => (
        <TaskRow key={task.id} task={task} height={layout.rowHeight} colors={colors} />
      ))}
    </FlexWidget>
  );
}

type TaskRowProps = { task: WidgetTask; height: number; colors: WidgetColors };

function TaskRow({ task, height, colors }: TaskRowProps): ReactElement {
  // TalkBack reads only the labels of clickable views, so this one describes the whole row.
  const labelParts = [`Mark done: ${task.title}`, task.dueLabel, task.isOverdue && "overdue"];

  return (
    <FlexWidget style={{ ...ROW_STYLE, height }}>
      <FlexWidget
        {...createCompleteClick(task)}
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        style={{ ...ROW_STYLE, width: TOUCH_TARGET_DP, height, paddingLeft: HORIZONTAL_PADDING_DP }}
      >
        <WidgetIcon name="circle" size={20} color={colors.primary} />
      </FlexWidget>
      <FlexWidget style={{ ...FILL_STYLE, paddingRight: 8 }}>
        <TextWidget
          text={task.title}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, fontWeight: "500", color: colors.textPrimary }}
        />
      </FlexWidget>
      <TextWidget
        text={task.dueLabel}
        maxLines={1}
        style={{ fontSize: 12, color: task.isOverdue ? colors.error : colors.textSecondary }}
      />
    </FlexWidget>
  );
}

const ROW_STYLE = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;
// A LinearLayout child takes exactly the remaining width only if its own width is 0.
const FILL_STYLE = { flex: 1, width: 0 } as const;
