import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { ROUTES_BY_ACCESS_LEVEL } from "./routeAccess";

const ROUTES_DIRECTORY = new URL("../../../../../apps/mobile/app", import.meta.url);

test("every route file has an access level", () => {
  const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !/^[_+]/.test(file))
    .map((file) => file.replace(/\.tsx$/, "").replace(/^\(tabs\)\/.*/, "(tabs)"));

  expect(new Set(Object.values(ROUTES_BY_ACCESS_LEVEL).flat())).toEqual(new Set(routeNames));
});
