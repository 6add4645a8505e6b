import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing, useIsTablet } from "@/theme";

import { HeaderSeparator } from "./HeaderSeparator";
import { Screen, type ScreenProps } from "./Screen";
import { screenStyles } from "./screen-styles";
import { Text } from "./Text";
import { useIsScrolled } from "./use-is-scrolled";

type TabScreenProps = ScreenProps & {
  title: string;
  /** True scrolls `children` as a stack of cards. Pass false when they include their own list. */
  isScrollable?: boolean;
};

export function TabScreen({
  title,
  backgroundColor,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const { isScrolled, trackScroll } = useIsScrolled();
  const insets = useSafeAreaInsets();
  // On a phone, the tab bar covers this inset.
  const bottomInset = useIsTablet() ? insets.bottom : 0;
  return (
    <Screen backgroundColor={backgroundColor}>
      <Text role="heading" style={[screenStyles.column, styles.title]} variant="screenTitle">
        {title}
      </Text>
      {isScrolled && <HeaderSeparator />}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[
            screenStyles.column,
            screenStyles.cardStack,
            { paddingBottom: bottomInset + spacing.xxxl },
          ]}
          onScroll={trackScroll}
          scrollEventThrottle={16}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[screenStyles.column, screenStyles.fill]}>{children}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: sizes.listMargin, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
