import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { type ColorName, timings } from "@/theme";

import type { PullStage } from "./pull";

type PullSymbolProps = { stage: SharedValue<PullStage>; color: ColorName };

/** A plus sign that makes a quarter turn into an infinity sign at the serial threshold. */
export function PullSymbol({ stage, color }: PullSymbolProps): ReactElement {
  const progress = useDerivedValue(() =>
    withTiming(stage.get() === "serial" ? 1 : 0, timings.enter),
  );
  const plusStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ rotate: `${progress.get() * 90}deg` }],
  }));
  const infinityStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${(progress.get() - 1) * 90}deg` }, { scale: 0.5 + progress.get() / 2 }],
  }));

  return (
    <View style={styles.symbol}>
      <Animated.View style={[styles.layer, plusStyle]}>
        <Icon color={color} name="add" size={30} />
      </Animated.View>
      <Animated.View style={[styles.layer, infinityStyle]}>
        <Icon color={color} name="infinite" size={44} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 44, height: 32, alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
});
