import { useTranslation } from "react-i18next";
import { findLanguage, type Language } from "../i18n/languages";

/** Returns the interface language. */
export function useLanguage(): Language {
  return findLanguage([useTranslation().i18n.language]);
}
