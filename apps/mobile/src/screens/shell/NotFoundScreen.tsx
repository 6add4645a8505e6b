import type { ReactElement } from "react";

import { Button } from "@/components/Button";

import { MessageScreen } from "./MessageScreen";
import { goToList } from "./navigation";

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon="compass-outline"
      message="It may be mistyped, or meant for a newer version of Offhand."
      title="This link leads nowhere"
    >
      <Button label="Go to your list" onPress={goToList} />
    </MessageScreen>
  );
}
