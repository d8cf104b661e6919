import { WATER_ROUTES, type WaterRequest } from "../../services/irrigation/types";
import { useQueuedRequests } from "../queue/useQueuedRequests";

/** Returns the field's queued changes that data fetched at `dataUpdatedAt` does not show. */
export function useWaterRequests(fieldId: string, dataUpdatedAt?: number): WaterRequest[] {
  const requests = useQueuedRequests(WATER_ROUTES, dataUpdatedAt);
  return requests.filter((request) => request.path.fieldId === fieldId);
}
