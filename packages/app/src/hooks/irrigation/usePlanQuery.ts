import type { Field } from "../../services/fields/field";
import { useApiQuery } from "../api/useApiQuery";
import { useIsOnline } from "../useIsOnline";
import { useLanguage } from "../useLanguage";
import { useToday } from "../useToday";

const POLL_INTERVAL_MS = 5_000;

/** Polls while the field's weather has not arrived, and after the field's midnight. */
export function usePlanQuery(field: Field) {
  const today = useToday(field.timeZone);
  const isOnline = useIsOnline();
  return useApiQuery(
    "GET /fields/{fieldId}/irrigation",
    { path: { fieldId: field.id }, query: { language: useLanguage() } },
    {
      enabled: field.isOnServer,
      refetchInterval: ({ state: { data } }) =>
        isOnline && data && (data.status === "pending" || data.date < today)
          ? POLL_INTERVAL_MS
          : false,
    },
  );
}
