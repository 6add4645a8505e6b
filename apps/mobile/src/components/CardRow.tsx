import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, sizes, spacing } from "@/theme";

import { CARD_LABEL_INSET, CardSeparator } from "./CardSeparator";
import { Icon, type IconName } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type CardRowProps = {
  label: string;
  icon?: IconName;
  /** Takes the position of `icon`, for example an `Avatar`. */
  leading?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  valueColor?: ColorName;
  /** Colors the icon and label of a row that performs an action; such a row has no chevron. */
  actionColor?: ColorName;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Content below the row, aligned with the label. */
  children?: ReactNode;
};

export function CardRow({
  label,
  icon,
  leading,
  subtitle,
  subtitleColor = "textSecondary",
  value,
  valueColor = "textSecondary",
  actionColor,
  trailing,
  onPress,
  children,
}: CardRowProps): ReactElement {
  const labelInset = icon || leading ? CARD_LABEL_INSET : spacing.lg;
  const contentStyle = [styles.content, trailing ? styles.contentBeforeTrailing : null];
  const content = (
    <>
      {icon ? <Icon color={actionColor} name={icon} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={actionColor} weight={actionColor && "medium"}>
            {label}
          </Text>
          {subtitle ? (
            <Text color={subtitleColor} variant="metadata">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color={valueColor} numberOfLines={3} style={styles.value} variant="callout">
            {value}
          </Text>
        ) : null}
      </View>
      {onPress && !trailing && !actionColor && (
        <View style={styles.chevron}>
          <Icon color="outline" name="chevron-forward" size={16} />
        </View>
      )}
    </>
  );
  return (
    <View>
      <CardSeparator inset={labelInset} />
      <View style={styles.row}>
        {onPress ? (
          <Pressable
            aria-label={[label, subtitle, value].filter(Boolean).join(", ")}
            feedback="highlight"
            onPress={onPress}
            style={contentStyle}
          >
            {content}
          </Pressable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {children ? (
        <View style={[styles.below, { paddingStart: labelInset }]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.cardRowHeight,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm,
  },
  contentBeforeTrailing: { paddingEnd: spacing.sm },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  chevron: { marginStart: -6, marginEnd: -2 },
  trailing: { paddingEnd: 14 },
  below: { paddingEnd: 14, paddingBottom: 14 },
});
