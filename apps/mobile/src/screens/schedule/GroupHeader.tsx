import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { spacing } from "@/theme";

type GroupHeaderProps = {
  title: string;
  /** A small text button at the trailing end. */
  action?: ReactNode;
};

export function GroupHeader({ title, action }: GroupHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text color="textSecondary" role="heading" variant="label">
        {title}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingStart: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // The 44 pt touch target extends into the space around the header.
  action: { marginVertical: -13 },
});
