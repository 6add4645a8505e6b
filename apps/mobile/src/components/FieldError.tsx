import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" style={styles.error}>
      <Icon color="error" name="alert-circle" size={17} />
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
