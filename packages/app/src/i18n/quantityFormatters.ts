import type { TFunction } from "i18next";
import { convertArea, type AreaPreference } from "./areaUnits";

/** Stands for a value that is unknown, which must not look like 0. */
export const UNKNOWN_VALUE = "–";

export interface QuantityFormatters {
  /** "2,52,000" */
  formatNumber(value: number, maxDecimals?: number): string;
  /** "42 mm"; by default with one decimal below 10 mm. */
  formatMm(depthMm: number, maxDecimals?: number): string;
  formatLitres(litres: number): string;
  /** "45 %" for 45. */
  formatPercent(percentage: number): string;
  /** "18°C" */
  formatCelsius(tempC: number): string;
  /** "9 h 20 min" */
  formatDuration(minutes: number): string;
  /** "0.60 ha" */
  formatHectares(areaHa: number): string;
  /** "1.5 acres", in the farmer's unit. */
  formatLocalArea(areaHa: number): string;
  /** "1.5 acres (0.60 ha)" */
  formatArea(areaHa: number): string;
}

/** Constructing a NumberFormat takes milliseconds on Hermes. */
const numberFormats = new Map<number, Intl.NumberFormat>();

function formatNumber(value: number, maxDecimals = 0): string {
  const format =
    numberFormats.get(maxDecimals) ??
    new Intl.NumberFormat("en-IN", { maximumFractionDigits: maxDecimals });
  numberFormats.set(maxDecimals, format);
  return format.format(value).replace(/^-0$/, "0");
}

export function createQuantityFormatters(
  t: TFunction,
  areaPreference: AreaPreference,
): QuantityFormatters {
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    const hoursText = t("units.hours", { count: hours });
    const minutesText = t("units.minutes", { count: minutes });
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatHectares(areaHa: number): string {
    return t("units.hectare", { value: areaHa.toFixed(2) });
  }

  function formatLocalArea(areaHa: number): string {
    const { value, unit } = convertArea(areaHa, areaPreference);
    if (unit === "hectare") return formatHectares(areaHa);
    const roundedValue = Number(value.toFixed(value < 1 ? 2 : 1));
    return t(`units.${unit}`, { count: roundedValue, value: formatNumber(roundedValue, 2) });
  }

  return {
    formatNumber,
    formatDuration,
    formatHectares,
    formatLocalArea,
    formatMm: (depthMm, maxDecimals = Math.abs(depthMm) < 10 ? 1 : 0) =>
      t("units.mm", { value: formatNumber(depthMm, maxDecimals) }),
    formatLitres: (litres) => t("units.litres", { value: formatNumber(litres) }),
    formatPercent: (percentage) => `${formatNumber(percentage)}\u00A0%`,
    formatCelsius: (tempC) => `${formatNumber(tempC)}°C`,
    formatArea: (areaHa) =>
      areaPreference.areaUnit === "hectare"
        ? formatHectares(areaHa)
        : `${formatLocalArea(areaHa)} (${formatHectares(areaHa)})`,
  };
}
