import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import type { Field } from "../fields/field";
import type { PlanView } from "./planView";
import type { AdviceDay } from "./types";

interface Stat {
  value: string;
  label: string;
}

interface AdviceText {
  status: string;
  headline: string;
  stats: Stat[];
  notes: string[];
}

export interface TextContext extends PlanView {
  field: Field;
  t: TFunction<"irrigation">;
  format: Formatters;
}

/** Small needs keep two decimals, so that they agree with the litres beside them. */
export function formatNeed(format: Formatters, netMm: number): string {
  return format.formatMm(netMm, netMm < 10 ? 2 : 0);
}

/** An amount to apply is not known to the litre. */
export function roundLitres(litres: number): number {
  return Number(litres.toPrecision(3));
}

/** Whole hours are spelt out: in Tamil, the short form reads as a time of day. */
export function formatRunTime(
  { t, format }: Pick<TextContext, "t" | "format">,
  minutes: number,
): string {
  return minutes % 60 ? format.formatDuration(minutes) : t("speech.hours", { count: minutes / 60 });
}

function createNeedStat({ t, format, day, advice }: TextContext): Stat {
  const label = t(advice.isEstimate ? "stats.estimatedNeed" : "stats.need");
  return { value: formatNeed(format, day.netMm), label };
}

function createLitresStat({ t, format, field }: TextContext, litres: number): Stat {
  const label = t("stats.forArea", { area: format.formatLocalArea(field.areaHa) });
  return { value: format.formatLitres(litres), label };
}

function createNextStat({ t, format, day, advice }: TextContext, date: string | null): Stat {
  const lastForecastDate = format.formatDate(advice.forecast.at(-1)?.date ?? day.date);
  return {
    value: date ? format.formatDay(date, day.date) : t("stats.after", { date: lastForecastDate }),
    label: t("stats.nextWatering"),
  };
}

function createStoredWaterStat({ t, format, day }: TextContext): Stat {
  if (day.waterLevelMm !== null)
    return { value: format.formatMm(day.waterLevelMm, 0), label: t("stats.standingWater") };
  return { value: format.formatPercent(day.waterLeftPct), label: t("stats.waterLeft") };
}

function listRainStats({ t, format, day }: TextContext): Stat[] {
  if (!day.nextRain) return [];
  const label = t("stats.rain", { depth: format.formatMm(day.nextRain.rainMm, 0) });
  return [{ value: format.formatDay(day.nextRain.date, day.date), label }];
}

function describeWatering(
  context: TextContext,
  watering: NonNullable<AdviceDay["watering"]>,
): AdviceText {
  const { t, format, field, day, dayIndex, advice, delivery } = context;
  const { dailyMinutes, durationMinutes, dayCount, litresPerPlant } = watering;
  const isPonded = day.waterLevelMm !== null;
  const isDrip = field.irrigationType === "drip";
  const depth = format.formatMm(watering.netMm);

  const stats = [createLitresStat(context, roundLitres(watering.netLitres))];
  if (litresPerPlant)
    stats[0] = {
      value: t("stats.plantLitres", { value: format.formatNumber(litresPerPlant, 1) }),
      label: t("stats.perPlant"),
    };
  if (dailyMinutes) {
    const isWholeNeed = Math.abs(watering.netMm - day.netMm) < 0.5;
    stats.unshift({ value: depth, label: t(isWholeNeed ? "stats.need" : "stats.thisWatering") });
  } else {
    stats.push({
      value: format.formatLitres(roundLitres(watering.grossLitres)),
      label: t("stats.toPump"),
    });
  }
  if (dayIndex === 0 && advice.followingIrrigationDate)
    stats.push(createNextStat(context, advice.followingIrrigationDate));

  const notes: string[] = [];
  if (watering.isContinued) notes.push(t("notes.continued"));
  if (durationMinutes && dayCount > 1)
    notes.push(t("notes.spread", { duration: format.formatDuration(durationMinutes), dayCount }));
  if (dayCount > 1 && !isDrip && !isPonded) notes.push(t("notes.partByPart"));
  if (isPonded && dailyMinutes) notes.push(t("notes.paddy"));
  if (advice.isYoungOrchard) notes.push(t("notes.youngOrchard"));
  if (watering.isLight && !isDrip) notes.push(t("notes.light"));
  if (dailyMinutes && delivery.isFlowEstimated) notes.push(t("notes.estimatedFlow"));

  const untimedHeadline = isPonded ? t("headlines.fillPaddy") : t("headlines.give", { depth });
  const timedKey = isDrip ? "headlines.runDrip" : "headlines.runPump";
  return {
    status: t(advice.isEstimate ? "statuses.waterTodayEstimate" : "statuses.waterToday"),
    headline: dailyMinutes
      ? t(timedKey, { duration: formatRunTime(context, dailyMinutes) })
      : untimedHeadline,
    stats,
    notes,
  };
}

