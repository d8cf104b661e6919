import type { ApiClient } from "@neerbhoomi/api";
import { expect, test } from "vitest";
import { fetchFieldList } from "./fieldList";

/** A server with one field, whose only zone has `areaHa`. */
function createServer(zonesVersion: string, areaHa: number) {
  const sentZones: unknown[] = [];
  async function request(_route: string, { query }: { query: { knownZones?: string } }) {
    const zones = query.knownZones === zonesVersion ? [] : [{ areaHa }];
    sentZones.push(...zones);
    return { items: [{ zonesVersion, zones }] };
  }
  return { sentZones, request: request as unknown as ApiClient["request"] };
}

test("a refresh downloads no unchanged zones", async () => {
  const cachedList = await fetchFieldList(createServer("a", 1), undefined);
  const server = createServer("a", 1);

  await fetchFieldList(server, cachedList);

  expect(server.sentZones).toEqual([]);
});

test.each([
  ["unchanged", "a", 1],
  ["changed", "b", 2],
])("a refreshed field has its %s zones", async (_name, zonesVersion, areaHa) => {
  const cachedList = await fetchFieldList(createServer("a", 1), undefined);

  const { items } = await fetchFieldList(createServer(zonesVersion, areaHa), cachedList);

  expect(items[0]?.zones).toEqual([{ areaHa }]);
});
