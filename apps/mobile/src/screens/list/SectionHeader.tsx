import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Badge } from "@/components/Badge";
import { formatCount } from "@/components/format-count";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { useRuntime } from "@/runtime/runtime-context";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { setSectionCollapsed } from "./collapsed-sections";
import type { Section } from "./list-items";

type SectionHeaderProps = {
  section: Section;
  count: number;
  /** A status beside the title. */
  status?: ReactNode;
  /** A button at the end of the header. */
  action?: ReactNode;
};

const SECTION_TITLES: Record<Section, string> = {
  inbox: "Inbox",
  collected: "Collected",
  processed: "Processed",
  delegated: "Delegated",
  done: "Done",
};

export function useIsSectionCollapsed(section: Section): boolean {
  return useStore(useRuntime().settings, (state) => state.collapsedSections.includes(section));
}

export function SectionHeader({
  section,
  count,
  status,
  action,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  const { settings } = useRuntime();
  const isCollapsed = useIsSectionCollapsed(section);
  const title = SECTION_TITLES[section];
  const isUnprocessed = section === "inbox" || section === "collected";

  return (
    <View style={styles.header} testID={`${section}-header`}>
      <Pressable
        aria-expanded={!isCollapsed}
        aria-label={`${title}, ${formatCount(count, "task")}`}
        onPress={() => setSectionCollapsed(settings, section, !isCollapsed)}
        style={styles.toggle}
      >
        <Text variant="section">{title}</Text>
        {count > 0 && (isUnprocessed || isCollapsed) && (
          <Badge
            count={count}
            testID={`${section}-count`}
            tone={isUnprocessed ? "primarySolid" : "neutral"}
          />
        )}
        {status}
        {isCollapsed && <Icon color="outline" name="chevron-down" size={16} />}
      </Pressable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 6,
    paddingEnd: spacing.md,
    backgroundColor: colors.surface,
  },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingStart: sizes.listMargin,
  },
}));
