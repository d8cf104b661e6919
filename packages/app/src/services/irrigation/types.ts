import type { Schemas } from "@neerbhoomi/api";
import type { QueuedRequest } from "../queue/queuedRequests";

export const WATER_ROUTES = [
  "POST /fields/{fieldId}/irrigation-events",
  "PUT /fields/{fieldId}/irrigation-events/{eventId}",
  "DELETE /fields/{fieldId}/irrigation-events/{eventId}",
  "PUT /fields/{fieldId}/rain-corrections/{date}",
  "DELETE /fields/{fieldId}/rain-corrections/{date}",
  "PUT /fields/{fieldId}/log-confirmation",
  "PUT /fields/{fieldId}/irrigation-setup",
] as const;

export type WaterRequest = QueuedRequest<(typeof WATER_ROUTES)[number]>;
export type Advice = Schemas["IrrigationAdvice"];
export type AdviceDay = Schemas["IrrigationDay"];
export type Delivery = Schemas["IrrigationDelivery"];
export type Watering = Schemas["IrrigationEventUpdate"];
export type Rain = Schemas["RainCorrectionResponse"];
export type Setup = Schemas["IrrigationSetupUpdate"];
