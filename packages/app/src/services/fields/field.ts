import type { Schemas } from "@neerbhoomi/api";
import { computeCenter, listCorners, type GeoPolygon } from "../geometry/plane";
import type { QueuedRequest } from "../queue/queuedRequests";
import { measureAreaHa } from "./boundaryRules";

export const FIELD_ROUTES = [
  "POST /fields",
  "PATCH /fields/{fieldId}",
  "DELETE /fields/{fieldId}",
  "POST /fields/{fieldId}/seasons",
] as const;

export type FieldRequest = QueuedRequest<(typeof FIELD_ROUTES)[number]>;

/** A field as the server has it, with the changes that are still in the queue. */
export type Field = Omit<Schemas["FieldResponse"], "userId"> & {
  /** False while only the queue has the field. It then has no zones, and its routes answer 404. */
  isOnServer: boolean;
  syncStatus: "synced" | "pending" | "rejected";
  rejectedRequest?: FieldRequest;
  /** True while the queue holds an edit that invalidates the cached advice. */
  hasPendingInputs?: boolean;
};

const PENDING_OVERVIEW: Field["overview"] = {
  sceneStatus: "pending",
  cloudSituation: "pending",
  nextPassDate: null,
  image: null,
  nextIrrigationDate: null,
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
    overview: PENDING_OVERVIEW,
  };
}

function createSeason(fieldId: string, body: Schemas["SeasonCreation"]): Field["activeSeason"] {
  const { id, cropCode, sowingDate } = body;
  const durationDays = body.durationDays ?? 0;
  return { id, fieldId, cropCode, sowingDate, durationDays, endDate: null, status: "active" };
}

function createField({ body, status, createdAt }: QueuedRequest<"POST /fields">): Field {
  return {
    id: body.id,
    name: body.name,
    ...describeBoundary(body.boundary),
    timeZone: body.timeZone ?? "Asia/Kolkata",
    soilType: body.soilType,
    soilDetected: body.soilDetected ?? false,
    irrigationType: body.irrigationType,
    createdAt: new Date(createdAt).toISOString(),
    activeSeason: createSeason(body.id, body),
    isOnServer: status === "delivered",
    syncStatus: "synced",
  };
}

export function applyFieldUpdate(field: Field, body: Schemas["FieldUpdate"]): Field {
  const season = field.activeSeason;
  return {
    ...field,
    ...(body.boundary && describeBoundary(body.boundary)),
    name: body.name ?? field.name,
    soilType: body.soilType ?? field.soilType,
    soilDetected: field.soilDetected && !body.soilType,
    irrigationType: body.irrigationType ?? field.irrigationType,
    activeSeason: {
      ...season,
      cropCode: body.cropCode ?? season.cropCode,
      sowingDate: body.sowingDate ?? season.sowingDate,
      durationDays: body.durationDays ?? season.durationDays,
    },
  };
}

function getFieldId(request: FieldRequest): string {
  return request.route === "POST /fields" ? request.body.id : request.path.fieldId;
}

function applyRequest(fields: Field[], request: FieldRequest): Field[] {
  const target = fields.find((field) => field.id === getFieldId(request));
  if (request.route === "POST /fields") return target ? fields : [...fields, createField(request)];
  // The server's advice ignores a rejected change, so the field beside that advice must too.
  if (!target || request.status === "rejected") return fields;
  if (request.route === "DELETE /fields/{fieldId}")
    return fields.filter((field) => field !== target);
  const changed =
    request.route === "PATCH /fields/{fieldId}"
      ? applyFieldUpdate(target, request.body)
      : {
          ...target,
          activeSeason: createSeason(target.id, request.body),
          overview: PENDING_OVERVIEW,
        };
  return fields.map((field) => (field === target ? changed : field));
}

function changesAdviceInputs({ route, body }: FieldRequest): boolean {
  return route === "PATCH /fields/{fieldId}" && Object.keys(body).some((name) => name !== "name");
}

function addSyncStatus(field: Field, requests: readonly FieldRequest[]): Field {
  const ownRequests = requests.filter((request) => getFieldId(request) === field.id);
  const rejectedRequest = ownRequests.find((request) => request.status === "rejected");
  if (rejectedRequest) return { ...field, syncStatus: "rejected", rejectedRequest };
  const pendingRequests = ownRequests.filter((request) => request.status === "pending");
  if (pendingRequests.length === 0) return field;
  return {
    ...field,
    syncStatus: "pending",
    hasPendingInputs: pendingRequests.some(changesAdviceInputs),
  };
}

export function overlayFieldRequests(
  serverFields: readonly Schemas["FieldResponse"][],
  requests: readonly FieldRequest[],
): Field[] {
  const fields = serverFields.map((field): Field => ({
    ...field,
    isOnServer: true,
    syncStatus: "synced",
  }));
  return requests.reduce(applyRequest, fields).map((field) => addSyncStatus(field, requests));
}
