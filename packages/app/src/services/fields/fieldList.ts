import type { ApiClient, ResponseBody } from "@neerbhoomi/api";

type FieldList = ResponseBody<"GET /fields">;

/** Fetches the fields. Zones are most of the bytes, so those of `cachedList` are not sent again. */
export async function fetchFieldList(
  api: Pick<ApiClient, "request">,
  cachedList: FieldList | undefined,
  signal?: AbortSignal,
): Promise<FieldList> {
  const cachedFields = cachedList?.items.filter(({ zonesVersion }) => zonesVersion) ?? [];
  const zonesByVersion = new Map(cachedFields.map((field) => [field.zonesVersion, field.zones]));
  const knownZones = [...zonesByVersion.keys()].join(",") || undefined;
  const list = await api.request("GET /fields", { query: { knownZones } }, { signal });
  const items = list.items.map((field) => ({
    ...field,
    zones: zonesByVersion.get(field.zonesVersion) ?? field.zones,
  }));
  return { ...list, items };
}
