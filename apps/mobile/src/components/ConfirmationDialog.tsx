import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Button, type ButtonVariant } from "./Button";
import { Dialog } from "./Dialog";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

type DialogAction = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLoading?: boolean;
};

type ConfirmationDialogProps = {
  title: string;
  message: string;
  /** Why the last action failed. It replaces `message`, which at a large text size would hide it. */
  error?: string | null;
  /** Stacked above the cancel button. An action does not close the dialog by itself. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  onCancel: () => void;
};

/** Shown for as long as it is mounted: `{isConfirming && <ConfirmationDialog ... />}`. */
export function ConfirmationDialog({
  title,
  message,
  error,
  actions,
  cancelLabel = "Cancel",
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Dialog
      footer={
        <>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={cancelLabel} onPress={onCancel} variant="neutral" />
        </>
      }
      label={title}
      onDismiss={onCancel}
    >
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text color="textSecondary" variant="callout">
            {message}
          </Text>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, padding: spacing.sm },
});
