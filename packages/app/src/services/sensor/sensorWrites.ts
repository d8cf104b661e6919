import type { Schemas } from "@neerbhoomi/api";
import { appendItem, removeItems, updateItems } from "../queue/listUpdates";
import type { QueuedRequest } from "../queue/queuedRequests";
import type { AdviceContext, AdviceStatus, FeatureWrites } from "../queue/writeDeclaration";

type SensorPage = Schemas["SensorPage"];
type ReadingsRequest = QueuedRequest<"POST /fields/{fieldId}/sensor/readings">;

/** Above this volumetric moisture, the server advises no watering that day. */
export const WET_SENSOR_PCT = 35;
/** The server's ratio of a relative reading to the volumetric one. */
const RELATIVE_GAIN = 2.5;

/** Returns the newest reading of a batch on the volumetric scale, as the server will store it. */
function getNewestReading({ readings: [reading], scale }: ReadingsRequest["body"]) {
  const gain = scale === "relative" ? RELATIVE_GAIN : 1;
  return reading && { ...reading, moisturePct: reading.moisturePct / gain };
}

/** The updates of any write that answers the question about a rise in soil moisture. */
export const JUMP_ANSWER_UPDATES = {
  "GET /fields/{fieldId}/irrigation": (plan: Schemas["IrrigationPlanResponse"]) => ({
    ...plan,
    advice: plan.advice && { ...plan.advice, sensorJump: null },
  }),
  "GET /fields/{fieldId}/sensor/report": (report: Schemas["SensorReportResponse"]) => ({
    ...report,
    unexplainedJump: null,
  }),
};

/** As on the server, a pairing replaces the field's sensor and the device's other field. */
function applyPairing(
  page: SensorPage,
  { path: { fieldId }, body }: QueuedRequest<"PUT /fields/{fieldId}/sensor">,
): SensorPage {
  if (page.items.some((sensor) => sensor.fieldId === fieldId && sensor.id === body.id)) return page;
  return appendItem(removeItems(removeItems(page, { fieldId }), { id: body.id }), {
    ...body,
    fieldId,
    scale: null,
    position: null,
    batteryPct: null,
    lastSync: null,
    latestReading: null,
  });
}

function applyReadings(page: SensorPage, { path: { fieldId }, body }: ReadingsRequest): SensorPage {
  const newestReading = getNewestReading(body);
  if (!newestReading) return page;
  return updateItems(page, { fieldId }, (sensor) => ({
    ...sensor,
    batteryPct: body.batteryPct ?? sensor.batteryPct,
    lastSync: newestReading.at,
    latestReading: { sensorId: sensor.id, tempC: null, ...newestReading, setAsideReason: null },
  }));
}

/**
 * The app reads the sensor at every start, also in a field without a network. So only a reading
 * that contradicts today's advice withdraws it.
 */
function assessReadings({ body }: ReadingsRequest, { day }: AdviceContext): AdviceStatus {
  const newestReading = getNewestReading(body);
  if (!newestReading) return "current";
  const isWet = newestReading.moisturePct > WET_SENSOR_PCT;
  if (day?.decision === "sensor_wet") return isWet ? "current" : "outdated";
  const mayBeDue = !day || day.isDue || day.watering !== null;
  return isWet && mayBeDue ? "outdated" : "current";
}

function assessSensorChange(_request: unknown, { plan }: AdviceContext): AdviceStatus {
  return plan?.advice?.sensorReading ? "outdated" : "current";
}

export const sensorWrites = {
  namespace: "sensor",
  routes: {
    "PUT /fields/{fieldId}/sensor": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "sensor"],
      updates: { "GET /sensors": applyPairing },
      invalidates: "all",
      adviceStatus: assessSensorChange,
      describe: (_request, { t }) => t("changes.paired"),
      getEditPath: ({ path }) => `/field/${path.fieldId}/sensor`,
    },
    "PATCH /fields/{fieldId}/sensor": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "sensor"],
      updates: {
        ...JUMP_ANSWER_UPDATES,
        "GET /sensors": (page, { path: { fieldId }, body }) =>
          updateItems(page, { fieldId }, (sensor) => ({
            ...sensor,
            scale: body.scale ?? sensor.scale,
            position: body.position ?? sensor.position,
          })),
      },
      invalidates: "all",
      adviceStatus: "current",
      describe: ({ body }, { t }) => t(body.position ? "changes.moved" : "changes.answered"),
    },
    "DELETE /fields/{fieldId}/sensor": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "sensor"],
      updates: { "GET /sensors": (page, { path: { fieldId } }) => removeItems(page, { fieldId }) },
      invalidates: "all",
      adviceStatus: assessSensorChange,
      describe: (_request, { t }) => t("changes.removed"),
    },
    "POST /fields/{fieldId}/sensor/readings": {
      getRecordKey: ({ path, id }) => ["fields", path.fieldId, "sensor", "readings", id],
      updates: { "GET /sensors": applyReadings },
      invalidates: "all",
      adviceStatus: assessReadings,
      describe: (_request, { t }) => t("changes.readings"),
    },
  },
} satisfies FeatureWrites<"sensor">;
