import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose: () => void;
};

export function SheetHeader({ title, subtitle, onBack, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack}
          size={24}
          style={styles.backButton}
        />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {subtitle ? (
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
            variant="metadata"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: sizes.listMargin,
    paddingEnd: 14,
    paddingVertical: spacing.sm,
  },
  backButton: { marginStart: -14, marginEnd: -spacing.sm },
  texts: { flex: 1 },
});
