import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { validateName } from "@/lib/sharing/people/names";
import { useRuntime } from "@/runtime/runtime-context";

import { useSession } from "./use-session";

type NameFormProps = { submitLabel: string; onSaved: () => void };

export function NameForm({ submitLabel, onSaved }: NameFormProps): ReactElement {
  const { account } = useRuntime().sharing;
  const { user } = useSession();
  const [name, setName] = useState(user?.displayName ?? "");
  const [validationError, setValidationError] = useState<string | null>(null);
  const update = useMutation({ mutationFn: account.setDisplayName });

  function editName(newName: string): void {
    setName(newName);
    setValidationError(null);
    update.reset();
  }

  function submitName(): void {
    const error = validateName(name);
    setValidationError(error);
    if (!error) update.mutate(name.trim(), { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        error={validationError ?? describeRequestError(update.error)}
        label="Your name"
        onChangeText={editName}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        value={name}
      />
      <Button isLoading={update.isPending} label={submitLabel} onPress={submitName} />
    </>
  );
}
