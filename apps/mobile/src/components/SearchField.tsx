import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from "@/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon color="textSecondary" name="search" size={18} />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        role="searchbox"
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          color="outline"
          icon="close-circle"
          label="Clear search"
          onPress={() => props.onChangeText("")}
          size={18}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, marginHorizontal: spacing.sm },
}));
