import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FirstLineIcon } from "./FirstLineIcon";
import { Text } from "./Text";
import { useAnnouncement } from "./use-announcement";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <FirstLineIcon color="error" name="alert-circle" size={17} textVariant="metadata" />
      <Text color="error" style={styles.message} variant="metadata">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});
