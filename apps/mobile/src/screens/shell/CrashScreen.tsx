import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";

import { MessageScreen } from "./MessageScreen";

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      message="Your saved tasks are not affected. Try again, and restart Offhand if it keeps happening."
      title="Something went wrong"
      tone="error"
    >
      <Button label="Try again" onPress={retry} />
    </MessageScreen>
  );
}
