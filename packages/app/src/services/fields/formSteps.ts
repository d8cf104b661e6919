/** The order in which the field form asks its questions. */
import { needsLastWatering, type FieldFormValues } from "./fieldForm";

const FORM_STEPS = [
  "boundary",
  "crop",
  "date",
  "method",
  "lastWatering",
  "soil",
  "review",
] as const;

export type FormStep = (typeof FORM_STEPS)[number];
export type QuestionStep = Exclude<FormStep, "boundary" | "review">;

export function isAnswered(step: FormStep, values: FieldFormValues, today: string): boolean {
  const { planting, lastWatering } = values;
  switch (step) {
    case "boundary":
      return values.corners.length > 0;
    case "crop":
      return planting.cropCode !== "";
    case "date":
      return values.isDateConfirmed;
    case "method":
      return values.irrigationType !== null;
    case "lastWatering":
      if (
        !needsLastWatering(values, today) ||
        lastWatering === "never" ||
        lastWatering === "unknown"
      )
        return true;
      return lastWatering !== null && lastWatering >= planting.sowingDate;
    case "soil":
      return values.soilType !== null;
    case "review":
      return false;
  }
}

export function findOpenStep(values: FieldFormValues, today: string): FormStep {
  return FORM_STEPS.find((step) => !isAnswered(step, values, today)) ?? "review";
}

/** The soil is left out, since it is asked only where its look-up fails. */
export function findPreviousStep(
  step: FormStep,
  values: FieldFormValues,
  today: string,
): FormStep | undefined {
  return FORM_STEPS.slice(0, FORM_STEPS.indexOf(step))
    .filter(
      (earlier) =>
        earlier !== "soil" && (earlier !== "lastWatering" || needsLastWatering(values, today)),
    )
    .at(-1);
}

export function computeProgress(step: FormStep): number {
  return (FORM_STEPS.indexOf(step) + 1) / FORM_STEPS.length;
}
