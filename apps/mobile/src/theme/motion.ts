import { Easing, FadeIn, FadeOut, LinearTransition, ReduceMotion } from "react-native-reanimated";

export const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 160;

const decelerate = Easing.bezier(0.2, 0, 0, 1);
const accelerate = Easing.bezier(0.4, 0, 1, 1);

/** Configurations for `withTiming`. Reanimated skips them when the system reduces motion. */
export const timings = {
  enter: { duration: ENTER_DURATION_MS, easing: decelerate },
  exit: { duration: EXIT_DURATION_MS, easing: accelerate },
} as const;

/** Values for the `entering`, `exiting` and `layout` props. Fades also run under reduced motion. */
export const transitions = {
  fadeIn: FadeIn.duration(ENTER_DURATION_MS).reduceMotion(ReduceMotion.Never),
  fadeOut: FadeOut.duration(EXIT_DURATION_MS).reduceMotion(ReduceMotion.Never),
  layout: LinearTransition.duration(ENTER_DURATION_MS).easing(decelerate),
} as const;
