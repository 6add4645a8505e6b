import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";

import { playSuccessHaptic } from "@/lib/haptics";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";

import { CodeStep } from "./CodeStep";
import { IdentifierStep } from "./IdentifierStep";
import { NameForm } from "./NameForm";
import { SignInStep } from "./SignInStep";
import type { SentCode } from "./use-code-request";
import { useSession } from "./use-session";

export function SignInScreen(): ReactElement {
  const { reminders } = useRuntime();
  const { user, isExpired } = useSession();
  const [step, setStep] = useState<"identifier" | "code" | "name">("identifier");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  function showCodeStep(newCode: SentCode): void {
    setSentCode(newCode);
    setStep("code");
  }

  function finishSignIn(): void {
    playSuccessHaptic();
    goBack();
    void reminders.requestPermission();
  }

  if (step === "name") {
    return (
      <SignInStep
        icon="person-outline"
        message="It appears on shared tasks. Anyone with your e-mail or number can see it."
        title="What’s your name?"
      >
        <NameForm onSaved={finishSignIn} submitLabel="Done" />
      </SignInStep>
    );
  }
  if (step === "code" && sentCode) {
    return (
      <CodeStep
        onBack={() => setStep("identifier")}
        onCodeSent={setSentCode}
        onSignedIn={({ displayName }) => (displayName ? finishSignIn() : setStep("name"))}
        sentCode={sentCode}
      />
    );
  }
  if (user && !isExpired) return <Redirect href="/account" />;
  return (
    <IdentifierStep
      initialIdentifier={sentCode?.identifier ?? user?.email ?? user?.phone ?? ""}
      onCodeSent={showCodeStep}
      sentCode={sentCode}
    />
  );
}
