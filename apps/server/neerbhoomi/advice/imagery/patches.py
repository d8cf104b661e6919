"""Groups of touching zones that differ from the rest of the field."""

from collections.abc import Collection, Sequence
from datetime import date

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.advice.imagery.anomalies import MIN_CLOSED_NDVI, IndexAnomalies, SceneZones
from neerbhoomi.advice.imagery.stands import Stand, inherit_identity

MIN_PATCH_FRACTION = 0.04
# Three 10 m pixels.
MIN_PATCH_AREA_HA = 0.03
# Hysteresis: without it, a patch near the threshold appears and disappears from pass to pass.
MIN_CONTINUED_SCORE = 0.5
MIN_PATCH_DECLINE = 0.08


def flag_zones(
    scene: SceneZones, previous_patches: Sequence[Stand], *, is_grown: bool
) -> NDArray[np.bool_]:
    min_scores = np.ones_like(scene.scores)
    for patch in previous_patches:
        min_scores[list(patch.zone_ids)] = np.where(patch.anomalies, MIN_CONTINUED_SCORE, 1)
    # Between small plants, NDWI and NDRE describe the soil.
    is_readable = IndexAnomalies(is_thin=True, is_dry=is_grown, is_pale=is_grown)
    return np.asarray((scene.scores >= min_scores) & is_readable)


def find_greener_date(
    zone_ids: Collection[int], min_ndvi: float, earlier_scenes: Sequence[SceneZones]
) -> date | None:
    for scene in reversed(earlier_scenes):
        if (values := scene.compute_mean(zone_ids)) and values.ndvi >= min_ndvi:
            return scene.date
    return None


def is_large_enough(scene: SceneZones, zone_ids: Collection[int]) -> bool:
    visible_area_ha = scene.grid.measure_area(scene.visible_ids)
    min_area_ha = max(MIN_PATCH_AREA_HA, MIN_PATCH_FRACTION * visible_area_ha)
    return scene.grid.measure_area(zone_ids) >= min_area_ha


def build_patch(
    scenes: Sequence[SceneZones], zone_ids: list[int], flags: NDArray[np.bool_], *, is_grown: bool
) -> Stand:
    *earlier_scenes, scene = scenes
    # The zones around the rim of a patch mix it with good crop, so its core weighs most.
    weights = scene.grid.areas_ha[zone_ids] * scene.scores[zone_ids].max(
        axis=1, initial=MIN_CONTINUED_SCORE
    )
    flagged_weights = weights @ flags[zone_ids]
    values = scene.compute_mean(zone_ids) or scene.reference
    return Stand(
        zone_ids=tuple(zone_ids),
        values=values,
        reference=scene.reference,
        anomalies=IndexAnomalies(*(flagged_weights >= flagged_weights.max() / 2).tolist()),
        magnitude=scene.grid.measure_area(zone_ids) * values.measure_deficit(scene.reference),
        is_stressed=is_grown and bool(scene.stress_flags[zone_ids].any()),
        greener_date=find_greener_date(zone_ids, values.ndvi + MIN_PATCH_DECLINE, earlier_scenes),
        has_readable_leaves=is_grown and scene.reference.ndvi >= MIN_CLOSED_NDVI,
        first_seen_date=scene.date,
        first_zone_id=zone_ids[0],
        escalation_date=scene.date,
    )


def find_patches(
    scenes: Sequence[SceneZones],
    flags: NDArray[np.bool_],
    previous_patches: Sequence[Stand],
    *,
    is_grown: bool,
) -> list[Stand]:
    """Return the patches of the last of scenes, largest first.

    Each of previous_patches passes its identity to the largest patch that overlaps it.
    """
    unmatched, patches = list(previous_patches), []
    for zone_ids in scenes[-1].grid.group_zones(flags):
        patch = build_patch(scenes, zone_ids, flags, is_grown=is_grown)
        previous = next((item for item in unmatched if set(item.zone_ids) & set(zone_ids)), None)
        if previous:
            unmatched.remove(previous)
            patches.append(inherit_identity(previous, patch))
        elif patch.is_stressed or is_large_enough(scenes[-1], zone_ids):
            patches.append(patch)
    return patches
