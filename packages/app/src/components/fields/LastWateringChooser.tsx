import { Calendar, FormField, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import { ChipGroup } from "./ChipGroup";

const OFFERED_AGES_DAYS = [0, 3, 7, 14];
const MAX_AGE_DAYS = 180;

interface LastWateringChooserProps {
  /** A date, "never" (not since sowing) or "unknown". */
  value: string;
  onChange: (value: string) => void;
  sowingDate: string;
  today: string;
}

export function LastWateringChooser({
  value,
  onChange,
  sowingDate,
  today,
}: LastWateringChooserProps) {
  const { t } = useTranslation(["fields", "common"]);
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const oldestDate = addCalendarDays(today, -MAX_AGE_DAYS);
  const dateOptions = OFFERED_AGES_DAYS.map((count) => ({
    value: addCalendarDays(today, -count),
    label: count === 0 ? t("common:dates.today") : t("common:ages.days", { count }),
  })).filter((option) => option.value >= sowingDate);
  const otherOptions = (["never", "unknown"] as const).map((key) => ({
    value: key,
    label: t(`lastWatering.${key}`),
  }));
  const isCustomDate = ![...dateOptions, ...otherOptions].some((option) => option.value === value);
  const calendarLabel = isCustomDate ? formatDate(value, "long") : t("lastWatering.otherDate");

  return (
    <FormField label={t("lastWatering.label")} hint={t("lastWatering.hint")}>
      <ChipGroup
        options={[...dateOptions, { value: "calendar", label: calendarLabel }, ...otherOptions]}
        value={isCustomDate ? "calendar" : value}
        onChange={(choice) => (choice === "calendar" ? setIsCalendarOpen(true) : onChange(choice))}
      />
      <Sheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t("lastWatering.label")}
      >
        <Calendar
          value={isCustomDate ? value : null}
          today={today}
          minDate={sowingDate > oldestDate ? sowingDate : oldestDate}
          maxDate={today}
          onChange={(date) => {
            setIsCalendarOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </FormField>
  );
}
