import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import {
  describeInvalidIdentifier,
  getDefaultRegion,
  isEmail,
  normalizeIdentifier,
} from "@/lib/sharing/people/identifiers";
import { goBack } from "@/screens/shell/navigation";

import { SignInStep } from "./SignInStep";
import { type SentCode, useCodeRequest } from "./use-code-request";

const EMAIL_FIELD_PROPS = {
  label: "E-mail address",
  placeholder: "name@example.com",
  autoComplete: "email",
  inputMode: "email",
} as const;
const PHONE_FIELD_PROPS = {
  label: "Phone number",
  placeholder: "+1 202 555 0100",
  autoComplete: "tel",
  inputMode: "tel",
} as const;

type IdentifierStepProps = {
  initialIdentifier: string;
  sentCode: SentCode | null;
  onCodeSent: (sentCode: SentCode) => void;
};

export function IdentifierStep({
  initialIdentifier,
  sentCode,
  onCodeSent,
}: IdentifierStepProps): ReactElement {
  const codeRequest = useCodeRequest(sentCode);
  const [isPhone, setIsPhone] = useState(initialIdentifier !== "" && !isEmail(initialIdentifier));
  const [text, setText] = useState(initialIdentifier);
  const [validationError, setValidationError] = useState<string | null>(null);

  function editText(newText: string): void {
    setText(newText);
    setValidationError(null);
    codeRequest.reset();
  }

  function toggleMethod(): void {
    setIsPhone(!isPhone);
    editText("");
  }

  function submitIdentifier(): void {
    if (codeRequest.isPending) return;
    const identifier = normalizeIdentifier(text, getDefaultRegion(null));
    if (identifier) codeRequest.mutate(identifier, { onSuccess: onCodeSent });
    else setValidationError(describeInvalidIdentifier(text));
  }

  return (
    <SignInStep
      icon="people-outline"
      message="Swap tasks and reminders with other people. Your own list stays private."
      onBack={goBack}
      title="Sign in to share"
    >
      <TextField
        // A focused input keeps its keyboard when `inputMode` changes.
        key={String(isPhone)}
        {...(isPhone ? PHONE_FIELD_PROPS : EMAIL_FIELD_PROPS)}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        error={validationError ?? describeRequestError(codeRequest.error)}
        onChangeText={editText}
        onSubmitEditing={submitIdentifier}
        submitBehavior="submit"
        value={text}
      />
      <Button
        isLoading={codeRequest.isPending}
        label={codeRequest.isPending ? "Sending code" : "Send me a code"}
        onPress={submitIdentifier}
      />
      <Button
        label={isPhone ? "Use e-mail instead" : "Use a phone number instead"}
        onPress={toggleMethod}
        size="small"
        variant="text"
      />
    </SignInStep>
  );
}
