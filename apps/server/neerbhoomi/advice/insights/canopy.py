"""What the images say: the signs of each patch and of the rest of the field, and their history."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import median

from neerbhoomi.advice.cloud_guidance import ImageConfidence, rate_confidence
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.patches import MIN_CLOSED_NDVI, IndexValues, SceneZones, Signs
from neerbhoomi.advice.insights.zone_grid import ZoneGrid
from neerbhoomi.agronomy.growth import CropCalendar, GrowthStage
from neerbhoomi.satellite.canopy import CanopyPhase, get_canopy_phase
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value

TREND_PERIOD = timedelta(days=30)
MIN_PATCH_DECLINE = 0.08
MIN_FIELD_DECLINE = 0.12
# Yellow flowers lower NDVI and NDRE of a healthy crop.
MIN_FLOWERING_FIELD_DECLINE = 0.25
MIN_FIELD_LEAF_WATER_LOSS = 0.1
MAX_PALE_NDRE_PER_NDVI = 0.5


@dataclass(frozen=True)
class Stand:
    """The crop of one patch, or of the whole field outside its patches."""

    # Empty for the whole field.
    zone_ids: tuple[int, ...]
    values: IndexValues
    # What a patch is compared with.
    reference: IndexValues | None
    signs: Signs
    # The first of the consecutive scenes that show a sign here.
    first_seen_date: date
    # The last scene in which the stand was clearly greener.
    greener_date: date | None
    # Whether dry or pale leaves would have shown, so that their absence is evidence.
    has_readable_leaves: bool = False
    # The number of past seasons with an image, if the patch was thin in all of them.
    weak_season_count: int = 0


@dataclass(frozen=True)
class Canopy:
    scene: ClearScene
    confidence: ImageConfidence
    phase: CanopyPhase
    patches: tuple[Stand, ...]
    whole_field: Stand


def is_grown(calendar: CropCalendar, day: date) -> bool:
    return get_canopy_phase(calendar, day) is CanopyPhase.GROWN


def find_greener_date(
    zone_ids: Sequence[int], min_ndvi: float, earlier_scenes: Sequence[SceneZones]
) -> date | None:
    for scene in reversed(earlier_scenes):
        if (values := scene.compute_mean(zone_ids)) and values.ndvi >= min_ndvi:
            return scene.date
    return None


def find_first_seen_date(zone_ids: Sequence[int], scenes: Sequence[SceneZones]) -> date:
    first_seen_date = scenes[-1].date
    for scene in reversed(scenes[:-1]):
        signs = scene.find_signs(zone_ids)
        if signs is None:
            continue
        if not any(signs):
            break
        first_seen_date = scene.date
    return first_seen_date


def count_weak_seasons(zone_ids: Sequence[int], peak_scenes: Sequence[SceneZones]) -> int:
    all_signs = [scene.find_signs(zone_ids) for scene in peak_scenes]
    known_signs = [signs for signs in all_signs if signs is not None]
    return len(known_signs) if all(signs.is_thin for signs in known_signs) else 0


def is_below_expectation(calendar: CropCalendar, day: date, ndvi: float) -> bool:
    """A late or slow stand can still close before mid-season, and an orchard need never close."""
    is_mid_season = calendar.get_crop_day(day).stage is GrowthStage.MID
    zone_class = classify_value(IndexName.NDVI, ndvi)
    if is_mid_season and not calendar.crop.is_perennial:
        return zone_class is not ZoneClass.HEALTHY
    return zone_class is ZoneClass.STRESSED


def has_lost_leaf_water(values: IndexValues, earlier_values: Sequence[IndexValues]) -> bool:
    losses = [
        min(
            earlier.leaf_water - values.leaf_water,
            earlier.leaf_water_anomaly - values.leaf_water_anomaly,
        )
        for earlier in earlier_values
        if earlier.ndvi >= MIN_CLOSED_NDVI
    ]
    return bool(losses) and median(losses) >= MIN_FIELD_LEAF_WATER_LOSS


def assess_whole_field(
    calendar: CropCalendar, zone_ids: Sequence[int], scenes: Sequence[SceneZones]
) -> Stand:
    """Compare zone_ids with the crop's stage and with earlier scenes."""
    *earlier_scenes, scene = scenes
    values = scene.compute_mean(zone_ids) or scene.reference
    is_late = calendar.get_crop_day(scene.date).stage is GrowthStage.LATE
    is_ageing = is_late and not calendar.crop.is_perennial
    if is_ageing or not is_grown(calendar, scene.date):
        return Stand((), values, None, Signs(), scene.date, None)

    can_flower = calendar.crop.has_yellow_flowers
    min_decline = MIN_FLOWERING_FIELD_DECLINE if can_flower else MIN_FIELD_DECLINE
    greener_date = find_greener_date(zone_ids, values.ndvi + min_decline, earlier_scenes)
    earlier_values = [mean for item in earlier_scenes if (mean := item.compute_mean(zone_ids))]
    is_closed = values.ndvi >= MIN_CLOSED_NDVI
    has_low_water = classify_value(IndexName.NDWI, values.leaf_water) is not ZoneClass.HEALTHY
    signs = Signs(
        is_thin=greener_date is not None or is_below_expectation(calendar, scene.date, values.ndvi),
        is_dry=(is_closed and has_low_water) or has_lost_leaf_water(values, earlier_values),
        is_pale=is_closed and not can_flower and values.ndre < MAX_PALE_NDRE_PER_NDVI * values.ndvi,
    )
    return Stand((), values, None, signs, scene.date, greener_date, is_closed and not can_flower)


