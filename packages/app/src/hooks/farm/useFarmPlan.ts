import type { FarmPlan } from "../../services/farm/farmPlan";
import { useApiQuery } from "../api/useApiQuery";
import { useFields } from "../fields/useFields";
import { useIsOnline } from "../useIsOnline";
import { useLanguage } from "../useLanguage";
import { useToday } from "../useToday";

const POLL_INTERVAL_MS = 15_000;

interface FarmPlanState {
  /** Undefined for a single field, whose own plan says everything. */
  plan: FarmPlan | undefined;
  today: string;
  dataUpdatedAt: number;
  /** No newer plan is on its way, or about to be requested. */
  isSettled: boolean;
  refetch: () => Promise<unknown> | undefined;
}

/** Polls while a field's weather has not arrived, and after the farm's midnight. */
export function useFarmPlan(): FarmPlanState {
  const fields = useFields().data ?? [];
  const today = useToday(fields[0]?.timeZone);
  const isOnline = useIsOnline();
  const isEnabled = fields.length > 1;
  const isIncomplete = (plan: FarmPlan) =>
    plan.fields.some(({ decision }) => !decision) || plan.fields.every(({ date }) => date < today);
  const { data, dataUpdatedAt, isFetching, isStale, isError, refetch } = useApiQuery(
    "GET /farm-plan",
    { query: { language: useLanguage() } },
    {
      enabled: isEnabled,
      refetchInterval: ({ state }) =>
        isOnline && state.data && isIncomplete(state.data) ? POLL_INTERVAL_MS : false,
    },
  );
  return {
    plan: isEnabled ? data : undefined,
    today,
    dataUpdatedAt,
    isSettled: !isFetching && (!isStale || isError),
    refetch: () => (isEnabled ? refetch() : undefined),
  };
}
