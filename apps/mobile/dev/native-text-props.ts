// Implements props of `Text` and `TextInput` that react-native-web ignores.
import type { ComponentType, ForwardRefRenderFunction } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

type FontProps = Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier" | "style">;

/** Applies `transform` to the props of every instance. `component` must come from `forwardRef`. */
function transformProps<Props>(
  component: ComponentType<Props>,
  transform: (props: Props) => Props,
): void {
  const forwardRefObject = component as unknown as {
    render: ForwardRefRenderFunction<unknown, Props>;
  };
  const { render } = forwardRefObject;
  forwardRefObject.render = (props, ref) => render(transform(props), ref);
}

function scaleFont<Props extends FontProps>(props: Props, fontScale: number): Props {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales all text by `fontScale` and reports it in `Dimensions`, as a phone's text size does. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
  transformProps(Text, (props) => scaleFont(props, fontScale));
  transformProps(TextInput, (props) => scaleFont(props, fontScale));
}

/** react-native-web reads only `blurOnSubmit`, the older form of `submitBehavior`. */
export function emulateSubmitBehavior(): void {
  transformProps(TextInput, (props) => ({
    ...props,
    blurOnSubmit: props.submitBehavior && props.submitBehavior === "blurAndSubmit",
  }));
}
