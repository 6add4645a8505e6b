import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { formatDueAt } from "@/lib/dates/format";
import { getFirstName } from "@/lib/sharing/people/names";
import type { Task } from "@/lib/tasks/model";
import { isShareTerminated } from "@/lib/tasks/share-state";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";
import { SessionExpiredBanner } from "@/screens/account/SessionExpiredBanner";
import { useSession } from "@/screens/account/use-session";
import { goBack } from "@/screens/shell/navigation";

/** What the user should know, or may want to change, before choosing a person. */
export function DelegationOptions({ task }: { task: Task }): ReactElement {
  const { sharing } = useRuntime();
  const { user } = useSession();
  const today = useToday();
  // Choosing someone changes these fields while the picker is still open.
  const [{ state: initialState, share: initialShare }] = useState(task);

  function openScheduleSheet(): void {
    Keyboard.dismiss();
    router.push({ pathname: "/schedule", params: { taskId: task.id, expanded: "1" } });
  }

  function revokeDelegation(): void {
    sharing.revokeDelegation(task.id);
    goBack();
  }

  return (
    <>
      <Card variant="inset">
        <CardRow
          icon={task.reminderOn ? "alarm-outline" : "calendar-clear-outline"}
          label="When"
          onPress={openScheduleSheet}
          value={task.dueAt ? formatDueAt(task.dueAt, task.hasTime, today) : "No date"}
        />
        {initialState === "delegated" && (
          <CardRow
            actionColor="primary"
            icon="arrow-undo-outline"
            label="Take it back"
            onPress={revokeDelegation}
          />
        )}
      </Card>
      <SessionExpiredBanner />
      {!user && (
        <Banner
          action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
          icon="chatbubble-outline"
          message="You’re signed out, so this task goes as plain text."
          tone="schedule"
        />
      )}
      {initialShare?.role === "recipient" && !isShareTerminated(initialShare.status) && (
        <Banner
          icon="information-circle-outline"
          message={`Passing this on tells ${getFirstName(initialShare.personName)} that you declined it.`}
        />
      )}
    </>
  );
}
