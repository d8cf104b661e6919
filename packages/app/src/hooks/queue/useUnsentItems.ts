import { listUnsentItems } from "../../services/queue/pendingChanges";
import type { QueueItem } from "../../services/queue/queuedRequests";
import type { RecordKey } from "../../services/queue/writeDeclaration";
import { useQueue } from "./useQueue";
import { useQueueItems } from "./useQueueItems";

/** Returns the pending and rejected changes under `recordKey`, by default of the whole account. */
export function useUnsentItems(recordKey?: RecordKey): QueueItem[] {
  return listUnsentItems(useQueueItems(useQueue()), recordKey);
}
