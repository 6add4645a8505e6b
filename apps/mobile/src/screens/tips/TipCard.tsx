import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FirstLineIcon } from "@/components/FirstLineIcon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import type { Tip } from "@/lib/tips/tip-catalog";
import { createThemedStyles, radii, spacing } from "@/theme";

type TipCardProps = {
  tip: Tip;
  onDismiss?: () => void;
  /** An action below the text. */
  children?: ReactNode;
};

export function TipCard({ tip, onDismiss, children }: TipCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card} testID="tip-card">
      <FirstLineIcon name="bulb-outline" textVariant="callout" />
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          <Text style={onDismiss && styles.titleBeforeDismiss} variant="callout" weight="semibold">
            {tip.title}
          </Text>
          <Text variant="callout">{tip.text}</Text>
        </View>
        {children}
      </View>
      {onDismiss && (
        <IconButton
          color="textSecondary"
          icon="close"
          label="Dismiss tip"
          onPress={onDismiss}
          size={18}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  content: { flex: 1 },
  texts: { gap: 2 },
  titleBeforeDismiss: { paddingEnd: spacing.xxl },
  dismissButton: { position: "absolute", top: spacing.xs, end: spacing.xs },
}));
