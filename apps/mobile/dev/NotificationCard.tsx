import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { IconCircle } from "@/components/IconCircle";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import {
  NOTIFICATION_CATEGORIES,
  type NotificationRequest,
} from "@/lib/reminders/notification-adapter";
import { createThemedStyles, radii, shadows, sizes, spacing } from "@/theme";

import type { FakeNotifications } from "./fakes/fake-notifications";

type NotificationCardProps = { notifications: FakeNotifications; request: NotificationRequest };

export function NotificationCard({ notifications, request }: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { id, title, body, category } = request;
  return (
    <View style={styles.card} testID="notification">
      <View style={styles.header}>
        <Pressable onPress={() => notifications.tapNotification(id)} style={styles.summary}>
          <IconCircle icon="checkmark" tone="primarySolid" />
          <View style={styles.texts}>
            <Text numberOfLines={2} variant="callout" weight="semibold">
              {title}
            </Text>
            <Text color="textSecondary" numberOfLines={2} variant="metadata">
              {body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          color="outline"
          icon="close"
          label="Dismiss notification"
          onPress={() => notifications.dismissNotification(id)}
          size={18}
        />
      </View>
      {category && (
        <View style={styles.actions}>
          {NOTIFICATION_CATEGORIES[category].map((action) => (
            <Button
              key={action.id}
              label={action.label}
              onPress={() => notifications.pressAction(id, action.id)}
              size="small"
              variant="text"
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: "100%",
    maxWidth: 420,
    borderRadius: radii.card,
    borderWidth: sizes.separator,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: "row", alignItems: "flex-start" },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
    paddingStart: 52,
  },
}));
