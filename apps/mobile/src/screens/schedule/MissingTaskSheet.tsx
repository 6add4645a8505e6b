import type { ReactElement } from "react";

import { Sheet } from "@/components/Sheet";
import { MissingTaskMessage } from "@/screens/shell/MissingTaskMessage";
import { goBack } from "@/screens/shell/navigation";

export function MissingTaskSheet({ title }: { title: string }): ReactElement {
  return (
    <Sheet onClose={goBack} title={title}>
      <MissingTaskMessage />
    </Sheet>
  );
}
