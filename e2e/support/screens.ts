import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/app");

/** Returns the name of every route file, such as "field/[fieldId]/edit". */
export function listRouteNames(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !/(_layout|\+native-intent)\.tsx$/.test(file))
    .map((file) => file.replace(/\.tsx$/, ""));
}

/** Returns the address of a route. Throws if `parameters` lacks one of the route's parameters. */
export function buildRoutePath(
  routeName: string,
  parameters: Record<string, string | undefined>,
): string {
  const routePath = routeName.replace(/\[(\w+)]/g, (_match, name: string) => {
    const value = parameters[name];
    if (!value) throw new Error(`parameters has no ${name} for the route ${routeName}`);
    return value;
  });
  return `/${routePath.replace(/\(\w+\)\//, "").replace(/\/?index$/, "")}`;
}
