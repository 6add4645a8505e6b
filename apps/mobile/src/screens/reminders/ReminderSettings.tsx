import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { formatTime } from "@/lib/dates/format";
import type { LocalTime } from "@/lib/dates/local-date";
import { getDefaultSound } from "@/lib/reminders/sounds";
import { NAG_MINUTES_OPTIONS } from "@/lib/settings/settings";
import { useRuntime } from "@/runtime/runtime-context";
import { TimePicker } from "@/screens/schedule/TimePicker";

import { NotificationPermissionBanner } from "./NotificationPermissionBanner";

const INTERVAL_LABEL = "Remind again until I act";
const INTERVAL_OPTIONS = NAG_MINUTES_OPTIONS.map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? "Off" : `${minutes} min`,
}));

export function ReminderSettings(): ReactElement {
  const { settings } = useRuntime();
  const { soundId, defaultReminderTime, nagMinutes } = useStore(settings);
  const [isPickingTime, setIsPickingTime] = useState(false);

  function saveDefaultTime(time: LocalTime): void {
    settings.setState({ defaultReminderTime: time });
    setIsPickingTime(false);
  }

  return (
    <>
      <SectionLabel>Reminders</SectionLabel>
      <NotificationPermissionBanner />
      <Card>
        <CardRow
          icon="musical-note-outline"
          label="Sound"
          onPress={() => router.navigate("/sound")}
          value={getDefaultSound({ soundId }).name}
        />
        <CardRow
          icon="time-outline"
          label="Default time"
          onPress={() => setIsPickingTime(true)}
          value={formatTime(defaultReminderTime)}
        />
        <CardRow icon="repeat-outline" label={INTERVAL_LABEL}>
          <SegmentedControl
            label={INTERVAL_LABEL}
            onValueChange={(minutes) => settings.setState({ nagMinutes: minutes })}
            options={INTERVAL_OPTIONS}
            style={styles.intervalControl}
            value={nagMinutes}
          />
        </CardRow>
      </Card>
      {isPickingTime && (
        <TimePicker
          onCancel={() => setIsPickingTime(false)}
          onConfirm={saveDefaultTime}
          value={defaultReminderTime}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the part of the touch targets that extends past the visible track.
  intervalControl: { marginVertical: -5 },
});
