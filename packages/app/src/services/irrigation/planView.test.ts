import { expect, test } from "vitest";
import { selectPlanView } from "./planView";
import type { Advice, Delivery, WaterRequest } from "./types";

const ADVICE = {
  days: [{ date: "2027-01-09" }, { date: "2027-01-10" }],
  question: { kind: "rain", date: "2027-01-08", rainMm: 30 },
} as Advice;
const QUEUED = { id: "request", status: "pending", createdAt: 0 } as const;
const CREATION: WaterRequest = {
  ...QUEUED,
  route: "POST /fields/{fieldId}/irrigation-events",
  path: { fieldId: "field" },
  body: { id: "event", date: "2027-01-09", mm: 40 },
};

function selectView(requests: WaterRequest[], today = "2027-01-09") {
  return selectPlanView(ADVICE, {} as Delivery, today, requests);
}

test("tomorrow selects tomorrow's advice", () => {
  expect(selectView([], "2027-01-10")?.day.date).toBe("2027-01-10");
});

test("a plan whose days have passed gives no view", () => {
  expect(selectView([], "2027-01-11")).toBeNull();
});

test("a queued watering replaces the advice", () => {
  expect(selectView([CREATION])?.queuedChange).toBe("watering");
});

test("a rejected watering leaves the advice as it is", () => {
  expect(selectView([{ ...CREATION, status: "rejected" }])?.queuedChange).toBeNull();
});

test("an undone watering leaves the advice as it is", () => {
  const deletion: WaterRequest = {
    ...QUEUED,
    route: "DELETE /fields/{fieldId}/irrigation-events/{eventId}",
    path: { fieldId: "field", eventId: "event" },
  };

  expect(selectView([CREATION, deletion])?.queuedChange).toBeNull();
});

test.each([
  [30, null],
  [0, "answer"],
])("a queued answer of %d mm closes the rain question", (rainMm, queuedChange) => {
  const answer: WaterRequest = {
    ...QUEUED,
    route: "PUT /fields/{fieldId}/rain-corrections/{date}",
    path: { fieldId: "field", date: "2027-01-08" },
    body: { rainMm },
  };

  expect(selectView([answer])).toMatchObject({ question: null, queuedChange });
});

test.each<WaterRequest>([
  {
    ...QUEUED,
    route: "DELETE /fields/{fieldId}/irrigation-events/{eventId}",
    path: { fieldId: "field", eventId: "stored" },
  },
  {
    ...QUEUED,
    route: "PUT /fields/{fieldId}/rain-corrections/{date}",
    path: { fieldId: "field", date: "2027-01-09" },
    body: { rainMm: 50 },
  },
])("a queued $route replaces the advice", (request) => {
  expect(selectView([request])?.queuedChange).toBe("correction");
});
