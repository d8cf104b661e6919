// Hermes has no Intl.PluralRules, and i18next would apply the English rules to Hindi.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { LANGUAGES } from "./languages";
import { en } from "./locales/en";
import { hi } from "./locales/hi";
import { ta } from "./locales/ta";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export type Namespace = keyof typeof en;

export const i18n = createInstance();

void i18n.init({
  resources: { en, hi, ta },
  lng: "en",
  fallbackLng: "en",
  supportedLngs: LANGUAGES,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes for itself.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing translation ${namespace}:${key}`),
});
