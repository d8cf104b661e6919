import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { invalidatesQuery } from "./pendingChanges";
import { buildItem } from "./testBuilders";
import { declarationsByRoute, ONLINE_ONLY_ROUTES } from "./writes";

test("each write route of the API has an offline declaration or is listed as online-only", () => {
  const { paths } = JSON.parse(readFileSync("apps/server/openapi.json", "utf8"));
  const writeRoutes = Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .filter((route) => !route.startsWith("GET "));

  expect([...declarationsByRoute.keys(), ...ONLINE_ONLY_ROUTES].sort()).toEqual(writeRoutes.sort());
});

test.each([
  ["PATCH /fields/{fieldId}", { path: { fieldId: "field" } }, true],
  ["PATCH /fields/{fieldId}", { path: { fieldId: "other" } }, false],
  ["PATCH /users/me", { body: { areaUnit: "cent" } }, true],
  ["PATCH /users/me", { body: { theme: "dark" } }, false],
])("%s with %j invalidates a field's plan: %s", (route, input, expected) => {
  const queryKey = ["GET /fields/{fieldId}/irrigation", { path: { fieldId: "field" } }];

  expect(invalidatesQuery(buildItem(route, input), queryKey)).toBe(expected);
});
