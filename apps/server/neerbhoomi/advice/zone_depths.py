"""How the field's need is shared among its zones, from the newest trusted scene."""

from collections.abc import Sequence

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import UniformReason, ZoneDepth
from neerbhoomi.agronomy.canopy import ZERO_WEIGHT_DAYS, compute_zone_factor
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.regions import FieldRegion, locate_zones

# Below this, NDWI shows how much bare soil a zone has and not how much water its leaves hold.
MIN_CANOPY_NDVI = 0.35
DRY_ZONE_FACTOR = 1.06


def find_uniform_reason(state: FieldState) -> UniformReason | None:
    scene = state.scenes.latest_trusted_scene
    if state.calendar.crop.is_paddy:
        return UniformReason.PADDY
    if scene is None:
        return UniformReason.NO_IMAGE
    if (state.today - scene.date).days >= ZERO_WEIGHT_DAYS:
        return UniformReason.OLD_IMAGE
    if scene.means[IndexName.NDVI] < MIN_CANOPY_NDVI or scene.date < state.season.sowing_date:
        return UniformReason.SPARSE_CANOPY
    return None


def list_zone_factors(state: FieldState) -> list[float | None]:
    """Return each zone's need as a multiple of the field's. A zone under cloud has None."""
    scene = state.scenes.latest_trusted_scene
    if scene is None or find_uniform_reason(state):
        return [1.0] * len(state.season.zones)
    field_ndwi = scene.means[IndexName.NDWI]
    return [
        None if ndwi is None else compute_zone_factor(field_ndwi, ndwi)
        for ndwi in scene.zone_values[IndexName.NDWI]
    ]


def compute_zone_depths(state: FieldState, net_mm: float) -> tuple[ZoneDepth, ...]:
    return tuple(
        ZoneDepth(zone_id, net_mm * (factor or 1), factor or 1, is_covered=factor is None)
        for zone_id, factor in enumerate(list_zone_factors(state))
    )


def compute_sensor_zone_factor(state: FieldState) -> float:
    if state.sensor is None or state.sensor.zone_id is None:
        return 1
    return list_zone_factors(state)[state.sensor.zone_id] or 1


def find_dry_region(state: FieldState, zones: Sequence[ZoneDepth]) -> FieldRegion | None:
    """Return where the zones lie that need clearly more than the field."""
    zone_ids = [zone.zone_id for zone in zones if zone.factor >= DRY_ZONE_FACTOR]
    return locate_zones(state.season.zones, zone_ids) if zone_ids else None
