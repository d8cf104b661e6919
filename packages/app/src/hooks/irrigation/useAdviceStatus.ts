import { useQuery } from "@tanstack/react-query";
import { createApiQuery } from "../../services/api/apiQuery";
import { selectAdviceStatus } from "../../services/irrigation/adviceStatus";
import type { AdviceStatus } from "../../services/queue/writeDeclaration";
import { useField } from "../fields/useFields";
import { useQueueItems } from "../queue/useQueueItems";
import { useSession } from "../session/useSession";
import { useLanguage } from "../useLanguage";
import { useToday } from "../useToday";

/**
 * Returns whether the field's cached advice still holds, given the changes in the queue. For advice
 * from another reply than the plan, pass that reply's `dataUpdatedAt`. It sends no request.
 */
export function useAdviceStatus(fieldId: string, dataUpdatedAt?: number): AdviceStatus {
  const { api, queue } = useSession();
  const today = useToday(useField(fieldId).data?.timeZone);
  const plan = useQuery({
    ...createApiQuery(api, "GET /fields/{fieldId}/irrigation", {
      path: { fieldId },
      query: { language: useLanguage() },
    }),
    enabled: false,
  });
  return selectAdviceStatus(useQueueItems(queue), {
    fieldId,
    today,
    plan: plan.data,
    // The first reply will include every delivered change.
    dataUpdatedAt: (dataUpdatedAt ?? plan.dataUpdatedAt) || Infinity,
  });
}