def assess_patches(
    calendar: CropCalendar, scenes: Sequence[SceneZones], peak_scenes: Sequence[SceneZones]
) -> list[Stand]:
    *earlier_scenes, scene = scenes
    phase = get_canopy_phase(calendar, scene.date)
    is_emerging = phase is CanopyPhase.SMALL and not calendar.crop.is_perennial
    is_bare = classify_value(IndexName.NDVI, scene.reference.ndvi) is ZoneClass.STRESSED
    if is_bare or not (phase is CanopyPhase.GROWN or is_emerging):
        return []
    return [
        Stand(
            zone_ids=zone_ids,
            values=values,
            reference=scene.reference,
            signs=signs,
            first_seen_date=find_first_seen_date(zone_ids, scenes),
            greener_date=find_greener_date(
                zone_ids, values.ndvi + MIN_PATCH_DECLINE, earlier_scenes
            ),
            has_readable_leaves=not is_emerging and scene.reference.ndvi >= MIN_CLOSED_NDVI,
            weak_season_count=count_weak_seasons(zone_ids, peak_scenes),
        )
        for zone_ids, signs in scene.find_patches().items()
        if (values := scene.compute_mean(zone_ids))
    ]


def assess_canopy(state: FieldState, past_peaks: Sequence[ClearScene]) -> Canopy | None:
    """Return None without a trusted image that is recent enough for advice."""
    scene = state.scenes.latest_trusted_scene
    confidence = rate_confidence(scene, state.today)
    if scene is None or confidence is ImageConfidence.NONE:
        return None
    grid = ZoneGrid(state.field.boundary, state.season.zones)
    scenes = [
        SceneZones(item, grid, is_grown=is_grown(state.calendar, item.date))
        for item in state.scenes.trusted_scenes
        if scene.date - item.date <= TREND_PERIOD
    ]
    peak_scenes = [SceneZones(item, grid) for item in past_peaks]
    patches = assess_patches(state.calendar, scenes, peak_scenes)
    other_zone_ids = scenes[-1].visible_ids.difference(*(patch.zone_ids for patch in patches))
    return Canopy(
        scene=scene,
        confidence=confidence,
        phase=get_canopy_phase(state.calendar, scene.date),
        patches=tuple(patches),
        whole_field=assess_whole_field(state.calendar, sorted(other_zone_ids), scenes),
    )
