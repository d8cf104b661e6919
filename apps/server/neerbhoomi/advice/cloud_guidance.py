"""What is known from the satellite, how old it is, and what to do until the next clear image."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.soil_moisture import MAX_READING_AGE_DAYS
from neerbhoomi.agronomy.canopy import FULL_WEIGHT_DAYS, ZERO_WEIGHT_DAYS
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.satellite.canopy import CanopyPhase, get_canopy_phase
from neerbhoomi.satellite.changes import compare_scenes
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.models import SceneStatus
from neerbhoomi.satellite.next_pass import REVISIT_DAYS, predict_passes
from neerbhoomi.satellite.regions import FieldRegion, locate_zones

LIKELY_CLEAR_PCT = 65
LIKELY_CLOUDY_PCT = 35
# Enough for a phone that stays offline for two weeks.
UPCOMING_PASS_COUNT = 6
MAX_CONFIDENT_COVERED_FRACTION = 1 / 3


class CloudSituation(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDED = "partly_clouded"
    UNCONFIRMED_DROP = "unconfirmed_drop"
    CLOUDED = "clouded"
    NEVER_CLEAR = "never_clear"
    # The last pass was clear, but later ones have not arrived.
    OUTDATED = "outdated"
    NOT_SOWN = "not_sown"
    PENDING = "pending"
    FAILED = "failed"


SITUATIONS_WITHOUT_STEPS = (CloudSituation.CLEAR, CloudSituation.NOT_SOWN, CloudSituation.PENDING)


class ImageConfidence(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"
    # There is no image, or it is too old for advice to use.
    NONE = "none"


class PassOutlook(StrEnum):
    LIKELY_CLEAR = "likely_clear"
    UNCERTAIN = "uncertain"
    LIKELY_CLOUDY = "likely_cloudy"
    UNKNOWN = "unknown"


class GuidanceStep(StrEnum):
    WALK = "walk"
    HAND_TEST = "hand_test"
    CHECK_WATER_LEVEL = "check_water_level"
    SYNC_SENSOR = "sync_sensor"
    PAIR_SENSOR = "pair_sensor"


@dataclass(frozen=True)
class NextPass:
    date: date
    clear_chance_pct: int | None
    outlook: PassOutlook


@dataclass(frozen=True)
class ConfidencePeriod:
    start_date: date
    confidence: ImageConfidence


@dataclass(frozen=True)
class CloudGuidance:
    situation: CloudSituation
    # Of the scene that is shown.
    image_date: date | None
    image_age_days: int | None
    confidence: ImageConfidence
    confidence_periods: list[ConfidencePeriod]
    # Of a later scene whose drop may be haze.
    drop_date: date | None
    # Since that scene.
    cloudy_pass_count: int
    next_pass: NextPass | None
    upcoming_passes: list[NextPass]
    # What water advice rests on besides the weather.
    uses_image: bool
    uses_sensor: bool
    steps: tuple[GuidanceStep, ...]
    # Empty, with walk_region None, when no image singles out a part of the field.
    walk_zone_ids: list[int]
    walk_region: FieldRegion | None
    soil_type: SoilType


def rate_confidence(scene: ClearScene | None, today: date) -> ImageConfidence:
    """Rate scene by its age, in step with its weight in Kc, and by its covered zones."""
    if scene is None or (age_days := (today - scene.date).days) >= ZERO_WEIGHT_DAYS:
        return ImageConfidence.NONE
    if age_days > FULL_WEIGHT_DAYS:
        return ImageConfidence.LOW
    ndvi_values = scene.zone_values[IndexName.NDVI]
    covered_fraction = ndvi_values.count(None) / len(ndvi_values)
    if age_days > REVISIT_DAYS or covered_fraction > MAX_CONFIDENT_COVERED_FRACTION:
        return ImageConfidence.MEDIUM
    return ImageConfidence.HIGH


def list_confidence_periods(scene: ClearScene) -> list[ConfidencePeriod]:
    """Return how scene ages, so that an offline phone can rate it on any later date."""
    ages = (0, REVISIT_DAYS + 1, FULL_WEIGHT_DAYS + 1, ZERO_WEIGHT_DAYS)
    dates = (scene.date + timedelta(days=age) for age in ages)
    return [ConfidencePeriod(day, rate_confidence(scene, day)) for day in dates]


def classify_situation(state: FieldState) -> CloudSituation:
    scene, status = state.scenes.latest_scene, state.scenes.status
    if not state.calendar.has_crop_on(state.today):
        return CloudSituation.NOT_SOWN
    if status is SceneStatus.FAILED:
        return CloudSituation.FAILED
    if status is SceneStatus.CLOUDY:
        return CloudSituation.CLOUDED if scene else CloudSituation.NEVER_CLEAR
    if scene is None:
        return CloudSituation.PENDING
    if not scene.is_trusted:
        return CloudSituation.UNCONFIRMED_DROP
    if (state.today - scene.date).days > FULL_WEIGHT_DAYS:
        return CloudSituation.OUTDATED
    if None in scene.zone_values[IndexName.NDVI]:
        return CloudSituation.PARTLY_CLOUDED
    return CloudSituation.CLEAR


def forecast_pass(state: FieldState, pass_date: date) -> NextPass:
    weather = state.weather.days.get(pass_date)
    if weather is None or weather.pass_cloud_pct is None:
        return NextPass(pass_date, None, PassOutlook.UNKNOWN)
    # A field is far smaller than a cloud, so its chance to be seen is the clear sky fraction.
    # No forecast justifies 0 or 100.
    chance_pct = min(90, max(10, int(round(100 - weather.pass_cloud_pct, -1))))
    if chance_pct >= LIKELY_CLEAR_PCT:
        return NextPass(pass_date, chance_pct, PassOutlook.LIKELY_CLEAR)
    if chance_pct <= LIKELY_CLOUDY_PCT:
        return NextPass(pass_date, chance_pct, PassOutlook.LIKELY_CLOUDY)
    return NextPass(pass_date, chance_pct, PassOutlook.UNCERTAIN)


def forecast_passes(state: FieldState, count: int) -> list[NextPass]:
    pass_dates = predict_passes([item.date for item in state.scenes.passes], state.today, count)
    return [forecast_pass(state, pass_date) for pass_date in pass_dates]


def forecast_next_pass(state: FieldState) -> NextPass | None:
    return next(iter(forecast_passes(state, 1)), None)


def choose_walk_zones(state: FieldState, situation: CloudSituation) -> list[int]:
    scene, image = state.scenes.latest_scene, state.imagery.latest
    if scene is None or image is None:
        return []
    if situation is CloudSituation.PARTLY_CLOUDED:
        return sorted(image.zones.covered_ids)
    if not scene.is_trusted:
        return compare_scenes(IndexName.NDVI, image.scene, scene).fallen_zone_ids
    patches = [patch for patch in image.patches if not patch.is_dismissed]
    return list(max(patches, key=lambda patch: patch.is_stressed).zone_ids) if patches else []


def has_recent_reading(state: FieldState) -> bool:
    reading_dates = state.sensor.moisture_pct_by_date if state.sensor else ()
    return any((state.today - day).days <= MAX_READING_AGE_DAYS for day in reading_dates)


def list_steps(state: FieldState, situation: CloudSituation) -> tuple[GuidanceStep, ...]:
    if situation in SITUATIONS_WITHOUT_STEPS or state.calendar.has_irrigation_ended_by(state.today):
        return ()
    if situation in (CloudSituation.PARTLY_CLOUDED, CloudSituation.UNCONFIRMED_DROP):
        is_ripening = get_canopy_phase(state.calendar, state.today) is CanopyPhase.RIPENING
        return () if is_ripening else (GuidanceStep.WALK,)
    if state.system.is_ponded:
        return (GuidanceStep.WALK, GuidanceStep.CHECK_WATER_LEVEL)
    if has_recent_reading(state):
        return (GuidanceStep.WALK, GuidanceStep.HAND_TEST)
    sensor_step = GuidanceStep.SYNC_SENSOR if state.sensor else GuidanceStep.PAIR_SENSOR
    return (GuidanceStep.WALK, GuidanceStep.HAND_TEST, sensor_step)


def build_cloud_guidance(state: FieldState) -> CloudGuidance:
    scene = state.scenes.latest_trusted_scene
    latest_scene = state.scenes.latest_scene
    situation = classify_situation(state)
    steps = list_steps(state, situation)
    walk_zone_ids = choose_walk_zones(state, situation) if steps else []
    confidence = rate_confidence(scene, state.today)
    return CloudGuidance(
        situation=situation,
        image_date=scene.date if scene else None,
        image_age_days=(state.today - scene.date).days if scene else None,
        confidence=confidence,
        confidence_periods=list_confidence_periods(scene) if scene else [],
        drop_date=latest_scene.date if latest_scene and latest_scene is not scene else None,
        cloudy_pass_count=sum(
            item.status is SceneStatus.CLOUDY and (scene is None or item.date > scene.date)
            for item in state.scenes.passes
        ),
        next_pass=forecast_next_pass(state),
        upcoming_passes=forecast_passes(state, UPCOMING_PASS_COUNT),
        uses_image=confidence is not ImageConfidence.NONE,
        uses_sensor=has_recent_reading(state) and not state.system.is_ponded,
        steps=steps,
        walk_zone_ids=walk_zone_ids,
        walk_region=locate_zones(state.season.zones, walk_zone_ids) if walk_zone_ids else None,
        soil_type=state.field.soil_type,
    )
