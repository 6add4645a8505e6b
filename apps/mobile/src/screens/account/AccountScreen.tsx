import { Redirect, router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { StackScreen } from "@/components/StackScreen";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";

import { ConfirmedActionRow } from "./ConfirmedActionRow";
import { DataExportRow } from "./DataExportRow";
import { ProfileCard } from "./ProfileCard";
import { SessionExpiredBanner } from "./SessionExpiredBanner";
import { SignOutRow } from "./SignOutRow";
import { useSession } from "./use-session";

export function AccountScreen(): ReactElement {
  const { account } = useRuntime().sharing;
  const session = useSession();
  // Stays on screen during the exit transition that follows a sign-out.
  const [initialSession] = useState(session);
  const { user, isExpired } = session.user ? session : initialSession;
  if (!user) return <Redirect href="/sign-in" />;

  if (isExpired) {
    return (
      <StackScreen onBack={goBack} title="Account">
        <SessionExpiredBanner />
        <ProfileCard isEditable={false} user={user} />
        <Card>
          <SignOutRow accountId={user.id} />
        </Card>
      </StackScreen>
    );
  }

  return (
    <StackScreen onBack={goBack} title="Account">
      <ProfileCard isEditable user={user} />
      <SectionLabel>Privacy</SectionLabel>
      <Card>
        <CardRow
          icon="ban-outline"
          label="Blocked people"
          onPress={() => router.navigate("/blocked-people")}
        />
        <DataExportRow />
      </Card>
      <SectionLabel>Devices</SectionLabel>
      <Card>
        <SignOutRow accountId={user.id} />
        <ConfirmedActionRow
          icon="phone-portrait-outline"
          label="Sign out other devices"
          message="They keep their tasks, and stop sharing until you sign in there again."
          performAction={account.signOutOtherDevices}
          successMessage="Only this device is signed in."
          title="Sign out other devices?"
        />
      </Card>
      <Card>
        <ConfirmedActionRow
          icon="trash-outline"
          isDestructive
          label="Delete account"
          message="This can’t be undone. It cancels the tasks you’ve sent and declines those you’ve received. Your list stays on this device."
          onSuccess={goBack}
          performAction={account.deleteAccount}
          title="Delete your account?"
        />
      </Card>
    </StackScreen>
  );
}
