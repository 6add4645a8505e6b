import type { ReactElement } from "react";

import { sizes, type Tone, tones } from "@/theme";

import { Circle } from "./Circle";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

type AvatarProps = { name: string; tone?: Tone; size?: number };

const FONT_TO_CIRCLE_RATIO = 0.37;

/** The first letters of the first and last words; empty for a name without letters. */
function getInitials(name: string): string {
  const [first = "", ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

export function Avatar({
  name,
  tone = "delegate",
  size = sizes.stateIcon,
}: AvatarProps): ReactElement {
  const initials = getInitials(name);
  if (initials === "") return <IconCircle icon="person-outline" size={size} tone={tone} />;
  return (
    <Circle color={tones[tone].container} size={size}>
      <Text
        allowFontScaling={false}
        color={tones[tone].foreground}
        style={{ fontSize: Math.round(size * FONT_TO_CIRCLE_RATIO), lineHeight: size / 2 }}
        variant="chip"
      >
        {initials}
      </Text>
    </Circle>
  );
}
