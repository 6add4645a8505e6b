import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { createThemedStyles, sizes, spacing, useIsTablet } from "@/theme";

type Tab = { routeName: string; label: string; icon: IconName; selectedIcon: IconName };

const TABS: readonly Tab[] = [
  {
    routeName: "index",
    label: "List",
    icon: "checkmark-circle-outline",
    selectedIcon: "checkmark-circle",
  },
  {
    routeName: "statistics",
    label: "Statistics",
    icon: "stats-chart-outline",
    selectedIcon: "stats-chart",
  },
  { routeName: "history", label: "History", icon: "time-outline", selectedIcon: "time" },
  { routeName: "settings", label: "Settings", icon: "settings-outline", selectedIcon: "settings" },
];

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** The largest scale at which "Statistics" fits a quarter of a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** A bottom bar on phones and a rail on tablets. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const containerStyle = isTablet
    ? [styles.rail, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View role="tablist" style={containerStyle}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Pressable
            accessibilityLargeContentTitle={label}
            accessibilityShowsLargeContentViewer
            aria-label={label}
            aria-selected={isSelected}
            key={routeName}
            onPress={() => {
              // `useScrollToTop` listens for this event on the selected tab.
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(routeName);
            }}
            role="tab"
            style={[styles.tab, isTablet ? styles.railTab : styles.barTab]}
          >
            <Icon color={color} name={isSelected ? selectedIcon : icon} size={24} />
            <Text
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              variant="tab"
              weight={isSelected ? "semibold" : "medium"}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: sizes.separator,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  rail: {
    borderEndWidth: sizes.separator,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tab: { alignItems: "center", justifyContent: "center", gap: 2 },
  barTab: { flex: 1, height: TAB_BAR_HEIGHT - sizes.separator },
  railTab: { width: sizes.railWidth - sizes.separator, height: 66 },
}));
