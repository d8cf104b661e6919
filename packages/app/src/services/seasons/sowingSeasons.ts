import { addCalendarDays } from "../calendarDates";
import { getDateKind, includesDate, type Crop } from "./planting";

/** Recommended periods are narrower than what farmers do. */
const TOLERANCE_DAYS = 10;
/** The period of a transplanted crop can be that of its nursery. */
const NURSERY_DAYS = 35;
const HALF_YEAR_DAYS = 183;

function selectSeasons({ sowingSeasons }: Crop, state: string | undefined) {
  if (!state) return sowingSeasons;
  const regional = sowingSeasons.filter(({ states }) => states.includes(state));
  return regional.length > 0 ? regional : sowingSeasons.filter(({ states }) => states.length === 0);
}

/**
 * Returns the sowing period nearest to `date` if the date is outside every period, and else null.
 * Without `state`, the periods of all states count.
 */
export function findMissedSeason(
  crop: Crop,
  date: string,
  state?: string,
): { start: string; end: string } | null {
  // An orchard's date is approximate, and a ratoon starts at any harvest.
  if (getDateKind(crop) === "planting") return null;
  const seasons = selectSeasons(crop, state);
  const isInSeason = (offset: number) =>
    seasons.some((season) => includesDate(season, addCalendarDays(date, offset)));
  const offsets = Array.from({ length: HALF_YEAR_DAYS + 1 }, (_, index) => [-index, index]).flat();

  const maxDelayDays = TOLERANCE_DAYS + (crop.isTransplanted ? NURSERY_DAYS : 0);
  const toleratedOffsets = offsets.filter(
    (offset) => -maxDelayDays <= offset && offset <= TOLERANCE_DAYS,
  );
  const nearestOffset = offsets.find(isInSeason);
  if (nearestOffset === undefined || toleratedOffsets.some(isInSeason)) return null;

  let [startOffset, endOffset] = [nearestOffset, nearestOffset];
  while (isInSeason(startOffset - 1)) startOffset -= 1;
  while (isInSeason(endOffset + 1)) endOffset += 1;
  return { start: addCalendarDays(date, startOffset), end: addCalendarDays(date, endOffset) };
}
