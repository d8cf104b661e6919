export const AREA_UNITS = ["acre", "hectare", "bigha", "guntha", "cent", "kanal"] as const;

export type AreaUnit = (typeof AREA_UNITS)[number];

export interface AreaPreference {
  areaUnit: AreaUnit;
  /** The size of a bigha differs by region, so the farmer confirms it. */
  bighasPerAcre: number | null;
}

export const ACRES_PER_HECTARE = 10_000 / 4046.8564224;
export const UNITS_PER_ACRE = {
  acre: 1,
  hectare: 1 / ACRES_PER_HECTARE,
  guntha: 40,
  cent: 100,
  kanal: 8,
};

/** Converts `areaHa` to the farmer's unit, or to acres while the size of their bigha is unknown. */
export function convertArea(
  areaHa: number,
  { areaUnit, bighasPerAcre }: AreaPreference,
): { value: number; unit: AreaUnit } {
  const acres = areaHa * ACRES_PER_HECTARE;
  const unitsPerAcre = areaUnit === "bigha" ? bighasPerAcre : UNITS_PER_ACRE[areaUnit];
  return unitsPerAcre
    ? { value: acres * unitsPerAcre, unit: areaUnit }
    : { value: acres, unit: "acre" };
}

export function isAreaPreferenceComplete({ areaUnit, bighasPerAcre }: AreaPreference): boolean {
  return areaUnit !== "bigha" || bighasPerAcre !== null;
}
