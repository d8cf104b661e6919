import type { Schemas } from "@neerbhoomi/api";
import type { DehydratedState } from "@tanstack/react-query";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { formatCropCode } from "../seasons/planting";
import { EMPTY_SEASON_DETAILS } from "../seasons/season";
import { readJson } from "../storedJson";

/** Version 1 kept every reply in this one row. */
const VERSION_1_KEY = "queryCache";

// The types below name the properties that version 1 stored. So when a reply gains a required
// property, its upgrade function fails to compile until it supplies a value.

type SeasonV1 = Pick<
  Schemas["SeasonResponse"],
  "id" | "fieldId" | "cropCode" | "sowingDate" | "durationDays" | "endDate" | "status"
>;

interface FieldV1 extends Pick<Schemas["FieldResponse"], "id" | "userId" | "name" | "createdAt"> {
  boundary: Schemas["GeoPolygon"];
  areaHa: number;
  centroid: { lat: number; lon: number };
  timeZone: string;
  soilType: Schemas["SoilType"];
  soilDetected: boolean;
  irrigationType: Schemas["IrrigationType"];
  activeSeason: SeasonV1;
  zones: Pick<Schemas["FieldZone"], "zoneId" | "polygon" | "areaHa" | "lat" | "lon">[];
  overview: {
    sceneStatus: Schemas["SceneStatus"];
    cloudSituation: Schemas["CloudSituation"];
    nextPassDate: string | null;
    nextIrrigationDate: string | null;
    needsRain: boolean;
    harvestDate: string | null;
    image: {
      date: string;
      ndviMean: number;
      zoneLevels: (number | null)[];
      canopyPhase: Schemas["CanopyPhase"];
      condition: "healthy" | "watch" | "stressed" | "small" | "ripening" | "unconfirmed";
      affectedZoneCount: number;
    } | null;
  };
}

type EventV1 = Pick<
  Schemas["IrrigationEventResponse"],
  "id" | "fieldId" | "date" | "mm" | "durationMinutes" | "flowLitresPerHour" | "fillsSoil"
>;

type SensorV1 = Pick<
  Schemas["SensorResponse"],
  "id" | "fieldId" | "name" | "position" | "batteryPct" | "lastSync" | "latestReading"
>;

type SummarizedSeasonV1 = SeasonV1 & {
  summary: Pick<
    Schemas["SeasonSummaryResponse"],
    "imageCount" | "peakNdvi" | "meanNdvi" | "appliedMm" | "rainMm" | "stressDayCount"
  >;
};

type CropV1 = Pick<
  Schemas["CropResponse"],
  | "code"
  | "name"
  | "group"
  | "stages"
  | "rootDepthM"
  | "isTransplanted"
  | "isPerennial"
  | "canRatoon"
  | "regionalDurations"
  | "minDurationDays"
  | "maxDurationDays"
  | "hasIndianStages"
  | "hasBorrowedCoefficients"
>;

/** The code serves as the name until the next fetch. */
function upgradeCrop(crop: CropV1): Schemas["CropResponse"] {
  const name = formatCropCode(crop.code);
  return {
    ...crop,
    names: { en: name, hi: name, ta: name },
    aliases: [],
    sowingSeasons: [],
    seasonalDurations: [],
  };
}

/** Zones keep their stored levels, and take the field's condition until the next fetch. */
function upgradeField({ overview, ...field }: FieldV1): Schemas["FieldResponse"] {
  const { image: storedImage } = overview;
  const image = storedImage && {
    ...storedImage,
    zoneConditions: storedImage.zoneLevels.map(() => storedImage.condition),
    confidencePeriods: [],
  };
  return { ...field, zonesVersion: "", overview: { ...overview, image, findings: [] } };
}

/** The lists that are carried over. The server's conclusions are dropped and fetched again. */
const ITEM_UPGRADES: Record<string, (item: never) => unknown> = {
  "GET /crops": upgradeCrop,
  "GET /fields": upgradeField,
  "GET /fields/{fieldId}/irrigation-events": (
    event: EventV1,
  ): Schemas["IrrigationEventResponse"] => ({ ...event, isRoutine: false, seasonId: null }),
  "GET /fields/{fieldId}/rain-corrections": (rain: {
    date: string;
    rainMm: number;
  }): Schemas["RainCorrectionResponse"] => rain,
  "GET /fields/{fieldId}/seasons": (season: SummarizedSeasonV1): Schemas["SummarizedSeason"] => ({
    ...EMPTY_SEASON_DETAILS,
    ...season,
  }),
  "GET /sensors": (sensor: SensorV1): Schemas["SensorResponse"] => ({ ...sensor, scale: null }),
};

/** Removes the cache of version 1 from `storage`, and returns its queries in today's format. */
export function extractVersion1Queries(storage: KeyValueStoreService): DehydratedState["queries"] {
  const cache = readJson<{ state: DehydratedState }>(storage, VERSION_1_KEY);
  if (!cache) return [];
  // Removed first, so that a full phone has room for the new rows.
  storage.removeItem(VERSION_1_KEY);
  return cache.state.queries.flatMap((query) => {
    const route = String(query.queryKey[0]);
    if (route === "GET /users/me") return query;
    const upgradeItem = ITEM_UPGRADES[route];
    if (!upgradeItem) return [];
    const page = query.state.data as { items: never[] };
    const data = { ...page, items: page.items.map(upgradeItem) };
    return { ...query, state: { ...query.state, data, isInvalidated: true } };
  });
}
