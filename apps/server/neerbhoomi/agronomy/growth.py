"""A crop's stage, Kc and root depth on each day, from the tables alone."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from enum import StrEnum
from functools import cached_property, lru_cache
from itertools import accumulate
from typing import NamedTuple

from neerbhoomi.agronomy.crops import Crop, Pruning, PruningKind
from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.agronomy.orchards import (
    MIN_BEARING_CROWN_FRACTION,
    MIN_TABLE_CROWN_FRACTION,
    compute_crown_fraction,
)

INITIAL_ROOT_DEPTH_M = 0.3
DRYING_DAYS = 10
PADDY_DRYING_DAYS = 14
# A drought-tolerant crop ripens on stored water. A late watering only delays its harvest.
TOLERANT_DRYING_FRACTION = 0.2
# Kc min of FAO-56.
BARE_SOIL_KC = 0.15
BARE_SOIL_NDVI = 0.18
# Kc ini of FAO-56 for infrequent wetting.
FALLOW_KC = 0.3
# Further north, vines go dormant in winter and are pruned once.
MIN_DORMANCY_LATITUDE_DEG = 26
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


def scale_to_crown(grown_day: CropDay, crown_fraction: float) -> CropDay:
    """Return grown_day for smaller plants. Kc and root depth are those of the watered ground.

    Scaling by the crown's width reproduces the citrus rows of FAO-56 Tables 12 and 22.
    """
    if crown_fraction == 1:
        return grown_day
    table_fraction = max(MIN_TABLE_CROWN_FRACTION, crown_fraction)
    return grown_day._replace(
        kc=interpolate_value(BARE_SOIL_KC, grown_day.kc, table_fraction),
        root_depth_m=interpolate_value(
            INITIAL_ROOT_DEPTH_M, grown_day.root_depth_m, table_fraction
        ),
        expected_ndvi=interpolate_value(BARE_SOIL_NDVI, grown_day.expected_ndvi, crown_fraction**2),
    )


@lru_cache(maxsize=256)
def list_crop_days(
    crop: Crop, duration_days: int, pruning: Pruning | None = None, *, is_soil_shallow: bool = False
) -> tuple[CropDay, ...]:
    """Return every day of the season, or of the cycle after pruning, and then one mature day."""
    if is_soil_shallow:
        crop = replace(crop, root_depth_m=crop.shallow_root_depth_m)
    if pruning:
        crop = replace(crop, stage_days=pruning.stage_days, kc=pruning.kc)
    day_numbers = range(1, duration_days + 2)
    return tuple(compute_crop_day(crop, duration_days, number) for number in day_numbers)


def count_days_since_anniversary(event_date: date, day: date) -> int:
    return (day - event_date).days % DAYS_PER_YEAR


@dataclass(frozen=True)
class CropCalendar:
    """A crop on calendar dates. A perennial repeats an annual curve, scaled to its size."""

    crop: Crop
    sowing_date: date
    duration_days: int
    latitude_deg: float = 0
    is_soil_shallow: bool = False
    # The farmer's dates, which repeat every year and replace the crop's usual ones.
    pruning_dates: Mapping[PruningKind, date | None] = field(default_factory=dict)
    rest_start_date: date | None = None
    # From this date on the field is bare, as it was before sowing.
    end_date: date | None = None

    @cached_property
    def _crop_days(self) -> tuple[CropDay, ...]:
        duration_days = DAYS_PER_YEAR if self.crop.is_perennial else self.duration_days
        return list_crop_days(self.crop, duration_days, is_soil_shallow=self.is_soil_shallow)

    @property
    def max_root_depth_m(self) -> float:
        return self._crop_days[-1].root_depth_m

    @property
    def harvest_date(self) -> date | None:
        """The expected harvest. None for a perennial and for an ended season."""
        if self.crop.is_perennial or self.end_date:
            return None
        return self.sowing_date + timedelta(days=self.duration_days)

    @cached_property
    def irrigation_end_date(self) -> date | None:
        """The first date on which the crop needs no more water. None for a perennial."""
        if self.harvest_date is None or self.crop.is_picked_green:
            return self.harvest_date
        drying_days = PADDY_DRYING_DAYS if self.crop.is_paddy else DRYING_DAYS
        if self.crop.is_drought_tolerant:
            drying_days = round(TOLERANT_DRYING_FRACTION * self.duration_days)
        return self.harvest_date - timedelta(days=drying_days)

    def has_ended_by(self, day: date) -> bool:
        return self.end_date is not None and day >= self.end_date

    def has_irrigation_ended_by(self, day: date) -> bool:
        return self.irrigation_end_date is not None and day >= self.irrigation_end_date

    def has_crop_on(self, day: date) -> bool:
        return day >= self.sowing_date and not self.has_ended_by(day)

    def get_crop_day(self, day: date) -> CropDay:
        age = day - self.sowing_date
        if not self.has_crop_on(day):
            return self._crop_days[0]._replace(stage=GrowthStage.NOT_SOWN, kc=FALLOW_KC)
        if month := self.crop.cycle_start_month:
            day_index = count_days_since_anniversary(date(day.year, month, 1), day)
            grown_day = self._find_pruned_day(day) or self._crop_days[day_index]
            return scale_to_crown(grown_day, compute_crown_fraction(self.crop, age))
        return self._crop_days[min(age.days, self.duration_days)]

    def find_pruning_date(self, pruning: Pruning, year: int) -> date | None:
        is_northern = self.latitude_deg >= MIN_DORMANCY_LATITUDE_DEG
        usual_day = pruning.northern_day if is_northern else pruning.day
        usual_date = date.fromisoformat(f"{year}-{usual_day}") if usual_day else None
        return self.pruning_dates.get(pruning.kind) or usual_date

    def find_rest_start_date(self, day: date) -> date | None:
        """Return a start of the yearly rest, or None if the crop needs none at its age on day."""
        crown_fraction = compute_crown_fraction(self.crop, day - self.sowing_date)
        if self.crop.rest_period is None or crown_fraction < MIN_BEARING_CROWN_FRACTION:
            return None
        usual_date = date.fromisoformat(f"{day.year}-{self.crop.rest_period.start}")
        return self.rest_start_date or usual_date

    def find_rest_end_date(self, day: date) -> date | None:
        """Return the first date after the rest that includes day, if there is such a rest."""
        period = self.crop.rest_period
        if period is None or (start_date := self.find_rest_start_date(day)) is None:
            return None
        remaining_days = period.day_count - count_days_since_anniversary(start_date, day)
        return day + timedelta(days=remaining_days) if remaining_days > 0 else None

    def needs_water_on(self, day: date) -> bool:
        """Return whether the crop is growing on day, and neither resting nor left to dry."""
        is_drying = self.has_irrigation_ended_by(day)
        return self.has_crop_on(day) and not is_drying and not self.find_rest_end_date(day)

    def _find_pruned_day(self, day: date) -> CropDay | None:
        """Return day on the curve of the latest pruning, whose last day holds until the next."""
        pruning_by_age = {
            count_days_since_anniversary(pruning_date, day): pruning
            for pruning in self.crop.prunings
            if (pruning_date := self.find_pruning_date(pruning, day.year))
        }
        if not pruning_by_age:
            return None
        age_days = min(pruning_by_age)
        pruning = pruning_by_age[age_days]
        day_count = sum(pruning.stage_days)
        days = list_crop_days(self.crop, day_count, pruning, is_soil_shallow=self.is_soil_shallow)
        return days[min(age_days, day_count - 1)]
