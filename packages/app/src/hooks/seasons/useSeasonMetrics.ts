import { useTranslation } from "react-i18next";
import { formatIndexValue } from "../../services/satellite/scenes";
import type { SeasonMetric } from "../../services/seasons/season";
import { useFormatters } from "../useFormatters";

/** Returns the figures by which seasons are compared. */
export function useSeasonMetrics(): SeasonMetric[] {
  const { t } = useTranslation("seasons");
  const { formatMm } = useFormatters();
  const ndvi = {
    tone: "primary",
    fullScale: 1,
    formatValue: formatIndexValue,
  } as const;
  const depth = {
    tone: "water",
    fullScale: 400,
    formatValue: (value: number) => formatMm(value, 0),
  } as const;
  return [
    { key: "appliedMm", icon: "water", ...depth },
    { key: "rainMm", icon: "rainy", ...depth },
    {
      key: "stressDayCount",
      icon: "sunny",
      tone: "warning",
      fullScale: 30,
      formatValue: (count) => t("dayCount", { count }),
    },
    { key: "peakNdvi", icon: "trending-up", ...ndvi },
    { key: "meanNdvi", icon: "leaf", ...ndvi },
  ];
}
