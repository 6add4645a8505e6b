import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  shadows,
  sizes,
  useIsLargeText,
} from "@/theme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

const LARGE_TEXT_MAX_COLUMN_COUNT = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Left to wrap by themselves, the options would put the last one alone on a second row.
  const hasTwoRows = useIsLargeText() && options.length > LARGE_TEXT_MAX_COLUMN_COUNT;
  const columnPercent = Math.floor(100 / Math.ceil(options.length / 2));

  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    playSelectionHaptic();
    onValueChange(selectedValue);
  }

  return (
    <View aria-label={label} role="radiogroup" style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => selectValue(option.value)}
            role="radio"
            style={[styles.touchTarget, hasTwoRows && { flexBasis: `${columnPercent}%` }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                color={isSelected ? "onSelectedSegment" : "textSecondary"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                align="center"
                variant="label"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: 2 },
  // The visible track is shorter than the 44 pt touch targets on it.
  track: {
    position: "absolute",
    top: 5,
    bottom: 5,
    start: 0,
    end: 0,
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
  touchTarget: { flexGrow: 1, minWidth: sizes.touchTarget, paddingVertical: 7 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 30,
    paddingHorizontal: 6,
    borderRadius: 8,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: shadows.control },
}));
