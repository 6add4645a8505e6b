import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type TextStyle } from "react-native";

import { spacing } from "@/theme";

import { Text } from "./Text";

type SectionLabelProps = { children: string; style?: StyleProp<TextStyle> };

/** The heading above a card. Its margins assume the 12 pt gap of the screen frames and `Sheet`. */
export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <Text color="textSecondary" role="heading" style={[styles.label, style]} variant="label">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6, marginBottom: -6, paddingHorizontal: spacing.lg },
});
