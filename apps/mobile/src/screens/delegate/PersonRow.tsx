import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Chip } from "@/components/Chip";
import { Pressable } from "@/components/Pressable";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { formatIdentifier } from "@/lib/sharing/people/identifiers";
import type { Recipient } from "@/lib/sharing/people/recipients";
import { createThemedStyles, sizes, spacing, useIsLargeText } from "@/theme";

type PersonRowProps = {
  recipient: Recipient;
  hasAccount?: boolean;
  isSending: boolean;
  onPress: () => void;
};

export function PersonRow({
  recipient,
  hasAccount = false,
  isSending,
  onPress,
}: PersonRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { displayName, identifiers } = recipient;
  const identifier = identifiers[0] ? formatIdentifier(identifiers[0]) : "No phone or e-mail";
  const hasName = displayName !== "" && !identifiers.includes(displayName);
  const [title, subtitle] = hasName ? [displayName, identifier] : [identifier];
  const accountChip = hasAccount && <Chip label="On Offhand" tone="primary" />;

  return (
    <Pressable
      aria-busy={isSending}
      aria-label={[title, subtitle, hasAccount && "on Offhand"].filter(Boolean).join(", ")}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={displayName} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text numberOfLines={isLargeText ? 4 : 2} variant="rowTitle">
            {title}
          </Text>
          {subtitle ? (
            <Text color="textSecondary" numberOfLines={isLargeText ? 2 : 1} variant="metadata">
              {subtitle}
            </Text>
          ) : null}
          {isLargeText && <View style={styles.stackedChip}>{accountChip}</View>}
        </View>
        {isSending ? <Spinner /> : !isLargeText && accountChip}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: sizes.listMargin,
  },
  content: {
    flex: 1,
    minHeight: sizes.listRowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingEnd: sizes.listMargin,
    paddingVertical: 6,
    borderBottomWidth: sizes.separator,
    borderBottomColor: colors.separator,
  },
  texts: { flex: 1 },
  stackedChip: { flexDirection: "row" },
}));
