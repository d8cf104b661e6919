export const LANGUAGES = ["en", "hi", "ta"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a reader finds theirs in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", hi: "हिन्दी", ta: "தமிழ்" };

/** Returns the first supported language among `languageCodes`, or English. */
export function findLanguage(languageCodes: readonly (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language =>
      LANGUAGES.some((language) => language === code),
    ) ?? "en"
  );
}
