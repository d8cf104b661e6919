import type { Schemas } from "@neerbhoomi/api";
import type { Field } from "../fields/field";

export const INDEX_NAMES = ["ndvi", "ndwi", "ndre", "savi", "msi"] as const;
export type IndexName = (typeof INDEX_NAMES)[number];

type Scene = Schemas["SatelliteSceneResponse"];
export type ClearScene = Scene & { indices: NonNullable<Scene["indices"]> };

export function isClearScene(scene: Scene): scene is ClearScene {
  return scene.indices !== null;
}

/** Returns the newest of `scenes` that is not possibly haze: the one that advice rests on. */
export function findAssessedScene(scenes: readonly Scene[]): ClearScene | undefined {
  return scenes
    .filter(isClearScene)
    .find(({ dropStatus }) => dropStatus === "none" || dropStatus === "confirmed");
}

/** Returns undefined for a zone under cloud. */
export function findZoneValue(
  scene: ClearScene,
  indexName: IndexName,
  zoneId: number,
): Schemas["ZoneValueResponse"] | undefined {
  return scene.indices[indexName].zones.find((zone) => zone.zoneId === zoneId);
}

export function formatIndexValue(value: number): string {
  return value.toFixed(2).replace("-0.00", "0.00");
}

/** No scenes are fetched for a field without a crop. */
export function isAwaitingScenes(
  field: Field,
  passes: readonly Schemas["ScenePassResponse"][],
): boolean {
  if (field.overview.cloudSituation === "not_sown") return false;
  return passes.length === 0 || passes.some((pass) => pass.status === "pending");
}
