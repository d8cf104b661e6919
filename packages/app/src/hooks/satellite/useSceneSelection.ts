import type { Schemas } from "@neerbhoomi/api";
import { useState } from "react";
import type { QueryState } from "../api/queryState";
import type { Field } from "../../services/fields/field";
import { isClearScene, type ClearScene } from "../../services/satellite/scenes";
import { useApiQuery } from "../api/useApiQuery";
import { useScenes } from "./useScenes";

export interface SceneSelection {
  query: QueryState<Schemas["SatelliteSceneList"]>;
  /** True while the field, its boundary or its season is only in the offline queue. */
  isAwaitingSync: boolean;
  /** The date that the farmer picked; null for the newest clear scene. */
  earlierDate: string | null;
  selectDate: (date: string | null) => void;
  scene: ClearScene | undefined;
  /** The loaded clear scenes up to `scene`, oldest first. */
  trendScenes: ClearScene[];
  /** Why the scene of `earlierDate` could not be loaded. */
  error: unknown;
}

export function useSceneSelection(field: Field): SceneSelection {
  const [pickedDate, selectDate] = useState<string | null>(null);
  const query = useScenes(field);
  const isOtherSeason = query.data !== undefined && query.data.seasonId !== field.activeSeason.id;
  const isAwaitingSync = field.zones.length === 0 || isOtherSeason;
  const list = isAwaitingSync ? undefined : query.data;

  const earlierPasses = list?.passes.filter((pass) => pass.status === "ready").slice(0, -1);
  const earlierDate = earlierPasses?.find((pass) => pass.date === pickedDate)?.date ?? null;
  const needsOlderPage = earlierDate !== null && earlierDate <= (list?.nextCursor ?? "");
  const olderPage = useApiQuery(
    "GET /fields/{fieldId}/scenes",
    { path: { fieldId: field.id }, query: { cursor: earlierDate } },
    { enabled: needsOlderPage, meta: { isPersisted: false } },
  );

  const items = (needsOlderPage ? olderPage.data : list)?.items ?? [];
  const trendScenes = items
    .filter(isClearScene)
    .filter((scene) => earlierDate === null || scene.date <= earlierDate)
    .reverse();
  return {
    query,
    isAwaitingSync,
    earlierDate,
    selectDate,
    scene: trendScenes.at(-1),
    trendScenes,
    error: olderPage.error,
  };
}
