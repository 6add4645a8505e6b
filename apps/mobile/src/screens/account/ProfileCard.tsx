import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatUserIdentifier } from "@/lib/sharing/people/identifiers";
import type { User } from "@/lib/sharing/types";
import { spacing, useIsLargeText } from "@/theme";

import { NameForm } from "./NameForm";

type ProfileCardProps = { user: User; isEditable: boolean };

export function ProfileCard({ user, isEditable }: ProfileCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <Card isPadded style={styles.form}>
        <NameForm onSaved={() => setIsEditing(false)} submitLabel="Save" />
        <Button label="Cancel" onPress={() => setIsEditing(false)} variant="neutral" />
      </Card>
    );
  }
  return (
    <Card isPadded style={styles.profile}>
      {!isLargeText && <Avatar name={user.displayName ?? ""} size={56} />}
      <View style={styles.texts}>
        <Text variant="sheetTitle">{user.displayName ?? "No name yet"}</Text>
        <Text color="textSecondary" selectable variant="metadata">
          {formatUserIdentifier(user)}
        </Text>
      </View>
      {isEditable && (
        <IconButton
          icon="create-outline"
          label="Edit name"
          onPress={() => setIsEditing(true)}
          size={36}
          tone="primary"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  profile: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingEnd: spacing.md },
  texts: { flex: 1 },
});
