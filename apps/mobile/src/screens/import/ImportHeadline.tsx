import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/use-announcement";
import { spacing, type Tone } from "@/theme";

type ImportHeadlineProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
};

const ICON_CIRCLE_SIZE = 56;

export function ImportHeadline({
  icon,
  tone,
  title,
  detail,
  children,
}: ImportHeadlineProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card isPadded>
      <View style={styles.headline}>
        <IconCircle icon={icon} tone={tone} size={ICON_CIRCLE_SIZE} />
        <Text variant="sheetTitle" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {detail}
        </Text>
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  footer: { marginTop: spacing.md },
});
