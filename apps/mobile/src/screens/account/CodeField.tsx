import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { TextInput } from "@/components/TextInput";
import { CODE_LENGTH, parseCodeInput } from "@/lib/sharing/account/sign-in-code";
import { createThemedStyles, radii, spacing } from "@/theme";

type CodeFieldProps = { code: string; error: string | null; onChange: (code: string) => void };

/** One invisible input lies over the cells, so autofill, paste and screen readers see one field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                error !== null && index < code.length && styles.invalidCell,
              ]}
            >
              <Text variant="detailTitle" weight="semibold">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          autoComplete="one-time-code"
          autoFocus
          // `caretHidden` can also suppress the Paste menu.
          cursorColor="transparent"
          inputMode="numeric"
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => onChange(parseCodeInput(code, text))}
          onFocus={() => setIsFocused(true)}
          selectionColor="transparent"
          selectionHandleColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          value={code}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 10 },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  activeCell: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
  invalidCell: { borderColor: colors.error, backgroundColor: colors.surfaceRaised },
  // The tiny font makes every tap land after the text.
  input: { color: "transparent", fontSize: 1 },
}));
