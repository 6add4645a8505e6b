import type { ReactElement } from "react";

import { CardRow } from "@/components/CardRow";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";

type SoundOptionProps = {
  name: string;
  description: string;
  isSelected: boolean;
  isPlaying: boolean;
  onPress: () => void;
};

export function SoundOption({
  name,
  description,
  isSelected,
  isPlaying,
  onPress,
}: SoundOptionProps): ReactElement {
  return (
    <Pressable
      aria-checked={isSelected}
      aria-label={`${name}, ${description}`}
      feedback="highlight"
      onPress={onPress}
      role="radio"
    >
      <CardRow
        label={name}
        leading={
          <Icon
            color={isSelected ? "primary" : "outline"}
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          />
        }
        subtitle={description}
        trailing={
          <Icon
            color={isPlaying ? "primary" : "outline"}
            name={isPlaying ? "volume-high" : "play-outline"}
            size={18}
          />
        }
      />
    </Pressable>
  );
}
