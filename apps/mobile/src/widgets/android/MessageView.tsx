"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { CollectedChip } from "./CollectedChip";
import { HORIZONTAL_PADDING_DP } from "./layout";
import type { WidgetViewProps } from "./view-props";
import { WidgetIcon } from "./WidgetIcon";

type MessageViewProps = Omit<WidgetViewProps, "entry"> & {
  message: string;
  collectedCount: number;
};

export function MessageView({
  message,
  collectedCount,
  layout,
  colors,
}: MessageViewProps): ReactElement {
  return (
    <FlexWidget
      style={{
        ...CENTERED_STYLE,
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: HORIZONTAL_PADDING_DP,
        flexGap: 8,
      }}
    >
      {!layout.isCompact && (
        <FlexWidget
          style={{
            ...CENTERED_STYLE,
            width: 44,
            height: 44,
            borderRadius: 22,
            backgroundColor: colors.primaryContainer,
          }}
        >
          <WidgetIcon name="check" size={22} color={colors.primary} />
        </FlexWidget>
      )}
      <TextWidget
        text={message}
        style={{ fontSize: 14, fontWeight: "600", textAlign: "center", color: colors.textPrimary }}
      />
      {collectedCount > 0 && <CollectedChip count={collectedCount} colors={colors} />}
    </FlexWidget>
  );
}

const CENTERED_STYLE = { alignItems: "center", justifyContent: "center" } as const;
