import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "@/theme";

import { FieldError } from "./FieldError";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  error?: string | null;
};

export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden color="textSecondary" variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        style={[styles.input, isFocused && styles.focusedInput, error ? styles.invalidInput : null]}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  focusedInput: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
  invalidInput: { borderColor: colors.error },
}));
