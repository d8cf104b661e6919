"""The crop records: data/crops/<code>.yaml holds everything that advice knows of one crop.

A figure whose attribute names no source is model-written.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from pathlib import Path
from typing import Literal

import yaml
from pydantic import ConfigDict, TypeAdapter, with_config

RECORD_DIRECTORY = Path(__file__).parent / "data/crops"
MIN_DURATION_DAYS = 40
MAX_DURATION_DAYS = 540


class CropGroup(StrEnum):
    CEREAL = "cereal"
    PULSE = "pulse"
    OILSEED = "oilseed"
    VEGETABLE = "vegetable"
    FRUIT = "fruit"
    COMMERCIAL = "commercial"


@dataclass(frozen=True)
class CropName:
    en: str
    hi: str
    ta: str


@dataclass(frozen=True)
class SowingWindow:
    """start and end are MM-DD. season and regions are codes of the knowledge base."""

    season: str
    start: str
    end: str
    # Empty for the states that no other window covers.
    regions: tuple[str, ...] = ()


@dataclass(frozen=True)
class RegionalDuration:
    """duration_days applies at min_latitude_deg or further from the equator."""

    min_latitude_deg: float
    duration_days: int


@dataclass(frozen=True)
class SeasonalDuration:
    """A crop sown from start to end (MM-DD) takes duration_pct of its regional duration."""

    start: str
    end: str
    duration_pct: int


@dataclass(frozen=True)
class CriticalStage:
    """A stage at which a water deficit costs most yield. stage is a code of the knowledge base."""

    stage: str
    # From sowing, in a season of the reference duration. None for a perennial.
    day: int | None = None


@dataclass(frozen=True)
class TemperatureLimit:
    """An air temperature at 2 m that harms the crop in stages, or in every stage if it is empty.

    stages are keys of stage_starts_pct, or FAO-56 stages for a crop that has none.
    """

    limit_c: float
    stages: tuple[str, ...] = ()


@dataclass(frozen=True)
class CrownGrowth:
    # The crown's width at planting, as a fraction of a grown plant's.
    planting_fraction: float
    full_size_years: float


@dataclass(frozen=True)
class Spacing:
    row_cm: float
    # None for a crop that is sown in a continuous row.
    plant_cm: float | None = None


@dataclass(frozen=True)
class RestPeriod:
    """The weeks without water that make a bearing tree flower. start is MM-DD."""

    start: str
    day_count: int


class PruningKind(StrEnum):
    FOUNDATION = "foundation"
    FRUIT = "fruit"


@dataclass(frozen=True)
class Pruning:
    """A yearly pruning, and the curve that follows it. day and northern_day are MM-DD."""

    kind: PruningKind
    day: str
    stage_days: tuple[int, int, int, int]
    kc: tuple[float, float, float]
    # None if vines that go dormant in winter do not get this pruning.
    northern_day: str | None = None


@with_config(ConfigDict(extra="forbid"))
@dataclass(frozen=True, eq=False)
class Crop:
    code: str
    # 1 for the crop that farmers ask about most.
    rank: int
    name: CropName
    # Other names and spellings, in any script.
    aliases: tuple[str, ...]
    group: CropGroup
    sowing_windows: tuple[SowingWindow, ...]
    spacing: Spacing
    # Initial, development, mid-season and late.
    stage_days: tuple[int, int, int, int]
    # FAO-56 Table 11 (an Indian row, a foreign row or that of a similar crop), IIT Bombay's water
    # balance model for Maharashtra, or one constant stage.
    stage_source: Literal["fao56_india", "fao56_abroad", "borrowed", "iit_bombay", "evergreen"]
    critical_stages: tuple[CriticalStage, ...]
    # Initial, mid-season and end of the late stage (FAO-56 Table 12).
    kc: tuple[float, float, float]
    # The midpoint and the lower value of FAO-56 Table 22.
    root_depth_m: float
    shallow_root_depth_m: float
    # The fraction of the available water that the crop takes without stress (p in Table 22).
    depletion_fraction: float
    # The crops that commonly follow it, the most common first, and those preferred in the south.
    next_crops: tuple[str, ...] = ()
    southern_next_crops: tuple[str, ...] = ()
    # Set for a crop that FAO-56 lacks.
    coefficients_borrowed_from: str | None = None
    # Furthest from the equator first. Where none applies, the duration is the sum of stage_days.
    regional_durations: tuple[RegionalDuration, ...] = ()
    seasonal_durations: tuple[SeasonalDuration, ...] = ()
    # The start of each stage that farmers name, in % of the duration.
    stage_starts_pct: Mapping[str, int] = field(default_factory=dict)
    # On a clear night the canopy is up to 4 °C colder than the air. The limit is therefore 3 °C
    # for tissue that is damaged at -1 °C (barley, maize, potato) and 2 °C for -2 °C (pea, lentil,
    # sunflower): FAO's Frost Protection, Table 4.5, as quoted second-hand.
    frost: TemperatureLimit | None = None
    # Where pollination starts to fail in AquaCrop: wheat, barley, maize, sorghum, soybean,
    # sunflower, tomato and cotton.
    heat: TemperatureLimit | None = None
    is_transplanted: bool = False
    is_paddy: bool = False
    is_legume: bool = False
    has_yellow_flowers: bool = False
    # Needs water until the last harvest, so it has no drying period.
    is_picked_green: bool = False
    can_ratoon: bool = False
    # Seed sown into moist soil roots deeper when it is left unwatered until this day.
    first_watering_day: int = 0
    # The days after planting on which seedlings or setts need wet topsoil to root.
    establishment_days: tuple[int, ...] = ()
    # Harvested dry, so a deficit in the late stage costs little yield.
    ripens_dry: bool = False
    # Frequent watering adds leaves and disease, not yield.
    is_drought_tolerant: bool = False
    # Falls over in strong wind when the soil is wet.
    can_lodge: bool = False
    # The month in which a perennial's annual curve starts, in the northern hemisphere.
    cycle_start_month: int | None = None
    # Set for every perennial, for orchards at the usual spacing.
    crown_growth: CrownGrowth | None = None
    # The circle under a grown tree's crown that holds its feeder roots, as in TNAU's coconut basin.
    basin_diameter_m: float | None = None
    rest_period: RestPeriod | None = None
    prunings: tuple[Pruning, ...] = ()

    @property
    def is_perennial(self) -> bool:
        return self.cycle_start_month is not None


def load_crops() -> Mapping[str, Crop]:
    records = [
        {"code": path.stem, **yaml.load(path.read_bytes(), yaml.CSafeLoader)}
        for path in RECORD_DIRECTORY.glob("*.yaml")
    ]
    crops = TypeAdapter(list[Crop]).validate_python(records)
    return {crop.code: crop for crop in sorted(crops, key=lambda crop: crop.rank)}


CROPS = load_crops()
