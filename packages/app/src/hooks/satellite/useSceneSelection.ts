import type { Schemas } from "@neerbhoomi/api";
import type { QueryState } from "../api/queryState";
import type { Field } from "../../services/fields/field";
import { findAssessedScene, isClearScene, type ClearScene } from "../../services/satellite/scenes";
import { isFieldEmpty } from "../../services/seasons/season";
import { useApiQuery } from "../api/useApiQuery";
import { useScenes } from "./useScenes";

export interface SceneSelection {
  query: QueryState<Schemas["SatelliteSceneList"]>;
  /** True while the field, its boundary or its season is only in the offline queue. */
  isAwaitingSync: boolean;
  /** The date that the farmer picked; null for the scene that the assessment rests on. */
  otherDate: string | null;
  scene: ClearScene | undefined;
  /** The loaded clear scenes up to `scene`, oldest first. */
  trendScenes: ClearScene[];
  /** Why the scene of `otherDate` could not be loaded. */
  error: unknown;
}

export function useSceneSelection(field: Field, pickedDate: string | null): SceneSelection {
  const query = useScenes(field);
  const isOtherSeason = query.data !== undefined && query.data.seasonId !== field.activeSeason.id;
  const isAwaitingSync = field.zones.length === 0 || isOtherSeason;
  const list = isAwaitingSync || isFieldEmpty(field) ? undefined : query.data;

  const assessedDate = findAssessedScene(list?.items ?? [])?.date ?? "";
  const isPickable = list?.passes.some((pass) => pass.date === pickedDate);
  const otherDate = isPickable && pickedDate !== assessedDate ? pickedDate : null;
  const needsOlderPage = otherDate !== null && otherDate <= (list?.nextCursor ?? "");
  const olderPage = useApiQuery(
    "GET /fields/{fieldId}/scenes",
    { path: { fieldId: field.id }, query: { cursor: otherDate } },
    { enabled: needsOlderPage, meta: { isPersisted: false } },
  );

  const items = (needsOlderPage ? olderPage.data : list)?.items ?? [];
  const trendScenes = items
    .filter(isClearScene)
    .filter((scene) => scene.date <= (otherDate ?? assessedDate))
    .reverse();
  return {
    query,
    isAwaitingSync,
    otherDate,
    scene: trendScenes.at(-1),
    trendScenes,
    error: olderPage.error,
  };
}
