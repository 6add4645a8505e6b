import { type ReactElement, type ReactNode, useRef, useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import type { TextInputHandle } from "@/components/TextInput";
import { describeInvalidIdentifier, normalizeIdentifier } from "@/lib/sharing/people/identifiers";
import { validateName } from "@/lib/sharing/people/names";
import type { Recipient } from "@/lib/sharing/people/recipients";
import { goBack } from "@/screens/shell/navigation";

type ManualEntrySheetProps = {
  subtitle: string;
  /** The search query. It goes into whichever field it resembles. */
  initialText: string;
  region: string | null;
  isSending: boolean;
  onSubmit: (recipient: Recipient) => void;
  onBack?: () => void;
  /** Shown below the fields. */
  children: ReactNode;
};

export function ManualEntrySheet({
  subtitle,
  initialText,
  region,
  isSending,
  onSubmit,
  onBack,
  children,
}: ManualEntrySheetProps): ReactElement {
  const isIdentifierLike = /[@\d]/.test(initialText);
  const wasRequested = onBack !== undefined;
  const identifierInput = useRef<TextInputHandle>(null);
  const [name, setName] = useState(isIdentifierLike ? "" : initialText);
  const [identifierText, setIdentifierText] = useState(isIdentifierLike ? initialText : "");
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const displayName = name.trim();
  const identifier = normalizeIdentifier(identifierText, region);
  const nameError = displayName ? validateName(displayName) : null;
  // A name alone is enough to delegate on this device and to send the task as text.
  const isNameOnly = displayName !== "" && identifierText.trim() === "";
  const identifierError =
    identifier || isNameOnly ? null : describeInvalidIdentifier(identifierText);

  function submitEntry(): void {
    setHasSubmitted(true);
    if (nameError || identifierError) return;
    onSubmit({ displayName, contactRef: null, identifiers: identifier ? [identifier] : [] });
  }

  return (
    <Sheet
      footer={<Button isLoading={isSending} label="Delegate" onPress={submitEntry} />}
      onBack={onBack}
      onClose={goBack}
      subtitle={subtitle}
      title="Who?"
    >
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={wasRequested && name === ""}
        enterKeyHint="next"
        error={nameError}
        label="Name"
        onChangeText={setName}
        onSubmitEditing={() => identifierInput.current?.focus()}
        placeholder="Who is it for?"
        submitBehavior="submit"
        value={name}
      />
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={wasRequested && name !== ""}
        enterKeyHint="send"
        error={hasSubmitted ? identifierError : null}
        inputMode="email"
        label="Phone or e-mail"
        onChangeText={setIdentifierText}
        onSubmitEditing={submitEntry}
        placeholder="name@example.com"
        ref={identifierInput}
        submitBehavior="submit"
        value={identifierText}
      />
      {children}
    </Sheet>
  );
}
