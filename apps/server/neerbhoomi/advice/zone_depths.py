"""How the field's need is shared among its zones, from the newest trusted scene."""

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.advice.plan_types import UniformReason, ZoneDepth
from neerbhoomi.agronomy.canopy import ZERO_WEIGHT_DAYS, compute_zone_factor
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.satellite.canopy import CanopyPhase
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.measurement import are_zones_approximate
from neerbhoomi.satellite.regions import FieldRegion, locate_zones

# Below this, NDWI shows how much bare soil a zone has and not how much water its leaves hold.
MIN_CANOPY_NDVI = 0.35


def is_dry_patch(patch: Stand) -> bool:
    if patch.inspection:
        return patch.inspection.outcome is InspectionOutcome.DRY
    return patch.anomalies.is_dry


def find_driest_patch(image: AssessedScene) -> Stand | None:
    patches = filter(is_dry_patch, image.patches)
    return max(patches, key=lambda patch: patch.is_stressed, default=None)


def find_uniform_reason(state: FieldState) -> UniformReason | None:
    if state.calendar.crop.is_paddy:
        return UniformReason.PADDY
    if (image := state.imagery.latest) is None:
        return UniformReason.NO_IMAGE
    if are_zones_approximate(state.season.zones):
        return UniformReason.SMALL_FIELD
    if (state.today - image.scene.date).days >= ZERO_WEIGHT_DAYS:
        return UniformReason.OLD_IMAGE
    if image.zones.reference.ndvi < MIN_CANOPY_NDVI or image.phase is CanopyPhase.SMALL:
        return UniformReason.SPARSE_CANOPY
    return None


def list_zone_factors(state: FieldState) -> list[float | None]:
    """Return each zone's need as a multiple of the field's. A zone under cloud has None."""
    if find_uniform_reason(state) or (image := state.imagery.latest) is None:
        return [1.0] * len(state.season.zones)
    # A tree, or a patch that pests have thinned, has a low NDWI that more water would not raise.
    zone_ids = image.zones.visible_ids.difference(
        *(patch.zone_ids for patch in image.patches if not is_dry_patch(patch))
    )
    field_ndwi = (image.zones.compute_mean(zone_ids) or image.zones.reference).ndwi
    return [
        None
        if ndwi is None
        else compute_zone_factor(field_ndwi, ndwi if zone_id in zone_ids else field_ndwi)
        for zone_id, ndwi in enumerate(image.scene.zone_values[IndexName.NDWI])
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


def find_dry_region(state: FieldState) -> FieldRegion | None:
    """Return where the patch lies that gets more water, by the name that its finding has."""
    image = None if find_uniform_reason(state) else state.imagery.latest
    patch = find_driest_patch(image) if image else None
    return locate_zones(state.season.zones, patch.zone_ids) if patch else None
