import type { Schemas } from "@neerbhoomi/api";

// Positions in the health scale. A seedling or a ripe crop is not stressed, so it is never red.
const SCALE_POSITIONS: Record<Schemas["CanopyPhase"], readonly number[]> = {
  grown: [0, 1, 2, 3, 4, 5],
  small: [3, 4, 4, 5, 5, 5],
  ripening: [2, 3, 3, 4, 4, 4],
};

/** Returns the colour of a zone whose level, from 0 (worst) to 5, the server has assigned. */
export function getLevelColor(
  healthScale: readonly string[],
  level: number,
  canopyPhase: Schemas["CanopyPhase"],
): string | undefined {
  return healthScale[SCALE_POSITIONS[canopyPhase][level] ?? level];
}
