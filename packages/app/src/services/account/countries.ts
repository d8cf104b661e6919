import englishNames from "i18n-iso-countries/langs/en.json";
import hindiNames from "i18n-iso-countries/langs/hi.json";
import tamilNames from "i18n-iso-countries/langs/ta.json";
import { getCountries, getCountryCallingCode, type CountryCode } from "libphonenumber-js";
import { LANGUAGES, type Language } from "../../i18n/languages";
import { normalizeDigits } from "../../i18n/parseNumber";

/** India, its neighbours, and the countries where most Indians abroad live. */
const SUGGESTED_COUNTRIES: CountryCode[] = [
  "IN",
  "NP",
  "LK",
  "BD",
  "AE",
  "SA",
  "MY",
  "SG",
  "GB",
  "CA",
  "US",
];
const MAX_RESULT_COUNT = 30;

const namesByLanguage: Record<Language, Record<string, string | string[]>> = {
  en: englishNames.countries,
  hi: hindiNames.countries,
  ta: tamilNames.countries,
};

function listNames(country: CountryCode, language: Language): string[] {
  return [namesByLanguage[language][country] ?? []].flat();
}

export function getCountryName(country: CountryCode, language: Language): string {
  return listNames(country, language)[0] ?? country;
}

export function getCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Finds countries by calling code, or by the start of a word of their name in any language. */
export function searchCountries(query: string): CountryCode[] {
  const term = normalizeDigits(query).trim().toLowerCase().replace(/^\+/, "");
  if (term === "") return SUGGESTED_COUNTRIES;
  const matches = [...new Set([...SUGGESTED_COUNTRIES, ...getCountries()])].filter((country) => {
    const names = LANGUAGES.flatMap((language) => listNames(country, language));
    return [getCountryCallingCode(country), ...names].some((name) =>
      ` ${name.toLowerCase()}`.includes(` ${term}`),
    );
  });
  return matches.slice(0, MAX_RESULT_COUNT);
}
