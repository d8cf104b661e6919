import type { Schemas } from "@neerbhoomi/api";
import { addCalendarDays } from "../calendarDates";

/** Inside the server's range, so that a date stays valid while it waits in the queue. */
const MAX_ANNUAL_AGE_DAYS = 500;
const MAX_PERENNIAL_AGE_DAYS = 90 * 365;
const MAX_DAYS_UNTIL_SOWING = 180;
const ANNUAL_AGES = [
  ["today", 0],
  ["twoWeeks", 14],
  ["oneMonth", 30],
  ["twoMonths", 61],
  ["threeMonths", 91],
] as const;
const PERENNIAL_AGES = [
  ["today", 0],
  ["oneYear", 365],
  ["threeYears", 1_096],
  ["fiveYears", 1_826],
  ["tenYears", 3_652],
] as const;

export type Crop = Schemas["CropResponse"];

export interface Planting {
  /** Empty until a crop is chosen. */
  cropCode: string;
  sowingDate: string;
  durationDays: number;
}

export function createEmptyPlanting(sowingDate: string): Planting {
  return { cropCode: "", sowingDate, durationDays: 0 };
}

export function getSowingDateRange(crop: Crop | undefined, today: string) {
  const maxAgeDays = crop?.isPerennial ? MAX_PERENNIAL_AGE_DAYS : MAX_ANNUAL_AGE_DAYS;
  return {
    minDate: addCalendarDays(today, -maxAgeDays),
    maxDate: addCalendarDays(today, MAX_DAYS_UNTIL_SOWING),
  };
}

export function getDateKind(crop: Crop | undefined): "sowing" | "transplanting" | "planting" {
  if (crop?.isPerennial || crop?.canRatoon) return "planting";
  return crop?.isTransplanted ? "transplanting" : "sowing";
}

/** `start` and `end` are "MM-DD". A period whose end precedes its start spans the new year. */
export function includesDate(
  { start, end }: { start: string; end: string },
  date: string,
): boolean {
  const monthDay = date.slice("YYYY-".length);
  return start <= end ? start <= monthDay && monthDay <= end : start <= monthDay || monthDay <= end;
}

/** The server's rule, for use offline. Both sides test against duration_cases.json. */
export function computeDefaultDuration(crop: Crop, lat: number, sowingDate: string): number {
  const regional = crop.regionalDurations.find((row) => Math.abs(lat) >= row.minLatitudeDeg);
  const period = crop.seasonalDurations.find((row) => includesDate(row, sowingDate));
  const dayCount = regional?.durationDays ?? crop.minDurationDays;
  return Math.floor((dayCount * (period?.durationPct ?? 100)) / 100);
}

/** Keeps the date even where it does not suit `crop`, so that a mistaken choice loses nothing. */
export function selectCrop(planting: Planting, crop: Crop, lat: number): Planting {
  if (crop.code === planting.cropCode) return planting;
  const durationDays = computeDefaultDuration(crop, lat, planting.sowingDate);
  return { ...planting, cropCode: crop.code, durationDays };
}

/** The duration follows the date, unless the farmer has changed it. */
export function selectSowingDate(
  planting: Planting,
  sowingDate: string,
  crop: Crop,
  lat: number,
): Planting {
  const isDefault =
    planting.durationDays === computeDefaultDuration(crop, lat, planting.sowingDate);
  const durationDays = isDefault
    ? computeDefaultDuration(crop, lat, sowingDate)
    : planting.durationDays;
  return { ...planting, sowingDate, durationDays };
}

export function isSowingDateValid(sowingDate: string, crop: Crop, today: string): boolean {
  const { minDate, maxDate } = getSowingDateRange(crop, today);
  return minDate <= sowingDate && sowingDate <= maxDate;
}

/** Farmers remember a crop's age more often than its date. */
export function listCropAges(crop: Crop | undefined, today: string) {
  return (crop?.isPerennial ? PERENNIAL_AGES : ANNUAL_AGES).map(([key, dayCount]) => ({
    key,
    date: addCalendarDays(today, -dayCount),
  }));
}

/** "Black gram" for "black_gram", where the crop's names are not on the phone. */
export function formatCropCode(cropCode: string): string {
  return cropCode.charAt(0).toUpperCase() + cropCode.slice(1).replaceAll("_", " ");
}
