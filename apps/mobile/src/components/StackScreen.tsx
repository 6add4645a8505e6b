import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from "@/theme";

import { HeaderSeparator } from "./HeaderSeparator";
import { IconButton } from "./IconButton";
import { Screen, type ScreenProps } from "./Screen";
import { screenStyles } from "./screen-styles";
import { Text } from "./Text";
import { useFontScale } from "./use-font-scale";
import { useIsScrolled } from "./use-is-scrolled";

type StackScreenProps = ScreenProps & {
  /** Without it there is no back button, as in the tablet's detail pane. */
  onBack?: () => void;
  title?: string;
  /** Controls at the trailing end of the header. */
  headerActions?: ReactNode;
};

/** Leaves room for a field's error and the button below it. */
const KEYBOARD_CLEARANCE = 96;

/** The frame of a pushed screen: a header, then a stack of cards that scrolls clear of the keyboard. */
export function StackScreen({
  onBack,
  title,
  headerActions,
  backgroundColor,
  children,
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const titleHeight = typography.screenTitle.lineHeight * useFontScale(MAX_COMPACT_FONT_SCALE);
  const { isScrolled, trackScroll } = useIsScrolled(title ? titleHeight : 0);
  return (
    <Screen backgroundColor={backgroundColor}>
      <View style={[screenStyles.column, styles.header]}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} size={26} />}
        {isScrolled && title ? (
          <Text
            aria-hidden
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
            variant="section"
          >
            {title}
          </Text>
        ) : null}
        <View style={styles.headerActions}>{headerActions}</View>
      </View>
      {isScrolled && <HeaderSeparator />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[
          screenStyles.column,
          screenStyles.cardStack,
          { paddingBottom: insets.bottom + spacing.xxxl },
        ]}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        scrollEventThrottle={16}
      >
        {title ? (
          <Text role="heading" style={styles.title} variant="screenTitle">
            {title}
          </Text>
        ) : null}
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingStart: spacing.sm,
    paddingEnd: sizes.cardMargin,
    paddingVertical: spacing.sm,
  },
  headerActions: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  title: { paddingHorizontal: sizes.listMargin - sizes.cardMargin, paddingBottom: spacing.xs },
});
