import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { AndroidBackHandler } from "@/components/AndroidBackHandler";
import { Button } from "@/components/Button";
import { playRefusalHaptic } from "@/lib/haptics";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { CODE_LENGTH } from "@/lib/sharing/account/sign-in-code";
import { formatIdentifier, isEmail } from "@/lib/sharing/people/identifiers";
import type { User } from "@/lib/sharing/types";
import { useRuntime } from "@/runtime/runtime-context";

import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { SignInStep } from "./SignInStep";
import { type SentCode, useCodeRequest } from "./use-code-request";

type CodeStepProps = {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onSignedIn: (user: User) => void;
  onBack: () => void;
};

// U+2011 is a hyphen at which a line does not break.
const EMAIL_TITLE = "Check your e\u2011mail";

export function CodeStep({
  sentCode,
  onCodeSent,
  onSignedIn,
  onBack,
}: CodeStepProps): ReactElement {
  const { account } = useRuntime().sharing;
  const { identifier, resendAtMs } = sentCode;
  const [code, setCode] = useState("");
  const codeRequest = useCodeRequest(sentCode);
  const verification = useMutation({
    mutationFn: (typedCode: string) => account.signIn(identifier, typedCode),
    onError: playRefusalHaptic,
  });

  function verifyCode(typedCode: string): void {
    verification.mutate(typedCode, { onSuccess: onSignedIn });
  }

  function editCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (codeRequest.isError) codeRequest.reset();
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
    else verification.reset();
  }

  function resendCode(): void {
    editCode("");
    codeRequest.mutate(identifier, { onSuccess: onCodeSent });
  }

  return (
    <SignInStep
      icon={isEmail(identifier) ? "mail-outline" : "chatbubble-outline"}
      message={`We sent a ${CODE_LENGTH}-digit code to ${formatIdentifier(identifier)}. It works for 10 minutes.`}
      onBack={onBack}
      title={isEmail(identifier) ? EMAIL_TITLE : "Check your messages"}
    >
      <AndroidBackHandler onBack={onBack} />
      <CodeField
        code={code}
        error={describeRequestError(verification.error ?? codeRequest.error)}
        onChange={editCode}
      />
      <Button
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        label="Continue"
        onPress={() => verifyCode(code)}
      />
      <ResendButton
        availableAtMs={resendAtMs}
        isLoading={codeRequest.isPending}
        key={resendAtMs}
        onPress={resendCode}
      />
    </SignInStep>
  );
}
