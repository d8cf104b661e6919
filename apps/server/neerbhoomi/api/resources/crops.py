from functools import cache

from neerbhoomi.agronomy.crops import (
    CROPS,
    MAX_DURATION_DAYS,
    MIN_DURATION_DAYS,
    Crop,
    CropGroup,
)
from neerbhoomi.agronomy.durations import list_regional_durations
from neerbhoomi.agronomy.growth import TABLE_STAGES, GrowthStage
from neerbhoomi.api.routing import Router
from neerbhoomi.infrastructure.schema import CamelModel, Page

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


class CropResponse(CamelModel):
    """The default duration is that of the first of regionalDurations that matches the field."""

    code: str
    name: str
    group: CropGroup
    stages: list[CropStage]
    root_depth_m: float
    is_transplanted: bool
    is_perennial: bool
    can_ratoon: bool
    regional_durations: list[CropRegionalDuration]
    min_duration_days: int = MIN_DURATION_DAYS
    max_duration_days: int = MAX_DURATION_DAYS
    has_indian_stages: bool
    has_borrowed_coefficients: bool


class CropList(Page[CropResponse]):
    pass


@cache
def build_crop_response(crop: Crop) -> CropResponse:
    kc_initial, kc_mid, kc_end = crop.kc
    stages = zip(TABLE_STAGES, crop.stage_days, (kc_initial, kc_mid, kc_mid, kc_end), strict=True)
    return CropResponse(
        code=crop.code,
        name=crop.name,
        group=crop.group,
        stages=[CropStage(name=name, days=days, kc=kc) for name, days, kc in stages if days],
        root_depth_m=crop.root_depth_m,
        is_transplanted=crop.is_transplanted,
        is_perennial=crop.is_perennial,
        can_ratoon=crop.can_ratoon,
        regional_durations=[
            CropRegionalDuration.model_validate(item) for item in list_regional_durations(crop)
        ],
        has_indian_stages=crop.stage_source in ("fao56_india", "iit_bombay"),
        has_borrowed_coefficients=crop.coefficients_borrowed_from is not None,
    )


@router.route("GET", "/crops")
def list_crops() -> CropList:
    """The crops that farmers ask about most come first."""
    return CropList(items=[build_crop_response(crop) for crop in CROPS.values()])
