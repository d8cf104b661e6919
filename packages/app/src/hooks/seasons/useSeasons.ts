import type { Field } from "../../services/fields/field";
import { EMPTY_SEASON_DETAILS, isFieldEmpty } from "../../services/seasons/season";
import { useApiQuery } from "../api/useApiQuery";
import { useIsOnline } from "../useIsOnline";

/** Returns the field's seasons, newest first. If none can be fetched, the field supplies one. */
export function useSeasons(field: Field) {
  const canFetch = useIsOnline() && field.isOnServer;
  const season = {
    ...EMPTY_SEASON_DETAILS,
    ...field.activeSeason,
    isHarvested: isFieldEmpty(field),
  };
  const query = useApiQuery(
    "GET /fields/{fieldId}/seasons",
    { path: { fieldId: field.id } },
    { enabled: field.isOnServer },
  );
  const fallback = canFetch ? undefined : { items: [season], nextCursor: null, nextCropCode: null };
  return { ...query, data: query.data ?? fallback };
}
