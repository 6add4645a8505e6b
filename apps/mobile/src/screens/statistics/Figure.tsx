import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { pluralizeNoun } from "@/components/format-count";
import { Text } from "@/components/Text";
import type { ColorName } from "@/theme";

type FigureProps = {
  label: string;
  value: number;
  /** In the singular. */
  unit: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A large number with its label and unit, which a screen reader announces as one phrase. */
export function Figure({ label, value, unit, color, style }: FigureProps): ReactElement {
  const valueText = value.toLocaleString();
  const unitText = pluralizeNoun(value, unit);
  return (
    <View accessible aria-label={`${label}: ${valueText} ${unitText}`} role="group" style={style}>
      <Text color="textSecondary" variant="metadata">
        {label}
      </Text>
      <View style={styles.valueLine}>
        <Text color={color} variant="figure">
          {valueText}
        </Text>
        <Text color="textSecondary" variant="callout" weight="medium">
          {unitText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
