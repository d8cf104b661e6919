import type { Schemas } from "@neerbhoomi/api";
import type { Field } from "../../services/fields/field";
import { useApiQuery } from "../api/useApiQuery";
import { useAdviceStatus } from "../irrigation/useAdviceStatus";
import { useToday } from "../useToday";

/** Returns why to check the soil and what each answer would change, while that holds for today. */
export function useSoilCheckAdvice(field: Field): Schemas["SoilCheckAdviceResponse"] | undefined {
  const today = useToday(field.timeZone);
  const { data: advice, dataUpdatedAt } = useApiQuery(
    "GET /fields/{fieldId}/soil-check-advice",
    { path: { fieldId: field.id } },
    { enabled: field.isOnServer },
  );
  const status = useAdviceStatus(field.id, dataUpdatedAt);
  return status === "current" && advice?.date === today ? advice : undefined;
}
