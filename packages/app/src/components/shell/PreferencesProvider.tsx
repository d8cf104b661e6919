import { UiLocalizationContext, useThemePreference } from "@neerbhoomi/ui";
import { getLocales } from "expo-localization";
import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuthentication } from "../../hooks/session/useSession";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlatform } from "../../hooks/usePlatform";
import { i18n } from "../../i18n";
import { findLanguage } from "../../i18n/languages";
import { trySetItem } from "../../services/storedJson";

const LANGUAGE_KEY = "language";

/** Applies the user's language and theme. Before sign-in, the last language used applies. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { keyValueStore } = usePlatform();
  const { formatDate } = useFormatters();
  const { user } = useAuthentication();
  const userLanguage = user?.language ?? null;

  useThemePreference(user?.theme ?? "system");
  useLayoutEffect(() => {
    const saveLanguage = (language: string) => trySetItem(keyValueStore, LANGUAGE_KEY, language);
    const phoneLanguages = getLocales().map((locale) => locale.languageCode);
    i18n.on("languageChanged", saveLanguage);
    void i18n.changeLanguage(
      findLanguage([userLanguage, keyValueStore.getItem(LANGUAGE_KEY), ...phoneLanguages]),
    );
    return () => i18n.off("languageChanged", saveLanguage);
  }, [keyValueStore, userLanguage]);

  return (
    <UiLocalizationContext value={{ labels: t("actions", { returnObjects: true }), formatDate }}>
      {children}
    </UiLocalizationContext>
  );
}
