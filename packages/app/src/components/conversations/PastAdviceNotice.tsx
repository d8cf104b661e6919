import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { getCalendarDate } from "../../services/calendarDates";

/** Dates the answers below it, unless they were given today. */
export function PastAdviceNotice({ at }: { at: string }) {
  const { t } = useTranslation("conversations");
  const { formatDate } = useFormatters();
  const today = useToday();
  const date = getCalendarDate(at);
  if (date >= today) return null;
  return (
    <Notice
      icon="time"
      message={t("transcript.pastAdvice", { date: formatDate(date, "withYear") })}
    />
  );
}
