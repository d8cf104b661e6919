import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from "libphonenumber-js";
import { normalizeDigits } from "../../i18n/parseNumber";
import { INDIAN_TIME_ZONES } from "../calendarDates";

/** Parses a number as people type it. A leading "+" and calling code override `country`. */
export function parsePhone(text: string, country: CountryCode): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(normalizeDigits(text), country);
  return phone?.isValid() ? phone : null;
}

/** Formats an E.164 number for reading, on one line. */
export function formatPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone)?.formatInternational().replaceAll(" ", "\u00A0") ?? phone
  );
}

/** The time zone decides first, because many phones in India are set to English (United States). */
export function detectCountry(timeZone: string | null, regionCode: string | null): CountryCode {
  if (timeZone && INDIAN_TIME_ZONES.includes(timeZone)) return "IN";
  return regionCode && isSupportedCountry(regionCode) ? regionCode : "IN";
}
