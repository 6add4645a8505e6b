import type { ReactElement, Ref } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { createThemedStyles } from "@/theme";

export type PressableProps = Omit<NativePressableProps, "style"> & {
  ref?: Ref<View>;
  /** "opacity" suits buttons and icons; "highlight" suits full-width rows. */
  feedback?: "opacity" | "highlight";
  style?: StyleProp<ViewStyle>;
};

export function Pressable({ feedback = "opacity", style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && !props["aria-busy"] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: 0.4 },
}));
