import { expect, test } from "vitest";
import { overlayFieldRequests, type FieldRequest } from "./field";
import { buildField, buildSquare } from "./testBuilders";

const SEASON = { id: "next", cropCode: "mustard", sowingDate: "2027-01-08", durationDays: 145 };
const CREATION = {
  ...SEASON,
  id: "field",
  name: "Well side",
  boundary: buildSquare(50),
  soilType: "red",
  irrigationType: "drip",
};

function buildRequest(route: FieldRequest["route"], body?: object, status = "pending") {
  return {
    id: route,
    route,
    path: { fieldId: "field" },
    body,
    status,
    createdAt: 0,
  } as FieldRequest;
}

test("a queued field is listed with its area", () => {
  expect(overlayFieldRequests([], [buildRequest("POST /fields", CREATION)])).toMatchObject([
    { name: "Well side", areaHa: expect.closeTo(0.25), isOnServer: false, syncStatus: "pending" },
  ]);
});

test("a field whose reply was lost is listed once", () => {
  expect(
    overlayFieldRequests([buildField()], [buildRequest("POST /fields", CREATION)]),
  ).toHaveLength(1);
});

test("a rejected field stays listed with its request", () => {
  const request = buildRequest("POST /fields", CREATION, "rejected");

  expect(overlayFieldRequests([], [request])).toMatchObject([
    { syncStatus: "rejected", rejectedRequest: request },
  ]);
});

test("a queued edit applies to a queued field", () => {
  const requests = [
    buildRequest("POST /fields", CREATION),
    buildRequest("PATCH /fields/{fieldId}", { name: "Low field" }),
  ];

  expect(overlayFieldRequests([], requests)).toMatchObject([
    { name: "Low field", soilType: "red" },
  ]);
});

test("a queued boundary hides the zones and image of the old one", () => {
  const request = buildRequest("PATCH /fields/{fieldId}", { boundary: buildSquare(50) });

  expect(overlayFieldRequests([buildField()], [request])).toMatchObject([
    { zones: [], overview: { image: null } },
  ]);
});

test.each([
  ["pending", "mustard"],
  ["rejected", "wheat"],
])("with a %s season, the crop is %s", (status, expectedCropCode) => {
  const request = buildRequest("POST /fields/{fieldId}/seasons", SEASON, status);

  expect(overlayFieldRequests([buildField()], [request])[0]?.activeSeason.cropCode).toBe(
    expectedCropCode,
  );
});

test("a queued deletion hides the field", () => {
  expect(overlayFieldRequests([buildField()], [buildRequest("DELETE /fields/{fieldId}")])).toEqual(
    [],
  );
});

test.each([
  [{ name: "Low field" }, false],
  [{ cropCode: "mustard" }, true],
  [{ irrigationType: "drip" }, true],
])("the queued edit %j invalidates the advice: %s", (body, expected) => {
  const [field] = overlayFieldRequests(
    [buildField()],
    [buildRequest("PATCH /fields/{fieldId}", body)],
  );

  expect(field?.hasPendingInputs).toBe(expected);
});
