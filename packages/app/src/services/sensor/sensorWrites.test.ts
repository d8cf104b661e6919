import { expect, test } from "vitest";
import { applyPendingChanges } from "../queue/pendingChanges";
import { buildItem } from "../queue/testBuilders";
import { addSensorSyncState } from "./sensor";

const SENSOR = {
  id: "C4:7C",
  fieldId: "canal",
  name: "Flower care",
  position: { lat: 30.8, lon: 75.6 },
  batteryPct: 80,
  lastSync: "2027-01-08T06:00:00Z",
  latestReading: null,
};

function createPairing(fieldId: string, status = "pending") {
  const body = { id: SENSOR.id, name: SENSOR.name };
  return buildItem("PUT /fields/{fieldId}/sensor", { path: { fieldId }, body, status });
}

function listSensors(serverSensors, requests) {
  const page = applyPendingChanges(requests, ["GET /sensors"], { items: serverSensors }, 0);
  return page.items.map((sensor) => addSensorSyncState(sensor, requests, 0));
}

test("a queued pairing moves the device, without its position", () => {
  const sensors = listSensors([SENSOR], [createPairing("well")]);
  expect(sensors).toMatchObject([{ fieldId: "well", position: null, isOnServer: false }]);
});

test("a pairing whose reply was lost keeps what the server has", () => {
  expect(listSensors([SENSOR], [createPairing("canal")])).toMatchObject([SENSOR]);
});

test("a rejected pairing changes nothing", () => {
  expect(listSensors([SENSOR], [createPairing("well", "rejected")])).toMatchObject([SENSOR]);
});

test("queued readings advance the last sync, so that history is not downloaded twice", () => {
  const at = "2027-01-09T06:00:00Z";
  const request = {
    ...createPairing("canal"),
    route: "POST /fields/{fieldId}/sensor/readings",
    body: { readings: [{ at, moisturePct: 24 }] },
  };
  expect(listSensors([SENSOR], [request])).toMatchObject([{ lastSync: at }]);
});
