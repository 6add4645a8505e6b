"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { CollectedChip } from "./CollectedChip";
import { HORIZONTAL_PADDING_DP } from "./layout";
import type { WidgetViewProps } from "./view-props";

export function SummaryView({ entry, layout, colors }: WidgetViewProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: HORIZONTAL_PADDING_DP,
      }}
    >
      {!layout.isCompact && (
        <TextWidget
          text="Today"
          style={{ fontSize: 16, fontWeight: "700", color: colors.primary }}
        />
      )}
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: 6 }}>
        <TextWidget
          text={String(entry.dueCount)}
          allowFontScaling={false}
          style={{ fontSize: 34, fontWeight: "700", color: colors.textPrimary }}
        />
        <TextWidget
          text="to do"
          maxLines={1}
          style={{ fontSize: 14, color: colors.textSecondary }}
        />
      </FlexWidget>
      {entry.overdueCount > 0 && (
        <TextWidget
          text={`${entry.overdueCount} overdue`}
          maxLines={1}
          style={{ fontSize: 13, color: colors.error }}
        />
      )}
      <FlexWidget style={{ flex: 1 }} />
      <CollectedChip count={entry.collectedCount} colors={colors} />
    </FlexWidget>
  );
}
