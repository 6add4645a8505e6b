import { router } from "expo-router";
import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

import { DELIVERY_CHIPS, getDeliveryStatus } from "./delivery-status";

export function ShareStatusChip({ task }: { task: Task }): ReactElement | null {
  const { sharing } = useRuntime();
  if (task.state !== "delegated") return null;

  const status = getDeliveryStatus(task);
  const chip = DELIVERY_CHIPS[status];
  if (status === "unshared")
    return <Chip {...chip} onPress={() => sharing.shareTaskAsText(task.id)} />;
  if (status === "failed")
    return <Chip {...chip} onPress={() => router.navigate(`/task/${task.id}`)} />;
  return <Chip {...chip} />;
}
