import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes, spacing } from "@/theme";

type PanelFooterProps = { hasSeparator: boolean; children: ReactNode };

/** The buttons below the scrolling content of a `Sheet` or a `Dialog`. */
export function PanelFooter({ hasSeparator, children }: PanelFooterProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, hasSeparator && styles.separated]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.cardMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: sizes.separator,
    borderTopColor: "transparent",
  },
  // Only the color changes: a change in height would move the content after it is measured.
  separated: { borderTopColor: colors.separator },
}));
