import type { Schemas } from "@neerbhoomi/api";
import { createPolygon, listCorners, type Position } from "../geometry/plane";
import { createEmptyPlanting, type Planting } from "../seasons/planting";
import type { Field } from "./field";

export const MAX_NAME_LENGTH = 40;

export interface FieldFormValues {
  name: string;
  corners: Position[];
  planting: Planting;
  /** The farmer gave the sowing date for this crop, and not for one chosen before it. */
  isDateConfirmed: boolean;
  /** Null stands for a question that has no answer yet. */
  soilType: Schemas["SoilType"] | null;
  irrigationType: Schemas["IrrigationType"] | null;
  /** A date, "never" (not since sowing) or "unknown". */
  lastWatering: string | null;
}

export interface CompleteFieldForm extends FieldFormValues {
  soilType: Schemas["SoilType"];
  irrigationType: Schemas["IrrigationType"];
}

/** Nothing that decides the advice has a default. */
export function createEmptyForm(name: string): FieldFormValues {
  return {
    name,
    corners: [],
    planting: createEmptyPlanting(""),
    isDateConfirmed: false,
    soilType: null,
    irrigationType: null,
    lastWatering: null,
  };
}

export function readFormValues(field: Field): CompleteFieldForm {
  const { cropCode, sowingDate, durationDays } = field.activeSeason;
  return {
    name: field.name,
    corners: listCorners(field.boundary),
    planting: { cropCode, sowingDate, durationDays },
    isDateConfirmed: true,
    soilType: field.soilType,
    irrigationType: field.irrigationType,
    lastWatering: "unknown",
  };
}

/** Returns the first numbered name that no field has. */
export function suggestName(
  fields: readonly Field[],
  formatName: (number: number) => string,
): string {
  let number = fields.length + 1;
  while (fields.some(({ name }) => name === formatName(number))) number += 1;
  return formatName(number);
}

export function needsLastWatering(
  { planting, irrigationType }: FieldFormValues,
  today: string,
): boolean {
  return planting.sowingDate < today && irrigationType !== "rainfed";
}

export function buildLastWatering(
  values: FieldFormValues,
  today: string,
): Schemas["FieldLastWatering"] | null {
  if (!needsLastWatering(values, today) || values.lastWatering === "unknown") return null;
  return { date: values.lastWatering === "never" ? null : values.lastWatering, answerDate: today };
}

/** Returns the properties that creation and update share. */
export function buildAttributes(values: CompleteFieldForm) {
  return {
    name: values.name.trim(),
    boundary: createPolygon(values.corners),
    soilType: values.soilType,
    irrigationType: values.irrigationType,
    ...values.planting,
  };
}

/** Returns only the changed properties, so that an edit made on another phone is not undone. */
export function buildUpdate(field: Field, values: CompleteFieldForm): Schemas["FieldUpdate"] {
  const previous: Record<string, unknown> = buildAttributes(readFormValues(field));
  const changes = Object.entries(buildAttributes(values)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name]),
  );
  const update: Schemas["FieldUpdate"] = Object.fromEntries(changes);
  // Without a duration, the server gives a changed crop its usual one.
  return update.cropCode ? { ...update, durationDays: values.planting.durationDays } : update;
}
