import type { ReactElement } from "react";

import { sizes, type Tone, tones } from "@/theme";

import { Circle } from "./Circle";
import { Icon, type IconName } from "./Icon";

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

const ICON_TO_CIRCLE_RATIO = 0.53;

export function IconCircle({
  icon,
  tone = "primary",
  size = sizes.stateIcon,
}: IconCircleProps): ReactElement {
  return (
    <Circle color={tones[tone].container} size={size}>
      <Icon
        color={tones[tone].foreground}
        name={icon}
        size={Math.round(size * ICON_TO_CIRCLE_RATIO)}
      />
    </Circle>
  );
}
