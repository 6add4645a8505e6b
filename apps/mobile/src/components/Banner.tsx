import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing, type Tone, tones, useIsLargeText, useTheme } from "@/theme";

import { Button } from "./Button";
import { FirstLineIcon } from "./FirstLineIcon";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BannerProps = {
  icon: IconName;
  message: string;
  /** The default, "defer", is the amber of a warning. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  icon,
  message,
  tone = "defer",
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, container } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      {isLargeText ? (
        <FirstLineIcon color={foreground} name={icon} textVariant="metadata" />
      ) : (
        <Icon color={foreground} name={icon} />
      )}
      <View style={[styles.content, isLargeText ? styles.contentStacked : styles.contentInline]}>
        <Text color={foreground} style={styles.message} variant="metadata">
          {message}
        </Text>
        {action && (
          <Button
            color={foreground}
            label={action.label}
            onPress={action.onPress}
            size="small"
            style={styles.action}
            variant="text"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: spacing.lg },
  contentStacked: { alignItems: "flex-start" },
  contentInline: { flexDirection: "row", alignItems: "center" },
  message: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the banner's padding.
  action: { margin: -spacing.sm },
});
