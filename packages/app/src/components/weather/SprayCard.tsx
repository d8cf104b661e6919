import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useWeatherFormatters } from "../../hooks/weather/useWeatherFormatters";
import type { WeatherDay } from "../../services/weather/forecast";

interface SprayCardProps {
  days: readonly WeatherDay[];
  today: string;
  onOpenDay: (date: string) => void;
}

/** The verdict on the first day that is not over, and the next day that suits spraying. */
export function SprayCard({ days, today, onOpenDay }: SprayCardProps) {
  const { t } = useTranslation("weather");
  const { formatDayName, formatSprayVerdict, formatWindows } = useWeatherFormatters();
  const day = days.find(({ sprayVerdict }) => sprayVerdict !== "over");
  if (!day) return null;
  const nextDay = days.find(({ date, spraySuitable }) => date > day.date && spraySuitable);
  const nextTime =
    nextDay && `${formatDayName(nextDay.date, today)}, ${formatWindows(nextDay.sprayWindows)}`;

  return (
    <ListGroup>
      <ListRow
        icon={day.spraySuitable ? "checkmark-circle" : "close-circle"}
        tone={day.spraySuitable ? "primary" : "warning"}
        title={formatSprayVerdict(day, today)}
        subtitle={nextTime ? t("spray.next", { time: nextTime }) : t("spray.noNext")}
        onPress={() => onOpenDay(day.date)}
      />
    </ListGroup>
  );
}
