import type { Schemas } from "@neerbhoomi/api";
import { createLocalPlane, createPolygon, type GeoPolygon } from "../geometry/plane";
import type { Field } from "./field";

export function buildSquare(sideM: number): GeoPolygon {
  const points = [
    { x: 0, y: 0 },
    { x: sideM, y: 0 },
    { x: sideM, y: sideM },
    { x: 0, y: sideM },
  ];
  return createPolygon(points.map(createLocalPlane({ lat: 30.83, lon: 75.64 }).unproject));
}

export function buildImage(condition: Schemas["FieldImage"]["condition"]): Schemas["FieldImage"] {
  return {
    date: "2027-01-06",
    ndviMean: 0.7,
    zoneLevels: [5],
    zoneConditions: [condition],
    confidencePeriods: [
      { startDate: "2027-01-06", confidence: "high" },
      { startDate: "2027-01-17", confidence: "low" },
      { startDate: "2027-01-26", confidence: "none" },
    ],
    canopyPhase: "grown",
    condition,
    affectedZoneCount: 0,
  };
}

export function buildFinding(
  changes: Partial<Schemas["FieldFinding"]> = {},
): Schemas["FieldFinding"] {
  return {
    id: "finding",
    diagnosis: "water_stress",
    condition: "stressed",
    isCurrent: true,
    region: "west",
    zoneIds: [0],
    indexName: "ndwi",
    outcome: null,
    ...changes,
  };
}

/** Returns a synced hectare of healthy wheat with one zone. */
export function buildField(overview: Partial<Field["overview"]> = {}): Field {
  const boundary = buildSquare(100);
  const centroid = { lat: 30.8305, lon: 75.6405 };
  return {
    id: "field",
    name: "Canal plot",
    boundary,
    areaHa: 1,
    centroid,
    timeZone: "Asia/Kolkata",
    soilType: "alluvial",
    soilDetected: true,
    irrigationType: "flood",
    createdAt: "2026-11-01T06:00:00Z",
    activeSeason: {
      id: "season",
      fieldId: "field",
      cropCode: "wheat",
      sowingDate: "2026-11-01",
      durationDays: 150,
      endDate: null,
      status: "active",
    },
    zonesVersion: "",
    zones: [{ zoneId: 0, polygon: boundary, areaHa: 1, ...centroid }],
    overview: {
      sceneStatus: "ready",
      cloudSituation: "clear",
      nextPassDate: null,
      image: buildImage("healthy"),
      findings: [],
      nextIrrigationDate: null,
      needsRain: false,
      harvestDate: "2027-03-31",
      ...overview,
    },
    isOnServer: true,
    syncStatus: "synced",
  };
}
