import { parseNumber } from "../../i18n/parseNumber";
import { convertToAmount, getAmountScale } from "./amounts";
import type { AdviceDay, Delivery, Watering } from "./types";

const MIN_WATERING_MM = 0.01;
const MAX_WATERING_MM = 500;
const MAX_WATERING_MINUTES = 14 * 24 * 60;

export interface WateringValues {
  date: string;
  unit: "time" | "amount" | "unknown";
  hours: string;
  minutes: string;
  amount: string;
  isRoutine: boolean;
  /** What the unit "unknown" stands for. Without it, that is a full watering. */
  assumedMinutes?: number | null;
}

/** Returns what the farmer will most likely log on `day`: the advised amount, if there is one. */
export function suggestWatering(
  { date, decision, watering }: AdviceDay,
  delivery: Delivery,
  isDrip: boolean,
): Watering {
  if (!watering) return { date, isRoutine: decision === "routine" };
  return {
    date,
    durationMinutes: watering.dailyMinutes,
    mm: watering.amount * delivery.netMmPerUnit,
    isRoutine: isDrip && !watering.isContinued,
  };
}

export function createWateringValues(watering: Watering, delivery?: Delivery): WateringValues {
  const { date, mm, durationMinutes, fillsSoil } = watering;
  const isTimed = durationMinutes || (!mm && delivery?.netMmPerMinute);
  // Few farmers know their amount, so an empty entry does not ask for one.
  const untimedUnit = mm || watering.isRoutine ? "amount" : "unknown";
  const measuredUnit = isTimed ? "time" : untimedUnit;
  return {
    date,
    unit: fillsSoil ? "unknown" : measuredUnit,
    hours: durationMinutes ? String(Math.floor(durationMinutes / 60)) : "",
    minutes: durationMinutes ? String(durationMinutes % 60) : "",
    amount: mm ? String(convertToAmount(mm, delivery)) : "",
    isRoutine: watering.isRoutine ?? false,
    // A stored full watering stays one when its date is corrected.
    assumedMinutes: fillsSoil ? null : delivery?.partialRunMinutes,
  };
}

/** Returns null unless the amount is one that the server accepts. */
export function parseWatering(values: WateringValues, delivery?: Delivery): Watering | null {
  const { date, unit, assumedMinutes } = values;
  if (unit === "unknown")
    return assumedMinutes ? { date, durationMinutes: assumedMinutes } : { date, fillsSoil: true };
  const routine = values.isRoutine && { isRoutine: true };
  if (unit === "amount") {
    const mm = (parseNumber(values.amount) ?? 0) * getAmountScale(delivery).netMmPerUnit;
    return mm >= MIN_WATERING_MM && mm <= MAX_WATERING_MM ? { date, mm, ...routine } : null;
  }
  const hours = parseNumber(values.hours || "0");
  const minutes = parseNumber(values.minutes || "0");
  if (hours === null || minutes === null) return null;
  const durationMinutes = Math.round(60 * hours + minutes);
  const isTooDeep = durationMinutes * (delivery?.netMmPerMinute ?? 0) > MAX_WATERING_MM;
  if (durationMinutes < 1 || durationMinutes > MAX_WATERING_MINUTES || isTooDeep) return null;
  return { date, durationMinutes, ...routine };
}
