import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";

type ClearValueButtonProps = { label: string; onPress: () => void };

/** The trailing control of a `CardRow` whose value is optional. */
export function ClearValueButton({ label, onPress }: ClearValueButtonProps): ReactElement {
  return (
    <IconButton
      color="outline"
      icon="close-circle"
      label={label}
      onPress={onPress}
      size={20}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of the neighboring rows.
  button: { marginStart: -10, marginEnd: -14 },
});
