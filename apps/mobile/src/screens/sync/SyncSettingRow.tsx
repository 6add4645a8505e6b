import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { CardRow } from "@/components/CardRow";
import { Switch } from "@/components/Switch";
import { Text } from "@/components/Text";
import { useRuntime } from "@/runtime/runtime-context";
import { spacing } from "@/theme";

import { describeSyncStatus } from "./describe-sync-status";

export function SyncSettingRow(): ReactElement | null {
  const { adapters, settings, sync } = useRuntime();
  const iCloudOn = useStore(settings, (state) => state.iCloudOn);
  const status = useStore(sync.status);
  if (!adapters.syncStore) return null;

  const { label, icon, color, hint } = describeSyncStatus(status);
  return (
    <CardRow
      icon={icon}
      label="iCloud sync"
      subtitle={label}
      subtitleColor={color}
      trailing={
        <Switch
          label="iCloud sync"
          onValueChange={(value) => settings.setState({ iCloudOn: value })}
          value={iCloudOn}
        />
      }
    >
      {hint ? (
        <View style={styles.details}>
          <Text color="textSecondary" variant="metadata">
            {hint}
          </Text>
          {status.phase === "account-changed" && (
            <Button
              label="Merge tasks"
              onPress={sync.acceptAccountChange}
              size="small"
              variant="secondary"
            />
          )}
        </View>
      ) : null}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: "flex-start", gap: spacing.sm },
});
