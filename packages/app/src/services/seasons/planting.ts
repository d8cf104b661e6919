import type { Schemas } from "@neerbhoomi/api";
import { addCalendarDays } from "../calendarDates";

/** Inside the server's range, so that a date stays valid while it waits in the queue. */
const MAX_ANNUAL_AGE_DAYS = 500;
const MAX_PERENNIAL_AGE_DAYS = 90 * 365;
const MAX_DAYS_UNTIL_SOWING = 180;

export type Crop = Schemas["CropResponse"];

export interface Planting {
  /** Empty until a crop is chosen. */
  cropCode: string;
  sowingDate: string;
  durationDays: number;
}

export function createEmptyPlanting(today: string): Planting {
  return { cropCode: "", sowingDate: today, durationDays: 0 };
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

/** Returns `planting` with `crop`, its usual duration at `lat` and a date that is valid for it. */
export function selectCrop(planting: Planting, crop: Crop, lat: number, today: string): Planting {
  if (crop.code === planting.cropCode) return planting;
  const usual = crop.regionalDurations.find((row) => Math.abs(lat) >= row.minLatitudeDeg);
  const isDateValid = planting.sowingDate >= getSowingDateRange(crop, today).minDate;
  return {
    cropCode: crop.code,
    sowingDate: isDateValid ? planting.sowingDate : today,
    durationDays: usual?.durationDays ?? crop.minDurationDays,
  };
}
