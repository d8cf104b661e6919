import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { getQueryInput, type ReadRoute } from "../api/apiQuery";
import { invalidatesQuery } from "../queue/pendingChanges";
import { hasRoute, type QueueItem } from "../queue/queuedRequests";
import { getFieldId } from "../queue/writes";
import { findSource, type FarmPlan } from "./farmPlan";

/** The replies that contain a field's turns on its pump. */
const SCHEDULED_ROUTES: ReadRoute[] = [
  "GET /farm-plan",
  "GET /fields/{fieldId}/irrigation",
  "GET /fields/{fieldId}/insight",
];

/** A change to one field's plan can move the turns of every field on the same pump. */
export function changesPumpTurns(
  client: QueryClient,
  item: QueueItem,
  queryKey: QueryKey,
): boolean {
  const changedId = getFieldId(item);
  if (!changedId || !SCHEDULED_ROUTES.some((route) => route === queryKey[0])) return false;
  if (!invalidatesQuery(item, ["GET /fields"])) return false;
  const sharingIds = client
    .getQueriesData<FarmPlan>({ queryKey: ["GET /farm-plan"] })
    .flatMap(([, plan]) => findSource(plan, changedId)?.details.fieldIds ?? []);
  if (hasRoute(item, "PUT /fields/{fieldId}/irrigation-setup"))
    sharingIds.push(...(item.body.source?.fieldIds ?? []));
  const queriedId = getQueryInput(queryKey).path?.fieldId;
  return !queriedId || (queriedId !== changedId && sharingIds.includes(String(queriedId)));
}
