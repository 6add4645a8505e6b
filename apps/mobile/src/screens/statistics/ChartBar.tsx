import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, timings } from "@/theme";

type ChartBarProps = {
  /** The accessibility label. */
  label: string;
  count: number;
  height: number;
  /** From 0 to 1: how late this bar starts to grow. */
  staggerFraction: number;
  isNarrow: boolean;
  isHighlighted: boolean;
  isCountVisible: boolean;
  onPress: () => void;
};

const MIN_BAR_HEIGHT = 4;
const STAGGER_DURATION_MS = 200;

export function ChartBar({
  label,
  count,
  height,
  staggerFraction,
  isNarrow,
  isHighlighted,
  isCountVisible,
  onPress,
}: ChartBarProps): ReactElement {
  const styles = useStyles();
  const animatedHeight = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));

  useEffect(() => {
    const growth = withTiming(Math.max(MIN_BAR_HEIGHT, height), timings.enter);
    animatedHeight.set(withDelay(staggerFraction * STAGGER_DURATION_MS, growth));
  }, [animatedHeight, height, staggerFraction]);

  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.column}>
      {isCountVisible && (
        <Text
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.count}
          variant="chip"
        >
          {count}
        </Text>
      )}
      {isCountVisible && isNarrow && <View style={styles.leaderLine} />}
      <Animated.View
        style={[
          isNarrow ? styles.narrowBar : styles.wideBar,
          isHighlighted ? styles.highlightedBar : styles.mutedBar,
          heightStyle,
        ]}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  count: { width: 44, marginBottom: 1 },
  // Lifts the count of a narrow bar above its taller neighbors.
  leaderLine: { flex: 1, width: 1, backgroundColor: colors.outline },
  wideBar: { width: "80%", borderRadius: 8 },
  narrowBar: { width: "70%", borderRadius: 3 },
  mutedBar: { backgroundColor: colors.primaryMuted },
  highlightedBar: { backgroundColor: colors.primary },
}));
