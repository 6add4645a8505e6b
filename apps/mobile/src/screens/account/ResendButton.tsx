import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { sizes } from "@/theme";

type ResendButtonProps = { availableAtMs: number; isLoading: boolean; onPress: () => void };

function countSecondsUntil(timeMs: number): number {
  return Math.max(0, Math.ceil((timeMs - Date.now()) / 1000));
}

export function ResendButton({
  availableAtMs,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(() => countSecondsUntil(availableAtMs));

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds(countSecondsUntil(availableAtMs)), 1000);
    return () => clearInterval(timer);
  }, [availableAtMs]);

  if (remainingSeconds === 0) {
    return (
      <Button
        isLoading={isLoading}
        label="Send a new code"
        onPress={onPress}
        size="small"
        variant="text"
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text align="center" color="textSecondary" style={styles.text} variant="metadata">
        Send a new code in 0:{String(remainingSeconds).padStart(2, "0")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: "center" },
  text: { fontVariant: ["tabular-nums"] },
});
