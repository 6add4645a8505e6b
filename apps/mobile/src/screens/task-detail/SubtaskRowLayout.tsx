import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_LABEL_INSET, CardSeparator } from "@/components/CardSeparator";
import { FieldError } from "@/components/FieldError";
import { sizes, spacing } from "@/theme";

type SubtaskRowLayoutProps = { leading: ReactNode; error: string | null; children: ReactNode };

export function SubtaskRowLayout({
  leading,
  error,
  children,
}: SubtaskRowLayoutProps): ReactElement {
  return (
    <View>
      <CardSeparator />
      <View style={styles.row}>
        <View style={styles.leading}>{leading}</View>
        {children}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: sizes.cardRowHeight },
  leading: { width: CARD_LABEL_INSET, alignItems: "center", paddingStart: spacing.xs },
  error: { paddingStart: CARD_LABEL_INSET, paddingEnd: spacing.lg, paddingBottom: spacing.md },
});
