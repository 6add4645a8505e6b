import type { Task } from "@/lib/tasks/model";
import type { Tone } from "@/theme";

export type DeliveryStatus = "unshared" | "failed" | "queued" | "pending" | "accepted" | "done";

export const DELIVERY_CHIPS: Record<DeliveryStatus, { label: string; tone: Tone }> = {
  unshared: { label: "Send as text", tone: "delegate" },
  failed: { label: "Not sent", tone: "error" },
  queued: { label: "Queued", tone: "neutral" },
  pending: { label: "Sent", tone: "schedule" },
  accepted: { label: "Accepted", tone: "primary" },
  done: { label: "Done", tone: "primarySolid" },
};

/** How far a delegated task has got on its way to the recipient. */
export function getDeliveryStatus({ share }: Task): DeliveryStatus {
  switch (share?.status) {
    case "failed":
    case "queued":
    case "pending":
    case "accepted":
    case "done":
      return share.status;
    default:
      return "unshared";
  }
}
