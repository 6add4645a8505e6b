import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { TextInput } from "@/components/TextInput";
import { MAX_REPEAT_INTERVAL } from "@/lib/tasks/model";
import { sizes } from "@/theme";

type IntervalStepperProps = { value: number; onChange: (interval: number) => void };

export function IntervalStepper({ value, onChange }: IntervalStepperProps): ReactElement {
  // Holds "" and "0", which occur while typing but are not intervals.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function changeInterval(interval: number): void {
    setIncompleteText(null);
    onChange(interval);
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    if (Number(digits) >= 1) changeInterval(Number(digits));
    else setIncompleteText(digits);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        disabled={value <= 1}
        icon="remove"
        label="Decrease interval"
        onPress={() => changeInterval(value - 1)}
        tone="primary"
      />
      <TextInput
        aria-label="Interval"
        inputMode="numeric"
        maxLength={String(MAX_REPEAT_INTERVAL).length}
        onBlur={() => setIncompleteText(null)}
        onChangeText={changeText}
        returnKeyType="done"
        selectTextOnFocus
        style={styles.input}
        value={incompleteText ?? String(value)}
        variant="button"
      />
      <IconButton
        disabled={value >= MAX_REPEAT_INTERVAL}
        icon="add"
        label="Increase interval"
        onPress={() => changeInterval(value + 1)}
        tone="primary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", marginEnd: -6 },
  input: { width: sizes.touchTarget, textAlign: "center" },
});
