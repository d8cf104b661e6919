import type { Schemas } from "@neerbhoomi/api";
import { computeCenter, listCorners, type GeoPolygon } from "../geometry/plane";
import { createItem, removeItems, updateItems } from "../queue/listUpdates";
import type { QueuedRequest } from "../queue/queuedRequests";
import type { FeatureWrites } from "../queue/writeDeclaration";
import { measureAreaHa } from "./boundaryRules";

type FieldResponse = Schemas["FieldResponse"];

export const PENDING_OVERVIEW: FieldResponse["overview"] = {
  sceneStatus: "pending",
  cloudSituation: "pending",
  nextPassDate: null,
  image: null,
  nextIrrigationDate: null,
  findings: [],
  needsRain: false,
  harvestDate: null,
};

function describeBoundary(boundary: GeoPolygon) {
  const corners = listCorners(boundary);
  return {
    boundary,
    areaHa: measureAreaHa(corners),
    centroid: computeCenter(corners),
    zones: [],
    zonesVersion: "",
    overview: PENDING_OVERVIEW,
  };
}

export function createSeason(
  fieldId: string,
  body: Schemas["SeasonChange"],
): FieldResponse["activeSeason"] {
  const { id, cropCode, sowingDate } = body;
  const durationDays = body.durationDays ?? 0;
  return { id, fieldId, cropCode, sowingDate, durationDays, endDate: null, status: "active" };
}

function createField({ body, createdAt }: QueuedRequest<"POST /fields">): FieldResponse {
  return {
    id: body.id,
    userId: "",
    name: body.name,
    ...describeBoundary(body.boundary),
    timeZone: body.timeZone ?? "Asia/Kolkata",
    soilType: body.soilType,
    soilDetected: body.soilDetected ?? false,
    irrigationType: body.irrigationType,
    createdAt: new Date(createdAt).toISOString(),
    activeSeason: createSeason(body.id, body),
  };
}

function applyPlanting<Season extends Schemas["SeasonResponse"]>(
  season: Season,
  body: Schemas["FieldUpdate"],
): Season {
  return {
    ...season,
    cropCode: body.cropCode ?? season.cropCode,
    sowingDate: body.sowingDate ?? season.sowingDate,
    durationDays: body.durationDays ?? season.durationDays,
  };
}

export function applyFieldUpdate<Field extends Omit<FieldResponse, "userId">>(
  field: Field,
  body: Schemas["FieldUpdate"],
): Field {
  return {
    ...field,
    ...(body.boundary && describeBoundary(body.boundary)),
    name: body.name ?? field.name,
    soilType: body.soilType ?? field.soilType,
    soilDetected: field.soilDetected && !body.soilType,
    irrigationType: body.irrigationType ?? field.irrigationType,
    activeSeason: applyPlanting(field.activeSeason, body),
  };
}

export const fieldWrites = {
  namespace: "fields",
  routes: {
    "POST /fields": {
      getRecordKey: ({ body }) => ["fields", body.id],
      updates: { "GET /fields": (page, request) => createItem(page, createField(request)) },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: "invalid",
      describe: (_request, { t }) => t("changes.created"),
      getEditPath: ({ body }) => `/field/${body.id}/edit`,
    },
    "PATCH /fields/{fieldId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId],
      updates: {
        "GET /fields": (page, { path, body }) =>
          updateItems(page, { id: path.fieldId }, (field) => applyFieldUpdate(field, body)),
        "GET /fields/{fieldId}/seasons": (page, { body }) =>
          updateItems(page, { status: "active" }, (season) => applyPlanting(season, body)),
      },
      invalidates: "all",
      adviceStatus: ({ body }) =>
        Object.keys(body).every((name) => name === "name") ? "current" : "invalid",
      describe: (_request, { t }) => t("changes.edited"),
      getEditPath: ({ path }) => `/field/${path.fieldId}/edit`,
    },
    "DELETE /fields/{fieldId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId],
      updates: {
        "GET /fields": (page, { path }) => removeItems(page, { id: path.fieldId }),
        "GET /sensors": (page, { path }) => removeItems(page, { fieldId: path.fieldId }),
      },
      invalidates: "all",
      adviceStatus: "invalid",
      describe: (_request, { t }) => t("changes.deleted"),
    },
  },
} satisfies FeatureWrites<"fields">;
