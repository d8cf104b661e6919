"""Whether a low index value means stress at a crop's age."""

from dataclasses import replace
from datetime import date
from enum import StrEnum

from neerbhoomi.agronomy.crops import CROPS, PruningKind
from neerbhoomi.agronomy.growth import EARLY_STAGES, CropCalendar, GrowthStage
from neerbhoomi.agronomy.orchards import compute_crown_fraction
from neerbhoomi.fields.models import Season
from neerbhoomi.satellite.indices import INDEX_SCALES, IndexName

# A healthy stand varies by about 0.1 around its expected NDVI.
MIN_GROWN_NDVI = INDEX_SCALES[IndexName.NDVI].healthy + 0.1
# Narrower crowns leave so much bare ground that a healthy orchard has a low index.
MIN_GROWN_CROWN_FRACTION = 0.75
# An early variety or a hot spring brings ripening forward by up to about a month.
MAX_EARLY_RIPENING_DAYS = 30
MIN_COLLAPSE_NDVI_DEFICIT = 0.25


class CanopyPhase(StrEnum):
    """Only in GROWN does a zone's class justify stress advice."""

    SMALL = "small"
    GROWN = "grown"
    RIPENING = "ripening"


def build_calendar(season: Season) -> CropCalendar:
    return CropCalendar(
        crop=CROPS[season.crop_code],
        sowing_date=season.sowing_date,
        duration_days=season.duration_days,
        latitude_deg=season.zones[0]["lat"],
        is_soil_shallow=season.is_soil_shallow,
        pruning_dates={
            PruningKind.FOUNDATION: season.foundation_pruning_date,
            PruningKind.FRUIT: season.fruit_pruning_date,
        },
        rest_start_date=season.rest_start_date,
    )


def build_field_calendar(season: Season) -> CropCalendar:
    """Return the calendar for advice, in which the field is bare from season's end on."""
    return replace(build_calendar(season), end_date=season.end_date)


def get_canopy_phase(calendar: CropCalendar, day: date) -> CanopyPhase:
    crop_day = calendar.get_crop_day(day)
    if calendar.crop.is_perennial:
        is_leafless = crop_day.expected_ndvi < INDEX_SCALES[IndexName.NDVI].stressed
        crown_fraction = compute_crown_fraction(calendar.crop, day - calendar.sowing_date)
        is_young = crown_fraction < MIN_GROWN_CROWN_FRACTION
        return CanopyPhase.SMALL if is_leafless or is_young else CanopyPhase.GROWN
    if crop_day.stage is GrowthStage.MATURE:
        return CanopyPhase.RIPENING
    if crop_day.stage is GrowthStage.MID or crop_day.expected_ndvi >= MIN_GROWN_NDVI:
        return CanopyPhase.GROWN
    return CanopyPhase.SMALL if crop_day.stage in EARLY_STAGES else CanopyPhase.RIPENING


def has_collapsed_early(calendar: CropCalendar, day: date, ndvi: float) -> bool:
    """Return whether ndvi is far too low for ripening to explain it so long before the harvest."""
    harvest_date = calendar.harvest_date
    if harvest_date is None or (harvest_date - day).days <= MAX_EARLY_RIPENING_DAYS:
        return False
    return ndvi <= calendar.get_crop_day(day).expected_ndvi - MIN_COLLAPSE_NDVI_DEFICIT


def classify_observed_phase(calendar: CropCalendar, day: date, ndvi: float) -> CanopyPhase:
    """Return the calendar's phase, corrected for a crop whose ndvi is ahead of it."""
    phase, stage = get_canopy_phase(calendar, day), calendar.get_crop_day(day).stage
    if calendar.crop.is_perennial:
        return phase
    if stage is GrowthStage.DEVELOPMENT and ndvi >= MIN_GROWN_NDVI:
        return CanopyPhase.GROWN
    if stage is GrowthStage.LATE and ndvi <= INDEX_SCALES[IndexName.NDVI].healthy:
        return (
            CanopyPhase.GROWN if has_collapsed_early(calendar, day, ndvi) else CanopyPhase.RIPENING
        )
    return phase
