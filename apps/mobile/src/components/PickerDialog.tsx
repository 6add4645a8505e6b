import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Button } from "./Button";
import type { DateTimePickerProps } from "./date-time-picker-adapter";
import { Dialog } from "./Dialog";

type PickerDialogProps = {
  mode: DateTimePickerProps["mode"];
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
};

/** Adds Cancel and Done to a picker view that has no buttons of its own. */
export function PickerDialog({
  mode,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps): ReactElement {
  return (
    <Dialog
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" onPress={onCancel} style={styles.button} variant="neutral" />
          <Button label="Done" onPress={onConfirm} style={styles.button} />
        </View>
      }
      label={`Choose a ${mode}`}
      onDismiss={onCancel}
    >
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});
