import type { BluetoothService } from "../../services/platform/bluetooth";
import type { RequestQueue } from "../../services/queue/requestQueue";
import { findSensor, type NearbySensor } from "../../services/sensor/discovery";
import { downloadReadings } from "../../services/sensor/download";
import type { Sensor } from "../../services/sensor/sensor";
import { syncStatuses$, type SyncStatus } from "./syncStatus";

export interface SyncServices {
  bluetooth: BluetoothService;
  queue: Pick<RequestQueue, "enqueue">;
}

/** By field id. A sync outlives the screen that started it. */
const runningSyncs = new Map<string, AbortController>();

/** Reads `sensor` first, so that a device that does not work is never paired. */
export async function pairSensor(
  { bluetooth, queue }: SyncServices,
  fieldId: string,
  sensor: NearbySensor,
): Promise<void> {
  // What the sensor has stored so far may come from a shop or another field.
  const download = await downloadReadings(bluetooth, sensor, null);
  const path = { fieldId };
  const body = { id: sensor.deviceId, name: sensor.name };
  queue.enqueue("PUT /fields/{fieldId}/sensor", { path, body });
  queue.enqueue("POST /fields/{fieldId}/sensor/readings", { path, body: download });
}

async function transferReadings(
  { bluetooth, queue }: SyncServices,
  { id, fieldId, lastSync, scale }: Sensor,
  signal: AbortSignal,
): Promise<SyncStatus> {
  const state = await bluetooth.getState();
  if (state !== "ready") return state;
  const sensor = await findSensor(bluetooth, id, signal);
  if (!sensor) return "outOfRange";
  const body = await downloadReadings(bluetooth, sensor, lastSync ? Date.parse(lastSync) : null);
  if (signal.aborted) return "failed";
  queue.enqueue("POST /fields/{fieldId}/sensor/readings", {
    path: { fieldId },
    body: { ...body, scale },
  });
  return "synced";
}

/** Queues the new readings of `sensor`, and reports the outcome in `syncStatuses$`. */
export async function syncSensor(services: SyncServices, sensor: Sensor): Promise<void> {
  const { fieldId } = sensor;
  if (runningSyncs.has(fieldId)) return;
  const controller = new AbortController();
  runningSyncs.set(fieldId, controller);
  syncStatuses$.assign({ [fieldId]: "syncing" });
  const status = await transferReadings(services, sensor, controller.signal).catch(
    () => "failed" as const,
  );
  if (controller.signal.aborted) return;
  runningSyncs.delete(fieldId);
  syncStatuses$.assign({ [fieldId]: status });
}

function cancelSync(fieldId: string): void {
  runningSyncs.get(fieldId)?.abort();
  runningSyncs.delete(fieldId);
  syncStatuses$.assign({ [fieldId]: undefined });
}

export function cancelAllSyncs(): void {
  Object.keys(syncStatuses$.peek()).forEach(cancelSync);
}

export function unpairSensor({ queue }: SyncServices, fieldId: string): void {
  cancelSync(fieldId);
  queue.enqueue("DELETE /fields/{fieldId}/sensor", { path: { fieldId } });
}
