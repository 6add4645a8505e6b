"use no memo";

import type { ReactElement } from "react";
import { SvgWidget } from "react-native-android-widget";

const SHAPES = {
  check: '<path d="M4 13l5.5 5.5L20 6" />',
  circle: '<circle cx="12" cy="12" r="10.8" />',
  flash: '<path d="M13.5 2L4.5 14H11l-0.5 8 9-12H13z" />',
};

type WidgetIconProps = { name: keyof typeof SHAPES; size: number; color: string };

export function WidgetIcon({ name, size, color }: WidgetIconProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none"
    stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"
    >${SHAPES[name]}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
