import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { createThemedStyles, radii, shadows, spacing } from "@/theme";

import { PanelFooter } from "./PanelFooter";
import { useIsOverflowing } from "./use-is-overflowing";

type DialogProps = {
  /** The accessibility label. */
  label: string;
  onDismiss: () => void;
  /** Stays visible below `children`, which scroll when they do not fit. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A centered modal panel, shown for as long as it is mounted. */
export function Dialog({ label, onDismiss, footer, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { isOverflowing, scrollViewProps } = useIsOverflowing();
  const scrollViewRef = useRef<ScrollView>(null);

  // Text that is cut between two lines does not look scrollable.
  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      animationType="fade"
      aria-label={label}
      navigationBarTranslucent
      onRequestClose={onDismiss}
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      transparent
    >
      <View onAccessibilityEscape={onDismiss} style={styles.scrim}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
          tabIndex={-1}
        />
        <View aria-label={label} aria-modal role="alertdialog" style={styles.panel}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, footer ? styles.contentAboveFooter : null]}
            keyboardShouldPersistTaps="handled"
            ref={scrollViewRef}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
          {footer ? <PanelFooter hasSeparator={isOverflowing}>{footer}</PanelFooter> : null}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: "100%",
    maxWidth: 352,
    maxHeight: "85%",
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.xs },
}));
