import { useTranslation } from "react-i18next";
import { createDateFormatters, type DateFormatters } from "../i18n/dateFormatters";
import { createQuantityFormatters, type QuantityFormatters } from "../i18n/quantityFormatters";
import { useAuthentication } from "./session/useSession";
import { useNow } from "./useNow";

export type Formatters = DateFormatters & QuantityFormatters;

/** Returns the formatters for the interface language and the farmer's area unit. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { user } = useAuthentication();
  return {
    ...createDateFormatters(t, useNow()),
    ...createQuantityFormatters(t, user ?? { areaUnit: "acre", bighasPerAcre: null }),
  };
}
