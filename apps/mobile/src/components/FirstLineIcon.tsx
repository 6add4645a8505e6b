import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getMaxFontScale, type TextVariant, typography } from "@/theme";

import { Icon } from "./Icon";
import { useFontScale } from "./use-font-scale";

type FirstLineIconProps = ComponentProps<typeof Icon> & { textVariant: TextVariant };

/** An icon that is centered on the first line of the text beside it, at any text size. */
export function FirstLineIcon({ textVariant, ...props }: FirstLineIconProps): ReactElement {
  const fontScale = useFontScale(getMaxFontScale(textVariant));
  return (
    <View style={[styles.line, { minHeight: typography[textVariant].lineHeight * fontScale }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "flex-start", justifyContent: "center" },
});
