import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, shadows, sizes, spacing, useIsTablet } from "@/theme";

import { AndroidBackHandler } from "./AndroidBackHandler";
import { HeaderSeparator } from "./HeaderSeparator";
import { PanelFooter } from "./PanelFooter";
import { SheetHeader } from "./SheetHeader";
import { useIsOverflowing } from "./use-is-overflowing";
import { useIsScrolled } from "./use-is-scrolled";
import { useSheetMotion } from "./use-sheet-motion";

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Called after the user has dismissed the sheet and it has animated out. */
  onClose: () => void;
  /** For a second step inside one sheet. A back button and Android's Back call it. */
  onBack?: () => void;
  /**
   * True fits the sheet to `children`, pads them and scrolls them when needed. False makes the
   * sheet full height and leaves padding and scrolling to a list in `children`.
   */
  isScrollable?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Scrolls to this offset within `children` when they do not fit. */
  scrollOffset?: number;
  children: ReactNode;
};

/** A bottom sheet on phones and a centered dialog on tablets. It fills a transparent modal route. */
export function Sheet({
  title,
  subtitle,
  onClose,
  onBack,
  isScrollable = true,
  footer,
  scrollOffset,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { scrimStyle, panelStyle, measurePanel, createDragGesture, dismissSheet } = useSheetMotion(
    isTablet,
    onClose,
  );
  const { isOverflowing, scrollViewProps } = useIsOverflowing();
  const { isScrolled, trackScroll } = useIsScrolled();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isOverflowing && scrollOffset !== undefined)
      scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [isOverflowing, scrollOffset]);

  return (
    <View
      aria-label={title}
      aria-modal
      onAccessibilityEscape={dismissSheet}
      role="dialog"
      style={styles.fill}
    >
      {onBack && <AndroidBackHandler onBack={onBack} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            isTablet
              ? [styles.dialogArea, { paddingBottom: insets.bottom + spacing.xxl }]
              : styles.sheetArea,
            { paddingTop: insets.top + (isTablet ? spacing.xxl : spacing.sm) },
          ]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
            tabIndex={-1}
            testID="sheet-backdrop"
          />
          <Animated.View
            onLayout={measurePanel}
            style={[
              styles.panel,
              isTablet ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }],
              !isScrollable && styles.fill,
              panelStyle,
            ]}
          >
            <GestureDetector gesture={createDragGesture()}>
              <View collapsable={false} testID="sheet-header">
                {!isTablet && <View style={styles.dragHandle} />}
                <SheetHeader
                  onBack={onBack}
                  onClose={dismissSheet}
                  subtitle={subtitle}
                  title={title}
                />
              </View>
            </GestureDetector>
            {isOverflowing && isScrolled && <HeaderSeparator />}
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                onScroll={trackScroll}
                scrollEventThrottle={16}
                {...scrollViewProps}
              >
                <GestureDetector gesture={createDragGesture().enabled(!isOverflowing)}>
                  <View
                    collapsable={false}
                    style={[styles.content, footer ? styles.contentAboveFooter : null]}
                  >
                    {children}
                  </View>
                </GestureDetector>
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? <PanelFooter hasSeparator={isOverflowing}>{footer}</PanelFooter> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  sheetArea: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  dialogArea: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    overflow: "hidden",
    backgroundColor: colors.surfaceRaised,
  },
  sheet: {
    maxWidth: sizes.columnWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: {
    maxWidth: 460,
    maxHeight: 780,
    paddingTop: spacing.sm,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  dragHandle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    opacity: 0.35,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.cardMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  contentAboveFooter: { paddingBottom: spacing.sm },
}));
