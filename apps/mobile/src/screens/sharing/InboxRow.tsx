import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { getFirstName, getSenderName } from "@/lib/sharing/people/names";
import { formatShareDate } from "@/lib/sharing/share-text";
import type { Share } from "@/lib/sharing/types";
import { useToday } from "@/runtime/use-today";
import { createThemedStyles, radii, sizes, spacing, transitions, useIsLargeText } from "@/theme";

import { useInboxCommands } from "./use-inbox-commands";

export function InboxRow({ share }: { share: Share }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const commands = useInboxCommands();
  const today = useToday();
  const senderName = getSenderName(share);
  const details = [getFirstName(senderName), formatShareDate(share, today)].filter(Boolean);

  return (
    <Animated.View entering={transitions.fadeIn} style={styles.row} testID="inbox-row">
      <Pressable
        aria-label={`${share.title}, from ${details.join(", ")}`}
        onPress={() => router.navigate({ pathname: "/incoming", params: { shareId: share.id } })}
        style={[styles.summary, isLargeText && styles.fullWidth]}
      >
        <Avatar name={senderName} tone="delegateSolid" />
        <View style={styles.texts}>
          <Text numberOfLines={isLargeText ? 4 : 2} variant="rowTitle">
            {share.title}
          </Text>
          <Text color="textSecondary" numberOfLines={2} variant="metadata">
            {details.join(" · ")}
          </Text>
        </View>
      </Pressable>
      <View style={styles.actions}>
        <Button
          aria-label={`Decline ${share.title}`}
          color="textSecondary"
          label="Decline"
          onPress={() => commands.declineShare(share)}
          size="small"
          variant="text"
        />
        <Button
          aria-label={`Accept ${share.title}`}
          label="Accept"
          onPress={() => commands.acceptShare(share)}
          size="small"
        />
      </View>
    </Animated.View>
  );
}

/** With less room than this for the summary, the buttons wrap to their own line. */
const MIN_SUMMARY_WIDTH = 175;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    padding: spacing.sm,
    paddingEnd: 10,
    borderRadius: radii.card,
    backgroundColor: colors.delegateContainer,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  fullWidth: { flexBasis: "100%", marginBottom: spacing.sm },
  texts: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.xs },
}));
