"""The condition and colour of each zone. No other code, on server or phone, derives them."""

from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.satellite.canopy import CanopyPhase
from neerbhoomi.satellite.indices import CLASS_BY_LEVEL, IndexName

STRESSED_LEVEL = 0
MAX_WATCH_LEVEL = 2
MIN_HEALTHY_LEVEL = 3
# A seedling or a ripe crop is not stressed, so it is never red.
LEVELS_BY_PHASE = {CanopyPhase.SMALL: (3, 4, 4, 5, 5, 5), CanopyPhase.RIPENING: (2, 3, 3, 4, 4, 4)}


class CropCondition(StrEnum):
    STRESSED = "stressed"
    WATCH = "watch"
    HEALTHY = "healthy"
    SMALL = "small"
    RIPENING = "ripening"
    # A sudden drop that can be haze, or a field of which too little has been seen.
    UNCONFIRMED = "unconfirmed"
    # The farmer looked and found nothing wrong.
    CHECKED = "checked"
    NOT_CROP = "not_crop"


class ZoneCondition(NamedTuple):
    condition: CropCondition
    # The colour of the heatmap, from 0 (worst) to 5.
    level: int

    @property
    def is_coloured(self) -> bool:
        return self.condition not in (CropCondition.UNCONFIRMED, CropCondition.NOT_CROP)


def convert_level(level: int) -> ZoneCondition:
    return ZoneCondition(CropCondition(CLASS_BY_LEVEL[level]), level)


def classify_zone(
    result: AssessedScene, index_name: IndexName, zone_id: int, level: int, stand: Stand | None
) -> ZoneCondition:
    """level is that of the zone's value, and stand is the anomalous one that holds the zone."""
    if zone_id in result.not_crop_ids:
        return ZoneCondition(CropCondition.NOT_CROP, level)
    if stand and stand.is_dismissed:
        return ZoneCondition(CropCondition.CHECKED, max(level, MIN_HEALTHY_LEVEL))
    # The NDVI map is also the field's thumbnail and AR view, so it marks every anomaly.
    is_marked = stand and index_name in (IndexName.NDVI, *stand.anomalies.list_index_names())
    if result.phase is not CanopyPhase.GROWN:
        if is_marked:
            return convert_level(MAX_WATCH_LEVEL)
        return ZoneCondition(CropCondition(result.phase), LEVELS_BY_PHASE[result.phase][level])
    if not result.scene.is_trusted and level < MIN_HEALTHY_LEVEL:
        return ZoneCondition(CropCondition.UNCONFIRMED, level)
    if is_marked and index_name is IndexName.NDVI and result.zones.stress_flags[zone_id].any():
        return convert_level(STRESSED_LEVEL)
    return convert_level(min(level, MAX_WATCH_LEVEL) if is_marked else level)


def list_zone_conditions(
    result: AssessedScene, index_name: IndexName = IndexName.NDVI
) -> list[ZoneCondition | None]:
    """Return a list that is indexed by zone_id. A covered zone is None."""
    stands = {zone_id: stand for stand in result.anomalous_stands for zone_id in stand.zone_ids}
    return [
        None
        if level is None
        else classify_zone(result, index_name, zone_id, level, stands.get(zone_id))
        for zone_id, level in enumerate(result.scene.list_zone_levels(index_name))
    ]
