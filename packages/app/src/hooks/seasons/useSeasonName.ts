import type { Season } from "../../services/seasons/season";
import { formatSeasonYears } from "../../services/seasons/seasonText";
import { useCropName } from "../crops/useCropName";
import { useToday } from "../useToday";

/** Returns the function that gives "Wheat 2026–27". */
export function useSeasonName(): (season: Season) => string {
  const getCropName = useCropName();
  const today = useToday();
  return (season) => `${getCropName(season.cropCode)} ${formatSeasonYears(season, today)}`;
}
