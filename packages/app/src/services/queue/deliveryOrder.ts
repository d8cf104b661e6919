import { getMethod, type QueueItem } from "./queuedRequests";
import { getRecordKey, isForRecord, isWithinRecord } from "./writes";

function listLaterItems(items: readonly QueueItem[], item: QueueItem): QueueItem[] {
  return items.slice(items.indexOf(item) + 1);
}

function isSameWrite(item: QueueItem, other: QueueItem): boolean {
  return item.route === other.route && isForRecord(item, getRecordKey(other));
}

/** Returns the later, undelivered items that need the record that `item` creates. */
export function listDependents(items: readonly QueueItem[], item: QueueItem): QueueItem[] {
  if (!["POST", "PUT"].includes(getMethod(item))) return [];
  return listLaterItems(items, item).filter(
    (later) =>
      later.status !== "delivered" &&
      getMethod(later) !== "DELETE" &&
      !isSameWrite(later, item) &&
      isWithinRecord(later, getRecordKey(item)),
  );
}

/** Returns the rejected items and their dependents. */
function listBlockedItems(items: readonly QueueItem[]): QueueItem[] {
  return items
    .filter((item) => item.status === "rejected")
    .flatMap((item) => [item, ...listDependents(items, item)]);
}

export function findNextDeliverable(items: readonly QueueItem[]): QueueItem | undefined {
  const blockedItems = listBlockedItems(items);
  return items.find((item) => item.status === "pending" && !blockedItems.includes(item));
}

function dropDeletedItems(items: readonly QueueItem[]): QueueItem[] {
  const deletedItems = listBlockedItems(items).filter((item) =>
    listLaterItems(items, item).some(
      (later) => getMethod(later) === "DELETE" && isWithinRecord(item, getRecordKey(later)),
    ),
  );
  return items.filter((item) => !deletedItems.includes(item));
}

/** A PATCH corrects only the properties that it sets; the others stay rejected. */
function removeCorrectedProperties(rejected: QueueItem, corrections: QueueItem[]): QueueItem[] {
  const correctedNames = corrections.flatMap(({ body = {} }) => Object.keys(body));
  const entries = Object.entries(rejected.body ?? {}).filter(
    ([name]) => !correctedNames.includes(name),
  );
  return entries.length > 0 ? [{ ...rejected, body: Object.fromEntries(entries) }] : [];
}

function applyCorrections(items: QueueItem[], rejected: QueueItem): QueueItem[] {
  const corrections = listLaterItems(items, rejected).filter((later) =>
    isSameWrite(later, rejected),
  );
  const [correction] = corrections;
  if (!correction) return items;
  if (getMethod(rejected) === "PATCH")
    return items.flatMap((item) =>
      item === rejected ? removeCorrectedProperties(item, corrections) : item,
    );
  if (listDependents(items, rejected).length === 0)
    return items.filter((item) => item !== rejected);
  // A corrected creation must stay ahead of its dependents.
  return items
    .filter((item) => item !== correction)
    .map((item) => (item === rejected ? correction : item));
}

/** Drops each rejected item that a later item corrects, or whose record a later item deletes. */
export function dropObsoleteItems(items: readonly QueueItem[]): QueueItem[] {
  const remainingItems = dropDeletedItems(items);
  return remainingItems
    .filter((item) => item.status === "rejected")
    .reduce(applyCorrections, remainingItems);
}
