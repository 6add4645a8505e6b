import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Text } from "@/components/Text";
import { getFirstName, getSenderName } from "@/lib/sharing/people/names";
import { formatShareDate } from "@/lib/sharing/share-text";
import type { Share } from "@/lib/sharing/types";
import { useToday } from "@/runtime/use-today";
import { createThemedStyles, radii, spacing } from "@/theme";

type IncomingTaskSummaryProps = { share: Share; onBlock: () => void };

export function IncomingTaskSummary({ share, onBlock }: IncomingTaskSummaryProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const senderName = getSenderName(share);

  return (
    <>
      <View style={styles.task}>
        <View style={styles.sender}>
          <Avatar name={senderName} tone="delegateSolid" />
          <Text color="delegate" style={styles.senderName} variant="callout" weight="semibold">
            From {senderName}
          </Text>
        </View>
        <Text selectable variant="detailTitle">
          {share.title}
        </Text>
        {share.note ? (
          <Text color="textSecondary" selectable variant="callout">
            {share.note}
          </Text>
        ) : null}
      </View>
      <Card variant="inset">
        <CardRow
          icon="calendar-clear-outline"
          label="When"
          value={formatShareDate(share, today) ?? "No date"}
        />
        {share.reminderOn && <CardRow icon="notifications-outline" label="Reminder" value="On" />}
        <CardRow
          actionColor="error"
          icon="ban-outline"
          label={`Block ${getFirstName(senderName)}`}
          onPress={onBlock}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  task: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.delegateContainer,
  },
  sender: { flexDirection: "row", alignItems: "center", gap: 10, marginBottom: spacing.sm },
  senderName: { flex: 1 },
}));
