import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, sizes, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Pressable, type PressableProps } from "./Pressable";

type IconButtonProps = Omit<PressableProps, "children" | "feedback"> & {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** Draws the icon on a disc of this tone; `size` is then the disc's diameter. */
  tone?: Tone;
  /** The color of an icon without `tone`. */
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  tone,
  color,
  size,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} style={[styles.touchTarget, style]} {...props}>
      {tone ? (
        <IconCircle icon={icon} size={size} tone={tone} />
      ) : (
        <Icon color={color} name={icon} size={size} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
