import type { Schemas } from "@neerbhoomi/api";

export type Advice = Schemas["IrrigationAdvice"];
export type AdviceDay = Schemas["IrrigationDay"];
export type Delivery = Schemas["IrrigationDelivery"];
export type Watering = Schemas["IrrigationEventUpdate"];
export type Rain = Schemas["RainCorrectionResponse"];
export type Setup = Schemas["IrrigationSetupUpdate"];
export type WaterOptions = Schemas["WaterOptionsResponse"];
