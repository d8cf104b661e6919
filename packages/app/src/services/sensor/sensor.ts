import type { Schemas } from "@neerbhoomi/api";
import { listItemsSince } from "../queue/pendingChanges";
import { hasRoute, type QueueItem } from "../queue/queuedRequests";
import { isWithinRecord } from "../queue/writes";

export type Sensor = Schemas["SensorResponse"] & {
  /** False while the pairing waits in the queue. */
  isOnServer: boolean;
  queuedReadingCount: number;
};

/** `dataUpdatedAt` is when the list of `sensor` was fetched. */
export function addSensorSyncState(
  sensor: Schemas["SensorResponse"],
  items: readonly QueueItem[],
  dataUpdatedAt: number,
): Sensor {
  const queuedItems = listItemsSince(items, dataUpdatedAt).filter(
    (item) =>
      item.status !== "rejected" && isWithinRecord(item, ["fields", sensor.fieldId, "sensor"]),
  );
  const batches = queuedItems.filter((item) =>
    hasRoute(item, "POST /fields/{fieldId}/sensor/readings"),
  );
  return {
    ...sensor,
    isOnServer: !queuedItems.some((item) => hasRoute(item, "PUT /fields/{fieldId}/sensor")),
    queuedReadingCount: batches.flatMap(({ body }) => body.readings).length,
  };
}
