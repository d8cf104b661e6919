import { EmptyState, Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import { getLocalTime, type Forecast } from "../../services/weather/forecast";
import { AlertInvitation } from "../notifications/AlertInvitation";
import { DayList } from "./DayList";
import { SprayCard } from "./SprayCard";
import { WarningNotices } from "./WarningNotices";
import { WeatherCredit } from "./WeatherCredit";

export function ForecastContent({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation("weather");
  const { formatAge } = useFormatters();
  const now = getLocalTime(useNow(), forecast.utcOffsetMinutes);
  // A cached forecast can start before today.
  const days = forecast.items.filter(({ date }) => date >= now.date);

  if (days.length === 0 || !forecast.fetchedAt) {
    const reason = forecast.fetchedAt ? "expired" : "pending";
    return (
      <EmptyState
        icon={reason === "pending" ? "partly-sunny" : "time"}
        tone="water"
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
      />
    );
  }
  return (
    <>
      {forecast.isStale && (
        <Notice
          tone="warning"
          icon="time"
          title={t("stale.title")}
          message={t("stale.message", { age: formatAge(forecast.fetchedAt) })}
        />
      )}
      <WarningNotices warnings={forecast.warnings} today={now.date} />
      <SprayCard days={days} now={now} />
      <AlertInvitation />
      <DayList days={days} now={now} />
      <WeatherCredit />
    </>
  );
}
