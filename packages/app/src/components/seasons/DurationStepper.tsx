import { Stepper } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import type { Crop, Planting } from "../../services/seasons/planting";

const STEP_DAYS = 5;

interface DurationStepperProps {
  crop: Crop;
  value: Planting;
  onChange: (planting: Planting) => void;
}

/** The time to harvest of an annual crop, with the resulting date. */
export function DurationStepper({ crop, value, onChange }: DurationStepperProps) {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  if (crop.isPerennial) return null;
  const date = formatDate(addCalendarDays(value.sowingDate, value.durationDays), "long");
  return (
    <Stepper
      label={t("duration.label")}
      hint={t(crop.hasIndianStages ? "duration.hint" : "duration.borrowedHint", { date })}
      value={value.durationDays}
      onChange={(durationDays) => onChange({ ...value, durationDays })}
      min={crop.minDurationDays}
      max={crop.maxDurationDays}
      step={STEP_DAYS}
      formatValue={(count) => t("dayCount", { count })}
    />
  );
}
