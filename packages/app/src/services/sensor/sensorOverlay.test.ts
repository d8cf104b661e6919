import { expect, test } from "vitest";
import { overlaySensorRequests, type SensorRequest } from "./sensor";

const SENSOR = {
  id: "C4:7C",
  fieldId: "canal",
  name: "Flower care",
  position: { lat: 30.8, lon: 75.6 },
  batteryPct: 80,
  lastSync: "2027-01-08T06:00:00Z",
  latestReading: null,
};

function createPairing(
  fieldId: string,
  status: SensorRequest["status"] = "pending",
): SensorRequest {
  const body = { id: SENSOR.id, name: SENSOR.name };
  return {
    id: "1",
    createdAt: 0,
    status,
    route: "PUT /fields/{fieldId}/sensor",
    path: { fieldId },
    body,
  };
}

test("a queued pairing moves the device, without its position", () => {
  const sensors = overlaySensorRequests([SENSOR], [createPairing("well")]);
  expect(sensors).toMatchObject([{ fieldId: "well", position: null, isOnServer: false }]);
});

test("a pairing whose reply was lost keeps what the server has", () => {
  expect(overlaySensorRequests([SENSOR], [createPairing("canal")])).toMatchObject([SENSOR]);
});

test("a rejected pairing changes nothing", () => {
  expect(overlaySensorRequests([SENSOR], [createPairing("well", "rejected")])).toMatchObject([
    SENSOR,
  ]);
});

test("queued readings advance the last sync, so that history is not downloaded twice", () => {
  const at = "2027-01-09T06:00:00Z";
  const request: SensorRequest = {
    ...createPairing("canal"),
    route: "POST /fields/{fieldId}/sensor/readings",
    body: { readings: [{ at, moisturePct: 24 }] },
  };
  expect(overlaySensorRequests([SENSOR], [request])).toMatchObject([{ lastSync: at }]);
});
