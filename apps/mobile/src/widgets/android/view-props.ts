import type { ColorProp } from "react-native-android-widget";

import type { ColorName } from "@/theme/colors";

import type { WidgetEntry } from "../snapshot";
import type { WidgetLayout } from "./layout";

export type WidgetColors = Record<ColorName, ColorProp>;

export type WidgetViewProps = { entry: WidgetEntry; layout: WidgetLayout; colors: WidgetColors };
