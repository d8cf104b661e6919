import { addSensorSyncState, type Sensor } from "../../services/sensor/sensor";
import type { QueryState } from "../api/queryState";
import { useApiQuery } from "../api/useApiQuery";
import { useQueue } from "../queue/useQueue";
import { useQueueItems } from "../queue/useQueueItems";

/** Returns the account's sensors, including changes that wait in the queue. */
export function useSensors(): QueryState<Sensor[]> {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("GET /sensors");
  const items = useQueueItems(useQueue());
  return {
    data: data?.items.map((sensor) => addSensorSyncState(sensor, items, dataUpdatedAt)),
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
