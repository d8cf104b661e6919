from functools import cache

from neerbhoomi.agronomy.crops import (
    CROPS,
    MAX_DURATION_DAYS,
    MIN_DURATION_DAYS,
    Crop,
    CropGroup,
    SowingWindow,
)
from neerbhoomi.agronomy.durations import list_regional_durations
from neerbhoomi.agronomy.growth import TABLE_STAGES, GrowthStage
from neerbhoomi.api.routing import Router
from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization.sentences import capitalize_first

router = Router("crops")


class CropStage(CamelModel):
    """kc is the value at the end of the stage."""

    name: GrowthStage
    days: int
    kc: float


class CropRegionalDuration(CamelModel):
    """durationDays applies at minLatitudeDeg or further from the equator."""

    min_latitude_deg: float
    duration_days: int


class CropSeasonalDuration(CamelModel):
    """start and end are MM-DD, and end precedes start in a period that spans the new year."""

    start: str
    end: str
    duration_pct: int


class CropSowingSeason(CamelModel):
    """start and end are MM-DD. Empty states stands for those that no other season lists."""

    season: str
    start: str
    end: str
    states: list[str]


class CropNames(CamelModel):
    en: str
    hi: str
    ta: str


class CropResponse(CamelModel):
    """The default duration is that of the first of regionalDurations that matches the field.

    For a sowing date in one of seasonalDurations it is durationPct of that, rounded down.
    """

    code: str
    name: str
    names: CropNames
    aliases: list[str]
    sowing_seasons: list[CropSowingSeason]
    group: CropGroup
    stages: list[CropStage]
    root_depth_m: float
    is_transplanted: bool
    is_perennial: bool
    can_ratoon: bool
    regional_durations: list[CropRegionalDuration]
    seasonal_durations: list[CropSeasonalDuration]
    min_duration_days: int = MIN_DURATION_DAYS
    max_duration_days: int = MAX_DURATION_DAYS
    has_indian_stages: bool
    has_borrowed_coefficients: bool


class CropList(Page[CropResponse]):
    pass


def build_sowing_season(window: SowingWindow) -> CropSowingSeason:
    regions = load_knowledge_base().regions
    states = [state for code in window.regions for state in regions[code].states]
    return CropSowingSeason(season=window.season, start=window.start, end=window.end, states=states)


@cache
def build_crop_response(crop: Crop) -> CropResponse:
    kc_initial, kc_mid, kc_end = crop.kc
    stages = zip(TABLE_STAGES, crop.stage_days, (kc_initial, kc_mid, kc_mid, kc_end), strict=True)
    names = CropNames(en=capitalize_first(crop.name.en), hi=crop.name.hi, ta=crop.name.ta)
    return CropResponse(
        code=crop.code,
        name=names.en,
        names=names,
        aliases=list(crop.aliases),
        sowing_seasons=[build_sowing_season(window) for window in crop.sowing_windows],
        group=crop.group,
        stages=[CropStage(name=name, days=days, kc=kc) for name, days, kc in stages if days],
        root_depth_m=crop.root_depth_m,
        is_transplanted=crop.is_transplanted,
        is_perennial=crop.is_perennial,
        can_ratoon=crop.can_ratoon,
        regional_durations=[
            CropRegionalDuration.model_validate(item) for item in list_regional_durations(crop)
        ],
        seasonal_durations=[
            CropSeasonalDuration.model_validate(item) for item in crop.seasonal_durations
        ],
        has_indian_stages=crop.stage_source in ("fao56_india", "iit_bombay"),
        has_borrowed_coefficients=crop.coefficients_borrowed_from is not None,
    )


@router.route("GET", "/crops")
def list_crops() -> CropList:
    """The crops that farmers ask about most come first."""
    return CropList(items=[build_crop_response(crop) for crop in CROPS.values()])
