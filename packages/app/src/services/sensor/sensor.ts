import type { Schemas } from "@neerbhoomi/api";
import type { QueuedRequest } from "../queue/queuedRequests";

export const SENSOR_ROUTES = [
  "PUT /fields/{fieldId}/sensor",
  "PATCH /fields/{fieldId}/sensor",
  "DELETE /fields/{fieldId}/sensor",
  "POST /fields/{fieldId}/sensor/readings",
] as const;

export type SensorRequest = QueuedRequest<(typeof SENSOR_ROUTES)[number]>;

export type Sensor = Schemas["SensorResponse"] & {
  /** False while the pairing waits in the queue. */
  isOnServer: boolean;
  queuedReadingCount: number;
};

/** As on the server, a pairing replaces the field's sensor and the device's other field. */
function applyPairing(
  sensors: Sensor[],
  fieldId: string,
  { id, name }: Schemas["SensorPairing"],
): Sensor[] {
  if (sensors.some((sensor) => sensor.fieldId === fieldId && sensor.id === id)) return sensors;
  const newSensor: Sensor = {
    id,
    fieldId,
    name,
    position: null,
    batteryPct: null,
    lastSync: null,
    latestReading: null,
    isOnServer: false,
    queuedReadingCount: 0,
  };
  return [...sensors.filter((sensor) => sensor.fieldId !== fieldId && sensor.id !== id), newSensor];
}

function applyReadings(sensor: Sensor, batch: Schemas["SensorReadingBatch"]): Sensor {
  const [newestReading] = batch.readings;
  if (!newestReading) return sensor;
  return {
    ...sensor,
    batteryPct: batch.batteryPct ?? sensor.batteryPct,
    lastSync: newestReading.at,
    latestReading: { sensorId: sensor.id, tempC: null, ...newestReading, setAsideReason: null },
    queuedReadingCount: sensor.queuedReadingCount + batch.readings.length,
  };
}

function applyRequest(sensors: Sensor[], request: SensorRequest): Sensor[] {
  const { fieldId } = request.path;
  const updateSensor = (update: (sensor: Sensor) => Sensor) =>
    sensors.map((sensor) => (sensor.fieldId === fieldId ? update(sensor) : sensor));
  switch (request.route) {
    case "PUT /fields/{fieldId}/sensor":
      return applyPairing(sensors, fieldId, request.body);
    case "PATCH /fields/{fieldId}/sensor":
      return updateSensor((sensor) => ({
        ...sensor,
        position: request.body.position ?? sensor.position,
      }));
    case "DELETE /fields/{fieldId}/sensor":
      return sensors.filter((sensor) => sensor.fieldId !== fieldId);
    case "POST /fields/{fieldId}/sensor/readings":
      return updateSensor((sensor) => applyReadings(sensor, request.body));
  }
}

/** Returns the server's sensors as they will be once `requests` have been delivered. */
export function overlaySensorRequests(
  serverSensors: readonly Schemas["SensorResponse"][],
  requests: readonly SensorRequest[],
): Sensor[] {
  const sensors: Sensor[] = serverSensors.map((sensor) => ({
    ...sensor,
    isOnServer: true,
    queuedReadingCount: 0,
  }));
  return requests.filter(({ status }) => status !== "rejected").reduce(applyRequest, sensors);
}
