import { i18n } from "@neerbhoomi/app/src/i18n";
import type { Language } from "@neerbhoomi/app/src/i18n/languages";

/** Translates a key of any namespace, such as "account:signIn.sendCode". */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function createTranslate(language: Language): Translate {
  return (key, values) => {
    if (!i18n.exists(key, { ...values, lng: language }))
      throw new Error(`Translation key ${key} does not exist`);
    return i18n.t(key, { ...values, lng: language, defaultValue: key });
  };
}
