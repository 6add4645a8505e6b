import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect } from "react";

import type { SoundId } from "@/lib/reminders/sounds";

const SOUND_ASSETS: Record<SoundId, number> = {
  chime: require("@/assets/sounds/chime.wav"),
  soft_bell: require("@/assets/sounds/soft_bell.wav"),
  marimba: require("@/assets/sounds/marimba.wav"),
  harp: require("@/assets/sounds/harp.wav"),
  doorbell: require("@/assets/sounds/doorbell.wav"),
  pulse: require("@/assets/sounds/pulse.wav"),
};

type SoundPreview = { isPlaying: boolean; playSound: (soundId: SoundId) => void };

export function useSoundPreview(): SoundPreview {
  const player = useAudioPlayer();
  const { playing } = useAudioPlayerStatus(player);

  // The user asked to hear the sound, so it ignores the mute switch. Their music keeps playing.
  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  }, []);

  function playSound(soundId: SoundId): void {
    player.replace(SOUND_ASSETS[soundId]);
    player.play();
  }

  return { isPlaying: playing, playSound };
}