function describeWetSensor(context: TextContext): AdviceText {
  const { t, format, advice, day } = context;
  const moisture = format.formatPercent(advice.sensorReading?.moisturePct ?? 0);
  return {
    status: t("statuses.sensorWet"),
    headline: t(advice.needsHandCheck ? "headlines.handCheck" : "headlines.noWater"),
    stats: [
      { value: formatNeed(format, day.netMm), label: t("stats.need") },
      { value: moisture, label: t("stats.sensor") },
    ],
    notes: day.isDue ? [t(advice.needsHandCheck ? "notes.handCheck" : "notes.wetButDue")] : [],
  };
}

export function describeAdvice(context: TextContext): AdviceText {
  const { t, format, field, day, advice, queuedChange } = context;
  const createText = (status: string, headline: string, stats: Stat[], ...notes: string[]) => ({
    status,
    headline,
    stats,
    notes,
  });
  if (queuedChange)
    return createText(
      t("statuses.queued"),
      t(`headlines.queued.${queuedChange}`),
      [],
      t("notes.queued"),
    );
  if (day.watering) return describeWatering(context, day.watering);

  const need = createNeedStat(context);
  const storedWater = createStoredWaterStat(context);
  const next = createNextStat(context, day.nextIrrigationDate);
  const harvest = {
    value: format.formatDate(advice.harvestDate ?? day.date, "long"),
    label: t("stats.harvest"),
  };
  switch (day.decision) {
    case "water_today":
      throw new Error(`The decision of ${day.date} is water_today, but watering is null`);
    case "not_yet":
      return createText(t("statuses.enough"), t("headlines.noWater"), [next, storedWater]);
    case "watered":
      return createText(t("statuses.watered"), t("headlines.watered"), [next, storedWater]);
    case "wait_for_rain":
      return createText(
        t("statuses.rainComing"),
        t("headlines.waitForRain"),
        [...listRainStats(context), need],
        t("notes.waitForRain"),
      );
    case "wait_for_canal":
      return createText(
        t("statuses.due"),
        t("headlines.waitForCanal"),
        [next, need],
        t("notes.waitForCanal"),
      );
    case "last_watering_unknown":
      return createText(
        t("statuses.question"),
        t("questions.last_watering"),
        [need, createLitresStat(context, day.netLitres)],
        t("notes.unknown"),
      );
    case "sensor_wet":
      return describeWetSensor(context);
    case "rainfed": {
      const stats = [storedWater, ...listRainStats(context)];
      if (!day.isDue) return createText(t("statuses.rainfed"), t("headlines.rainfedMoist"), stats);
      return createText(
        t("statuses.rainfed"),
        t("headlines.rainfedDry"),
        stats,
        t("notes.rainfedDry"),
      );
    }
    case "not_sown": {
      const date = format.formatDate(field.activeSeason.sowingDate);
      return createText(
        t("statuses.notSown"),
        t("headlines.notSown", { date }),
        [],
        t("notes.notSown"),
      );
    }
    case "drying":
      return createText(t("statuses.drying"), t("headlines.drying"), [harvest], t("notes.drying"));
    case "ready_to_harvest":
      return createText(t("statuses.harvest"), t("headlines.harvest"), [], t("notes.harvest"));
  }
}
