import { ListGroup, SectionTitle } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { WeatherDay } from "../../services/weather/forecast";
import { DayRow } from "./DayRow";

interface DayListProps {
  days: readonly WeatherDay[];
  today: string;
  onOpenDay: (date: string) => void;
}

export function DayList({ days, today, onOpenDay }: DayListProps) {
  const { t } = useTranslation("weather");
  return (
    <>
      <SectionTitle>{t("days.title", { count: days.length })}</SectionTitle>
      <ListGroup>
        {days.map((day) => (
          <DayRow key={day.date} day={day} today={today} onPress={() => onOpenDay(day.date)} />
        ))}
      </ListGroup>
    </>
  );
}
