import { useQuery } from "@tanstack/react-query";
import { createApiQuery } from "../../services/api/apiQuery";
import { selectAdviceStatus } from "../../services/irrigation/adviceStatus";
import type { AdviceDay } from "../../services/irrigation/types";
import type { AdviceStatus } from "../../services/queue/writeDeclaration";
import { useField } from "../fields/useFields";
import { useQueueItems } from "../queue/useQueueItems";
import { useSession } from "../session/useSession";
import { useLanguage } from "../useLanguage";
import { useToday } from "../useToday";

/** Reads the plan as the server sent it, without a request. */
export function useCachedPlan(fieldId: string) {
  const { api } = useSession();
  const input = { path: { fieldId }, query: { language: useLanguage() } };
  return useQuery({
    ...createApiQuery(api, "GET /fields/{fieldId}/irrigation", input),
    enabled: false,
  });
}

/**
 * Returns whether the field's cached advice still holds, given the changes in the queue. For advice
 * from another reply than the plan, pass that reply's `dataUpdatedAt`.
 */
export function useAdviceStatus(fieldId: string, dataUpdatedAt?: number): AdviceStatus {
  const today = useToday(useField(fieldId).data?.timeZone);
  const plan = useCachedPlan(fieldId);
  return selectAdviceStatus(useQueueItems(useSession().queue), {
    fieldId,
    today,
    plan: plan.data,
    // The first reply will include every delivered change.
    dataUpdatedAt: (dataUpdatedAt ?? plan.dataUpdatedAt) || Infinity,
  });
}

/** Returns today's advice for the status "followed". */
export function useFollowedDay(fieldId: string): AdviceDay | undefined {
  const today = useToday(useField(fieldId).data?.timeZone);
  return useCachedPlan(fieldId).data?.advice?.followedDays.find(({ date }) => date === today);
}
