import { useQueue } from "./useQueue";
import { useQueueItems } from "./useQueueItems";

/** Returns how many changes a sign-out would lose. */
export function useUnsyncedCount(): number {
  return useQueueItems(useQueue()).filter((item) => item.status !== "delivered").length;
}
