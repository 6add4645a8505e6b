import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { useFontScale } from "@/components/use-font-scale";
import { radii, spacing, type Tone, tones, useTheme } from "@/theme";

import { GroupHeader } from "./GroupHeader";

type PresetGroupProps = {
  title: string;
  tone: Tone;
  presets: { label: string; detail: string; onPress: () => void }[];
};

/** Fits the longest single word at the default text size. Tiles wrap when five of them do not fit. */
const MIN_TILE_WIDTH = 64;

export function PresetGroup({ title, tone, presets }: PresetGroupProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { foreground, container } = tones[tone];
  const tileStyle = {
    backgroundColor: colors[container],
    flexBasis: MIN_TILE_WIDTH * fontScale,
  };
  return (
    <View>
      <GroupHeader title={title} />
      <View style={styles.tiles}>
        {presets.map(({ label, detail, onPress }) => (
          <Pressable
            aria-label={`${label}, ${detail}`}
            key={label}
            onPress={onPress}
            style={[styles.tile, tileStyle]}
          >
            <Text align="center" color={foreground} variant="label">
              {label}
            </Text>
            <Text align="center" color={foreground} variant="caption">
              {detail}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 5 },
  tile: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 58,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
