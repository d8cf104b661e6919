import { expect, test } from "vitest";
import { listLogEntries } from "./logEntries";
import type { WaterRequest } from "./types";

const EVENT = {
  id: "event",
  fieldId: "field",
  date: "2027-01-05",
  mm: 36,
  durationMinutes: 300,
  flowLitresPerHour: 72_000,
  fillsSoil: false,
};
const QUEUED = { id: "request", status: "pending", createdAt: 0 } as const;
const CREATION: WaterRequest = {
  ...QUEUED,
  route: "POST /fields/{fieldId}/irrigation-events",
  path: { fieldId: "field" },
  body: { id: "event", date: "2027-01-05", durationMinutes: 300 },
};

test("a timed watering keeps its minutes and the flow that converted them", () => {
  const [entry] = listLogEntries([EVENT], [], []);

  expect(entry?.record).toEqual({
    date: "2027-01-05",
    durationMinutes: 300,
    flowLitresPerHour: 72_000,
  });
});

test("a creation whose reply was lost is listed once", () => {
  expect(listLogEntries([EVENT], [], [CREATION])).toHaveLength(1);
});

test("a rejected creation stays visible", () => {
  const [entry] = listLogEntries([], [], [{ ...CREATION, status: "rejected" }]);

  expect(entry?.request?.status).toBe("rejected");
});

test.each([
  ["pending", 0],
  ["rejected", 1],
] as const)("a %s deletion leaves %i waterings", (status, expectedCount) => {
  const deletion: WaterRequest = {
    ...QUEUED,
    status,
    route: "DELETE /fields/{fieldId}/irrigation-events/{eventId}",
    path: { fieldId: "field", eventId: "event" },
  };

  expect(listLogEntries([EVENT], [], [deletion])).toHaveLength(expectedCount);
});

test("rain and waterings are merged newest first", () => {
  const entries = listLogEntries([EVENT], [{ date: "2027-01-07", rainMm: 20 }], []);

  expect(entries.map(({ kind }) => kind)).toEqual(["rain", "watering"]);
});
