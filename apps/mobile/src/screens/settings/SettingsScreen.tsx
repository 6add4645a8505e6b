import { router } from "expo-router";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { TabScreen } from "@/components/TabScreen";
import { AccountCard } from "@/screens/account/AccountCard";
import { ReminderSettings } from "@/screens/reminders/ReminderSettings";
import { SyncSettingRow } from "@/screens/sync/SyncSettingRow";

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen title="Settings">
      <AccountCard />
      <ReminderSettings />
      <SectionLabel>Your data</SectionLabel>
      <Card>
        <SyncSettingRow />
        <CardRow icon="share-outline" label="Export" onPress={() => router.navigate("/export")} />
        <CardRow
          icon="download-outline"
          label="Import"
          onPress={() => router.navigate("/import")}
        />
      </Card>
      <Card>
        <CardRow
          icon="hand-left-outline"
          label="Gestures"
          onPress={() => router.navigate("/gestures")}
        />
        <CardRow
          icon="information-circle-outline"
          label="About"
          onPress={() => router.navigate("/about")}
        />
      </Card>
    </TabScreen>
  );
}
