import type { Schemas } from "@neerbhoomi/api";
import { computeCenter, type Position } from "../../services/geometry/plane";
import { useApiQuery } from "../api/useApiQuery";

/** About 100 m. A request's URL is logged more widely than its body. */
const POSITION_DIGITS = 3;

export interface SoilSuggestion {
  status: "loading" | "detected" | "assumed";
  soilType: Schemas["SoilType"];
  district?: string | null;
}

/** Returns the usual soil around `corners`, or `fallback` offline and outside India. */
export function useSoilSuggestion(
  corners: readonly Position[],
  fallback: Schemas["SoilType"],
): SoilSuggestion {
  const { lat, lon } = computeCenter(corners);
  const { data, isLoading } = useApiQuery(
    "GET /soil",
    {
      query: {
        lat: Number(lat.toFixed(POSITION_DIGITS)),
        lon: Number(lon.toFixed(POSITION_DIGITS)),
      },
    },
    { enabled: corners.length > 0, staleTime: "static", meta: { isPersisted: false } },
  );
  if (data?.soilType)
    return { status: "detected", soilType: data.soilType, district: data.district };
  return { status: isLoading ? "loading" : "assumed", soilType: fallback };
}
