import { EmptyState, Notice, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import type { Field } from "../../services/fields/field";
import { selectCurrentForecast, type Forecast } from "../../services/weather/forecast";
import { summarizeRain } from "../../services/weather/rainSummary";
import { AlertInvitation } from "../notifications/AlertInvitation";
import { DayDetail } from "./DayDetail";
import { DayList } from "./DayList";
import { RainCard } from "./RainCard";
import { SprayCard } from "./SprayCard";
import { WarningNotices } from "./WarningNotices";
import { WeatherCredit } from "./WeatherCredit";
import { WeatherPendingState } from "./WeatherPendingState";

export function ForecastContent({ field, forecast }: { field: Field; forecast: Forecast }) {
  const { t } = useTranslation("weather");
  const { formatAge, formatDate } = useFormatters();
  const { now, days, warnings, isStale } = selectCurrentForecast(forecast, useNow());
  // The date outlives isOpen, so that the sheet keeps its content while it closes.
  const [detail, setDetail] = useState({ date: "", isOpen: false });
  const detailDay = days.find(({ date }) => date === detail.date);
  const openDay = (date: string) => setDetail({ date, isOpen: true });

  if (!forecast.fetchedAt) return <WeatherPendingState field={field} />;
  if (days.length === 0)
    return (
      <EmptyState
        icon="time"
        tone="water"
        title={t("empty.expired.title")}
        message={t("empty.expired.message")}
      />
    );
  return (
    <>
      {isStale && (
        <Notice
          tone="warning"
          icon="time"
          title={t("stale.title")}
          message={t("stale.message", { age: formatAge(forecast.fetchedAt) })}
        />
      )}
      <WarningNotices warnings={warnings} today={now.date} />
      <RainCard rain={summarizeRain(forecast, now)} today={now.date} isStale={isStale} />
      {!isStale && <SprayCard days={days} today={now.date} onOpenDay={openDay} />}
      <AlertInvitation />
      <DayList days={days} today={now.date} onOpenDay={openDay} />
      <WeatherCredit />
      {detailDay && (
        <Sheet
          isOpen={detail.isOpen}
          onClose={() => setDetail({ ...detail, isOpen: false })}
          title={`${formatDate(detail.date, "weekdayLong")}, ${formatDate(detail.date, "long")}`}
        >
          <DayDetail day={detailDay} today={now.date} isStale={isStale} />
        </Sheet>
      )}
    </>
  );
}
