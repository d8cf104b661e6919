import { useTranslation } from "react-i18next";
import type { Position } from "../../services/geometry/plane";
import type { Crop } from "../../services/seasons/planting";
import { findMissedSeason } from "../../services/seasons/sowingSeasons";
import { useCropName } from "../crops/useCropName";
import { useSoilSuggestion } from "../fields/useSoilSuggestion";
import { useFormatters } from "../useFormatters";

/** Returns the function that names a crop's season at `position` if a date is outside it. */
export function useSeasonWarning(position: Position): (crop: Crop, date: string) => string | null {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const { state } = useSoilSuggestion(position);
  return (crop, date) => {
    // The seasons are those of India.
    const season = state === null ? null : findMissedSeason(crop, date, state);
    if (!season) return null;
    const [start, end] = [formatDate(season.start, "long"), formatDate(season.end, "long")];
    return t("date.usualSeason", { crop: getCropName(crop.code), start, end });
  };
}
