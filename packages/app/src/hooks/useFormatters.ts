import { useTranslation } from "react-i18next";
import { createDateFormatters } from "../i18n/dateFormatters";
import type { Formatters } from "../i18n/formatters";
import { createQuantityFormatters } from "../i18n/quantityFormatters";
import { useAuthentication } from "./session/useSession";
import { useNow } from "./useNow";

/** Returns the formatters for the interface language and the farmer's area unit. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { user } = useAuthentication();
  return {
    ...createDateFormatters(t, useNow()),
    ...createQuantityFormatters(t, user ?? { areaUnit: "acre", bighasPerAcre: null }),
  };
}
