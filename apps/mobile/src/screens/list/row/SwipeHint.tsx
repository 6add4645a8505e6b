import type { ReactElement } from "react";
import Animated from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { createThemedStyles, radii, sizes, spacing, transitions } from "@/theme";

export function SwipeHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={transitions.fadeIn} style={styles.hint}>
      <Icon name="swap-horizontal" />
      <Text color="primary" style={styles.message} variant="metadata" weight="medium">
        Swipe right to finish or plan.{"\n"}Swipe left to delete.
      </Text>
      <IconButton
        color="textSecondary"
        icon="close"
        label="Dismiss hint"
        onPress={onDismiss}
        size={18}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: sizes.cardMargin,
    marginVertical: spacing.xs,
    paddingStart: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.md },
}));
