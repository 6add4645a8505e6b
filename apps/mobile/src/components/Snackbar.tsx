import type { ReactElement } from "react";
import Animated from "react-native-reanimated";

import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radii,
  shadows,
  spacing,
  transitions,
} from "@/theme";

import { IconButton } from "./IconButton";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SnackbarProps = {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Shows a close button, for a snackbar that does not time out. */
  onDismiss?: () => void;
};

export function Snackbar({ message, action, onDismiss }: SnackbarProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      entering={transitions.fadeIn}
      exiting={transitions.fadeOut}
      role="status"
      style={styles.snackbar}
    >
      <Text
        color="onSnackbar"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
        variant="callout"
      >
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text
            color="snackbarAction"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            variant="callout"
            weight="semibold"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton color="onSnackbar" icon="close" label="Dismiss" onPress={onDismiss} />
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
    paddingStart: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, marginVertical: spacing.sm },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
}));
