"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import type { WidgetColors } from "./view-props";
import { WidgetIcon } from "./WidgetIcon";

type CollectedChipProps = { count: number; colors: WidgetColors };

export function CollectedChip({ count, colors }: CollectedChipProps): ReactElement {
  return (
    <FlexWidget
      style={{
        flexDirection: "row",
        alignItems: "center",
        flexGap: 4,
        paddingHorizontal: 8,
        paddingVertical: 3,
        borderRadius: 16,
        backgroundColor: colors.fill,
      }}
    >
      <WidgetIcon name="flash" size={12} color={colors.textSecondary} />
      <TextWidget
        text={`${count} collected`}
        truncate="END"
        maxLines={1}
        style={{ fontSize: 12, fontWeight: "600", color: colors.textSecondary }}
      />
    </FlexWidget>
  );
}
