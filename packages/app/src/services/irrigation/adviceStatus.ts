import { concernsField, listItemsSince } from "../queue/pendingChanges";
import { getMethod, type QueueItem } from "../queue/queuedRequests";
import type { AdviceContext, AdviceStatus } from "../queue/writeDeclaration";
import { getDeclaration, getRecordKey, isForRecord } from "../queue/writes";

/** Of several changes, the one whose status comes first here decides. */
const STATUS_PRECEDENCE = ["invalid", "watered", "outdated"] as const;

interface AdviceStatusOptions {
  fieldId: string;
  today: string;
  /** As the server sent it, without pending changes. */
  plan: AdviceContext["plan"];
  /** When the advice in question was fetched, in epoch milliseconds. */
  dataUpdatedAt: number;
}

/** Adds `item` to `netItems`, where a PUT or DELETE overrides the earlier writes of its record. */
function mergeItem(netItems: QueueItem[], item: QueueItem): QueueItem[] {
  if (!["PUT", "DELETE"].includes(getMethod(item))) return [...netItems, item];
  const key = getRecordKey(item);
  const otherItems = netItems.filter((other) => !isForRecord(other, key));
  const creation = netItems.find((other) => isForRecord(other, key) && getMethod(other) === "POST");
  if (!creation) return [...otherItems, item];
  if (getMethod(item) === "DELETE") return otherItems;
  return [...otherItems, { ...creation, body: { ...item.body, id: key.at(-1) } }];
}

export function selectAdviceStatus(
  items: readonly QueueItem[],
  { fieldId, today, plan, dataUpdatedAt }: AdviceStatusOptions,
): AdviceStatus {
  const day = plan?.advice?.days.find(({ date }) => date >= today);
  const statuses = listItemsSince(items, dataUpdatedAt)
    .filter((item) => item.status !== "rejected" && concernsField(item, fieldId))
    .reduce(mergeItem, [])
    .map((item) => {
      const { adviceStatus } = getDeclaration(item);
      return typeof adviceStatus === "function" ? adviceStatus(item, { plan, day }) : adviceStatus;
    });
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? "current";
}
