import type { ReactElement, Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { type ColorName, getMaxFontScale, type TextVariant, typography, useTheme } from "@/theme";

export type TextInputHandle = NativeTextInput;

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
  variant?: TextVariant;
  color?: ColorName;
};

/** A frameless input in the app's type and colors. Forms use `TextField`. */
export function TextInput({
  variant = "body",
  color = "textPrimary",
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // A `lineHeight` shifts the text of a single-line input off center on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      // iOS tints the cursor with this color; Android paints it opaquely behind selected text.
      selectionColor={Platform.OS === "ios" ? colors.primary : colors.primaryMuted}
      selectionHandleColor={colors.primary}
      style={[
        font,
        styles.input,
        { color: colors[color] },
        props.multiline && { lineHeight },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
