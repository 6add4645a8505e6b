import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { type ColorName, MAX_COMPACT_FONT_SCALE, sizes } from "@/theme";

import { Circle } from "./Circle";
import { Pressable, type PressableProps } from "./Pressable";
import { Text } from "./Text";

type SelectableCircleProps = Pick<PressableProps, "disabled" | "style"> & {
  role: "radio" | "checkbox";
  /** The accessibility label. */
  label: string;
  /** One or two characters. */
  text: string;
  /** Shown above the circle. */
  caption?: string;
  isSelected: boolean;
  unselectedColor?: ColorName;
  onPress: () => void;
};

/** One option in a row of days or numbers. */
export function SelectableCircle({
  label,
  text,
  caption,
  isSelected,
  unselectedColor = "surfaceRaised",
  onPress,
  style,
  ...props
}: SelectableCircleProps): ReactElement {
  function selectOption(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      aria-checked={isSelected}
      aria-label={label}
      onPress={selectOption}
      style={[styles.option, style]}
      {...props}
    >
      {caption ? (
        <Text
          adjustsFontSizeToFit
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
          variant="caption"
        >
          {caption}
        </Text>
      ) : null}
      <Circle color={isSelected ? "primary" : unselectedColor} size={38}>
        <Text
          color={isSelected ? "onPrimary" : "textPrimary"}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="rowTitle"
        >
          {text}
        </Text>
      </Circle>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center", gap: 6 },
});
