import { useTranslation } from "react-i18next";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import type { PlanView } from "../../services/irrigation/planView";
import { isFieldEmpty } from "../../services/seasons/season";
import { useFieldCropName } from "../seasons/useFieldCropName";

interface CropSummary {
  /** "Wheat · day 58". A perennial has no day number. */
  cropAndAge: string;
  stage?: string;
}

export function useCropSummary(field: Field, view: PlanView | null): CropSummary {
  const { t } = useTranslation(["irrigation", "crops"]);
  const cropName = useFieldCropName(field);
  if (!view || isFieldEmpty(field)) return { cropAndAge: cropName };
  const dayNumber = countDaysBetween(field.activeSeason.sowingDate, view.day.date);
  const hasDayNumber = dayNumber > 0 && view.advice.harvestDate !== null;
  return {
    cropAndAge: hasDayNumber ? `${cropName} · ${t("dayNumber", { dayNumber })}` : cropName,
    stage: t(`crops:stages.${view.day.stage}`),
  };
}
