import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import { findWaitingPeriod, NO_OPERATION_ADVICE } from "../../services/operations/weeklyWork";
import { useApiQuery } from "../api/useApiQuery";
import { useFormatters } from "../useFormatters";
import { useLanguage } from "../useLanguage";

export function useOperationAdvice(field: Field) {
  const { data = NO_OPERATION_ADVICE, dataUpdatedAt } = useApiQuery(
    "GET /fields/{fieldId}/operation-advice",
    { path: { fieldId: field.id }, query: { language: useLanguage() } },
    { enabled: field.isOnServer, fallbackData: NO_OPERATION_ADVICE },
  );
  return { advice: data, dataUpdatedAt };
}

/** Returns the warning against a harvest on `date`, if a spray's waiting period includes it. */
export function useWaitingWarning(field: Field, date: string) {
  const { t } = useTranslation("operations");
  const { formatDate } = useFormatters();
  const { advice } = useOperationAdvice(field);
  const period = findWaitingPeriod(advice, field.activeSeason.sowingDate, date);
  if (!period) return undefined;
  const name = period.spray.waitingDays === null ? "unknown" : "known";
  return {
    title: t(`waiting.${name}.title`, { date: formatDate(period.endDate) }),
    detail: t(`waiting.${name}.detail`, { date: formatDate(period.spray.date) }),
  };
}
