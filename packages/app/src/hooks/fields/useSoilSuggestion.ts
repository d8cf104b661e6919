import type { Schemas } from "@neerbhoomi/api";
import type { Position } from "../../services/geometry/plane";
import { useApiQuery } from "../api/useApiQuery";
import { useIsOnline } from "../useIsOnline";

/** About 100 m. A request's URL is logged more widely than its body. */
const POSITION_DIGITS = 3;

/** The properties are null outside India, and absent until the server has answered. */
export interface SoilSuggestion extends Partial<Schemas["SoilSuggestion"]> {
  isLoading: boolean;
}

/** Returns the district and state of `position`, and their usual soil. */
export function useSoilSuggestion(position: Position | undefined): SoilSuggestion {
  const isOnline = useIsOnline();
  const { lat, lon } = position ?? { lat: 0, lon: 0 };
  const query = {
    lat: Number(lat.toFixed(POSITION_DIGITS)),
    lon: Number(lon.toFixed(POSITION_DIGITS)),
  };
  const { data, isLoading } = useApiQuery(
    "GET /soil",
    { query },
    { enabled: position !== undefined, staleTime: "static", meta: { isPersisted: false } },
  );
  return { ...data, isLoading: isLoading && isOnline };
}
