"""A crop's stage, Kc and root depth on each day, from the tables alone."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import cached_property, lru_cache
from itertools import accumulate
from typing import NamedTuple

from neerbhoomi.agronomy.crops import Crop
from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.agronomy.orchards import MIN_TABLE_CROWN_SHARE, compute_crown_share

INITIAL_ROOT_DEPTH_M = 0.3
DRYING_DAYS = 10
PADDY_DRYING_DAYS = 14
# Kc min of FAO-56.
BARE_SOIL_KC = 0.15
BARE_SOIL_NDVI = 0.18
# Kc = 1.25 NDVI + 0.2, the generic relation of NASA's SIMS.
KC_PER_NDVI = 1.25
KC_AT_ZERO_NDVI = 0.2


class GrowthStage(StrEnum):
    NOT_SOWN = "not_sown"
    INITIAL = "initial"
    DEVELOPMENT = "development"
    MID = "mid"
    LATE = "late"
    # The crop's duration has passed.
    MATURE = "mature"


TABLE_STAGES = (GrowthStage.INITIAL, GrowthStage.DEVELOPMENT, GrowthStage.MID, GrowthStage.LATE)
EARLY_STAGES = frozenset({GrowthStage.NOT_SOWN, GrowthStage.INITIAL, GrowthStage.DEVELOPMENT})


class CropDay(NamedTuple):
    stage: GrowthStage
    kc: float
    root_depth_m: float
    # What a healthy stand shows.
    expected_ndvi: float


def convert_kc_to_ndvi(kc: float) -> float:
    return max(BARE_SOIL_NDVI, (kc - KC_AT_ZERO_NDVI) / KC_PER_NDVI)


def interpolate_value(start: float, end: float, fraction: float) -> float:
    return start + (end - start) * min(1, fraction)


def compute_crop_day(crop: Crop, duration_days: int, day_number: int) -> CropDay:
    """Return day_number, 1 on the sowing date, with the stages scaled to duration_days.

    Kc follows FAO-56 equation 66. Roots reach their full depth at the start of mid-season.
    """
    scale = duration_days / sum(crop.stage_days)
    initial_end, development_end, mid_end, _ = (
        round(days * scale) for days in accumulate(crop.stage_days)
    )
    kc_initial, kc_mid, kc_end = crop.kc
    ndvi_initial, ndvi_mid, ndvi_end = map(convert_kc_to_ndvi, crop.kc)
    root_depth_m = crop.root_depth_m
    if not crop.is_perennial:
        # An annual crop's initial Kc is evaporation from soil or standing water, not leaves.
        ndvi_initial = BARE_SOIL_NDVI
        root_fraction = (day_number - 1) / development_end
        root_depth_m = interpolate_value(INITIAL_ROOT_DEPTH_M, root_depth_m, root_fraction)

    if day_number <= initial_end:
        return CropDay(GrowthStage.INITIAL, kc_initial, root_depth_m, ndvi_initial)
    if day_number <= development_end:
        fraction = (day_number - initial_end) / (development_end - initial_end)
        kc = interpolate_value(kc_initial, kc_mid, fraction)
        ndvi = interpolate_value(ndvi_initial, ndvi_mid, fraction)
        return CropDay(GrowthStage.DEVELOPMENT, kc, root_depth_m, ndvi)
    if day_number <= mid_end:
        return CropDay(GrowthStage.MID, kc_mid, root_depth_m, ndvi_mid)
    if day_number <= duration_days:
        fraction = (day_number - mid_end) / (duration_days - mid_end)
        kc = interpolate_value(kc_mid, kc_end, fraction)
        ndvi = interpolate_value(ndvi_mid, ndvi_end, fraction)
        return CropDay(GrowthStage.LATE, kc, root_depth_m, ndvi)
    return CropDay(GrowthStage.MATURE, kc_end, root_depth_m, ndvi_end)


def scale_to_crown(grown_day: CropDay, crown_share: float) -> CropDay:
    """Return grown_day for smaller plants. Kc and root depth are those of the watered ground.

    Scaling by the crown's width reproduces the citrus rows of FAO-56 Tables 12 and 22.
    """
    if crown_share == 1:
        return grown_day
    table_share = max(MIN_TABLE_CROWN_SHARE, crown_share)
    return grown_day._replace(
        kc=interpolate_value(BARE_SOIL_KC, grown_day.kc, table_share),
        root_depth_m=interpolate_value(INITIAL_ROOT_DEPTH_M, grown_day.root_depth_m, table_share),
        expected_ndvi=interpolate_value(BARE_SOIL_NDVI, grown_day.expected_ndvi, crown_share**2),
    )


@lru_cache(maxsize=256)
def list_crop_days(crop: Crop, duration_days: int) -> tuple[CropDay, ...]:
    """Return every day of the season, followed by one mature day."""
    day_numbers = range(1, duration_days + 2)
    return tuple(compute_crop_day(crop, duration_days, number) for number in day_numbers)


@dataclass(frozen=True)
class CropCalendar:
    """A crop on calendar dates. A perennial repeats an annual curve, scaled to its size."""

    crop: Crop
    sowing_date: date
    duration_days: int

    @cached_property
    def _crop_days(self) -> tuple[CropDay, ...]:
        duration_days = DAYS_PER_YEAR if self.crop.is_perennial else self.duration_days
        return list_crop_days(self.crop, duration_days)

    @property
    def harvest_date(self) -> date | None:
        if self.crop.is_perennial:
            return None
        return self.sowing_date + timedelta(days=self.duration_days)

    @cached_property
    def irrigation_end_date(self) -> date | None:
        """The first date on which the crop needs no more water. None for a perennial."""
        if self.harvest_date is None or self.crop.is_picked_green:
            return self.harvest_date
        drying_days = PADDY_DRYING_DAYS if self.crop.is_paddy else DRYING_DAYS
        return self.harvest_date - timedelta(days=drying_days)

    def get_crop_day(self, day: date) -> CropDay:
        age = day - self.sowing_date
        if age.days < 0:
            return self._crop_days[0]._replace(stage=GrowthStage.NOT_SOWN)
        if month := self.crop.cycle_start_month:
            grown_day = self._crop_days[(day - date(day.year, month, 1)).days % DAYS_PER_YEAR]
            return scale_to_crown(grown_day, compute_crown_share(self.crop, age))
        return self._crop_days[min(age.days, self.duration_days)]
