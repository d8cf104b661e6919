import type { QueryState } from "../api/queryState";
import { overlaySensorRequests, SENSOR_ROUTES, type Sensor } from "../../services/sensor/sensor";
import { useApiQuery } from "../api/useApiQuery";
import { useQueuedRequests } from "../queue/useQueuedRequests";

/** Returns the account's sensors, including changes that wait in the queue. */
export function useSensors(): QueryState<Sensor[]> {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("GET /sensors");
  const requests = useQueuedRequests(SENSOR_ROUTES, dataUpdatedAt);
  return {
    data: data && overlaySensorRequests(data.items, requests),
    dataUpdatedAt,
    error,
    refetch,
  };
}

/** The data is null when the field has no sensor. */
export function useSensor(fieldId: string): QueryState<Sensor | null> {
  const query = useSensors();
  const sensor = query.data?.find((candidate) => candidate.fieldId === fieldId);
  return { ...query, data: query.data && (sensor ?? null) };
}
