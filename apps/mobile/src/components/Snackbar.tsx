import type { ReactElement } from "react";
import Animated from "react-native-reanimated";

import { createThemedStyles, radii, shadows, spacing, transitions } from "@/theme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SnackbarProps = { message: string; action?: { label: string; onPress: () => void } };

export function Snackbar({ message, action }: SnackbarProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      entering={transitions.fadeIn}
      exiting={transitions.fadeOut}
      role="status"
      style={styles.snackbar}
    >
      <Text color="onSnackbar" numberOfLines={3} style={styles.message} variant="callout">
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text color="snackbarAction" variant="callout" weight="semibold">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, marginVertical: spacing.sm },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    marginEnd: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
}));
