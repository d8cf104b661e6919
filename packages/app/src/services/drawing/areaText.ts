const STEP_FRACTION = 0.0005;

/** Formats an area near `limitHa`, rounded away from the limit so that the two never read alike. */
export function formatAreaNearLimit(
  areaHa: number,
  limitHa: number,
  formatArea: (areaHa: number) => string,
): string {
  const stepHa = (areaHa < limitHa ? -1 : 1) * STEP_FRACTION * limitHa;
  // Each unit has its own precision, so the next figure is found by stepping.
  let shownHa = areaHa;
  while (formatArea(shownHa) === formatArea(limitHa)) shownHa += stepHa;
  return formatArea(shownHa);
}
