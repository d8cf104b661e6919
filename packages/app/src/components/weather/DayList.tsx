import { ListGroup, SectionTitle, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import {
  findTemperatureRange,
  type LocalTime,
  type WeatherDay,
} from "../../services/weather/forecast";
import { DayDetail } from "./DayDetail";
import { DayRow } from "./DayRow";

export function DayList({ days, now }: { days: readonly WeatherDay[]; now: LocalTime }) {
  const { t } = useTranslation("weather");
  const { formatDate } = useFormatters();
  // The date outlives isOpen, so that the sheet keeps its content while it closes.
  const [detail, setDetail] = useState({ date: "", isOpen: false });
  const detailDay = days.find(({ date }) => date === detail.date);
  const range = findTemperatureRange(days);

  return (
    <>
      <SectionTitle>{t("days.title", { count: days.length })}</SectionTitle>
      <ListGroup>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            today={now.date}
            range={range}
            onPress={() => setDetail({ date: day.date, isOpen: true })}
          />
        ))}
      </ListGroup>
      {detailDay && (
        <Sheet
          isOpen={detail.isOpen}
          onClose={() => setDetail({ ...detail, isOpen: false })}
          title={`${formatDate(detail.date, "weekdayLong")}, ${formatDate(detail.date, "long")}`}
        >
          <DayDetail day={detailDay} now={now} />
        </Sheet>
      )}
    </>
  );
}
