import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { tones, useTheme } from "@/theme";

import type { SwipeAction } from "./swipe";

type SwipeMenuButtonProps = { action: SwipeAction; onClose: () => void };

const NARROW_WINDOW_WIDTH_PT = 360;

export function SwipeMenuButton({ action, onClose }: SwipeMenuButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width <= NARROW_WINDOW_WIDTH_PT;
  const { foreground, container } = tones[action.tone];

  function triggerAction(): void {
    onClose();
    action.onTrigger();
  }

  return (
    <Pressable
      aria-label={action.label}
      onPress={triggerAction}
      style={[styles.button, { backgroundColor: colors[container] }]}
    >
      <Icon color={foreground} name={action.icon} size={20} />
      {/* The button is a fixed fraction of the row, so a scaled label would be clipped. */}
      <Text
        align="center"
        allowFontScaling={false}
        color={foreground}
        style={[styles.label, isNarrow && styles.narrowLabel]}
        variant="tab"
        weight="semibold"
      >
        {action.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, overflow: "hidden" },
  label: { width: 80 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
});
