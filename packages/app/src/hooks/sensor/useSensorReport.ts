import type { Schemas } from "@neerbhoomi/api";
import type { QueryState } from "../api/queryState";
import { useApiQuery } from "../api/useApiQuery";
import { useSensor } from "./useSensors";

/** The data is undefined until the server knows the field's sensor. */
export function useSensorReport(fieldId: string): QueryState<Schemas["SensorReportResponse"]> {
  const isOnServer = useSensor(fieldId).data?.isOnServer ?? false;
  const { data, dataUpdatedAt, error, refetch } = useApiQuery(
    "GET /fields/{fieldId}/sensor/report",
    { path: { fieldId } },
    { enabled: isOnServer },
  );
  // The cache can still hold the report of the field's previous sensor.
  if (!isOnServer) return { data: undefined, dataUpdatedAt: 0, error: null, refetch: () => {} };
  return { data, dataUpdatedAt, error, refetch };
}
