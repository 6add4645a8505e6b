import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/Sheet";
import { getDefaultRegion } from "@/lib/sharing/people/identifiers";
import { listRecentPeople } from "@/lib/sharing/people/recipients";
import { useRuntime } from "@/runtime/runtime-context";
import { useSession } from "@/screens/account/use-session";
import { MissingTaskSheet } from "@/screens/schedule/MissingTaskSheet";
import { goBack } from "@/screens/shell/navigation";
import { useTask } from "@/screens/shell/use-task";

import { ContactsAccess } from "./ContactsAccess";
import { DelegationOptions } from "./DelegationOptions";
import { ManualEntrySheet } from "./ManualEntrySheet";
import { PeopleList } from "./PeopleList";
import { SendAsTextSheet } from "./SendAsTextSheet";
import { useAddressBook } from "./use-address-book";
import { useDelegation } from "./use-delegation";

export function DelegateSheet({ taskId }: { taskId: string }): ReactElement {
  const { tasks } = useRuntime();
  const task = useTask(taskId);
  const region = getDefaultRegion(useSession().user?.phone ?? null);
  const addressBook = useAddressBook();
  const { status, delegateTask } = useDelegation(taskId);
  const [query, setQuery] = useState("");
  const [isEnteringManually, setIsEnteringManually] = useState(false);
  // Read once, so that choosing someone does not move the rows while the picker is still open.
  const [recentPeople] = useState(() => {
    const { people, orderedTasks } = tasks.store.getState();
    return listRecentPeople(people, orderedTasks);
  });

  if (!task) return <MissingTaskSheet title="Who?" />;
  if (status === "unshared") return <SendAsTextSheet task={task} />;

  const hasNobodyToList = addressBook.status === "denied" && recentPeople.length === 0;
  if (isEnteringManually || hasNobodyToList) {
    return (
      <ManualEntrySheet
        initialText={query}
        isSending={status === "sending"}
        onBack={hasNobodyToList ? undefined : () => setIsEnteringManually(false)}
        onSubmit={delegateTask}
        region={region}
        subtitle={task.title}
      >
        <DelegationOptions task={task} />
        {hasNobodyToList && <ContactsAccess addressBook={addressBook} />}
      </ManualEntrySheet>
    );
  }

  return (
    <Sheet isScrollable={false} onClose={goBack} subtitle={task.title} title="Who?">
      <PeopleList
        addressBook={addressBook}
        header={<DelegationOptions task={task} />}
        isSending={status === "sending"}
        onChoose={delegateTask}
        onEnterManually={() => setIsEnteringManually(true)}
        onQueryChange={setQuery}
        query={query}
        recentPeople={recentPeople}
        region={region}
      />
    </Sheet>
  );
}
