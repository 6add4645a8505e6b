import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { getFirstName, UNKNOWN_NAME } from "@/lib/sharing/people/names";
import { formatTaskAsText } from "@/lib/sharing/share-text";
import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";
import { goBack } from "@/screens/shell/navigation";
import { useDelegate } from "@/screens/shell/use-delegate";

import { PickerMessage } from "./PickerMessage";

export function SendAsTextSheet({ task }: { task: Task }): ReactElement {
  const { sharing } = useRuntime();
  const today = useToday();
  const person = useDelegate(task);
  const name = getFirstName(person?.displayName ?? UNKNOWN_NAME);

  return (
    <Sheet
      footer={
        <>
          <Button
            icon="share-outline"
            label="Send as text"
            onPress={() => sharing.shareTaskAsText(task.id)}
          />
          <Button label="Done" onPress={goBack} variant="neutral" />
        </>
      }
      onClose={goBack}
      subtitle={task.title}
      title="Delegated"
    >
      <PickerMessage
        icon="chatbubble-outline"
        message="Send the task as a message. It stays under Delegated so you can follow up."
        title={task.share?.status === "unmatched" ? `${name} isn’t on Offhand` : `Let ${name} know`}
      />
      <Card isPadded variant="inset">
        <Text numberOfLines={6} variant="callout">
          {formatTaskAsText(task, today)}
        </Text>
      </Card>
    </Sheet>
  );
}
