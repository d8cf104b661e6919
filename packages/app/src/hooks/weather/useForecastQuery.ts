import type { Field } from "../../services/fields/field";
import { useApiQuery } from "../api/useApiQuery";
import { useIsOnline } from "../useIsOnline";
import { useLanguage } from "../useLanguage";

const REFRESH_POLL_INTERVAL_MS = 5_000;
const OUTAGE_POLL_INTERVAL_MS = 60_000;

/** Polls while the server is fetching the forecast, and slowly while it fails to. */
export function useForecastQuery(field: Field, isVisible: boolean) {
  const isOnline = useIsOnline();
  const language = useLanguage();
  return useApiQuery(
    "GET /fields/{fieldId}/weather",
    { path: { fieldId: field.id }, query: { language } },
    {
      enabled: field.isOnServer,
      refetchInterval({ state: { data } }) {
        if (!data || !isOnline || !isVisible) return false;
        if (data.isRefreshing) return REFRESH_POLL_INTERVAL_MS;
        return data.isStale && OUTAGE_POLL_INTERVAL_MS;
      },
    },
  );
}
