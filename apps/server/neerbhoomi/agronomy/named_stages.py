"""The growth stages by which farmers describe the most asked crops."""

from datetime import date, timedelta
from enum import StrEnum

from neerbhoomi.agronomy.durations import get_regional_duration
from neerbhoomi.agronomy.growth import TABLE_STAGES, CropCalendar, GrowthStage

# The days of the critical stages are those of a timely crop in the Gangetic plain.
REFERENCE_LATITUDE_DEG = 26


class NamedStage(StrEnum):
    """The values are stage codes of the knowledge base."""

    CROWN_ROOT = "crown_root"
    TILLERING = "tillering"
    JOINTING = "jointing"
    PANICLE_INITIATION = "panicle_initiation"
    HEADING = "heading"
    KNEE_HIGH = "knee_high"
    TASSELLING = "tasselling"
    BRANCHING = "branching"
    GRAND_GROWTH = "grand_growth"
    BUDDING = "budding"
    FLOWERING = "flowering"
    PEGGING = "pegging"
    BUNCH_EMERGENCE = "bunch_emergence"
    GRAIN_FILLING = "grain_filling"
    POD_FILLING = "pod_filling"
    BOLL_DEVELOPMENT = "boll_development"
    FRUIT_DEVELOPMENT = "fruit_development"
    TUBER_INITIATION = "tuber_initiation"
    TUBER_BULKING = "tuber_bulking"
    BULB_FORMATION = "bulb_formation"
    BULB_ENLARGEMENT = "bulb_enlargement"


STAGE_BY_CODE: dict[str, GrowthStage | NamedStage] = {
    **{stage.value: stage for stage in GrowthStage},
    **{stage.value: stage for stage in NamedStage},
}


def compute_stage_start(calendar: CropCalendar, start_pct: int) -> date:
    return calendar.sowing_date + timedelta(days=round(calendar.duration_days * start_pct / 100))


def find_stage_start(calendar: CropCalendar, stage: NamedStage) -> date | None:
    """Return None for a crop without stage."""
    start_pct = calendar.crop.stage_starts_pct.get(stage)
    return None if start_pct is None else compute_stage_start(calendar, start_pct)


def compute_critical_dates(calendar: CropCalendar) -> dict[str, date]:
    """Return the date of each critical stage by its code. A perennial has none."""
    scale = calendar.duration_days / get_regional_duration(calendar.crop, REFERENCE_LATITUDE_DEG)
    return {
        item.stage: calendar.sowing_date + timedelta(days=round(scale * item.day))
        for item in calendar.crop.critical_stages
        if item.day is not None
    }


def find_critical_stage(calendar: CropCalendar, day: date) -> GrowthStage | NamedStage | None:
    code_by_date = {item: code for code, item in compute_critical_dates(calendar).items()}
    return STAGE_BY_CODE.get(code_by_date.get(day, ""))


def get_shown_stage(calendar: CropCalendar, day: date) -> GrowthStage | NamedStage:
    """Return the crop's own stage on day, or the FAO-56 stage for a crop without such a list."""
    table_stage = calendar.get_crop_day(day).stage
    start_pct_by_stage = calendar.crop.stage_starts_pct
    if not start_pct_by_stage or table_stage not in TABLE_STAGES:
        return table_stage
    started_stages = [
        STAGE_BY_CODE[code]
        for code, pct in start_pct_by_stage.items()
        if compute_stage_start(calendar, pct) <= day
    ]
    return started_stages[-1] if started_stages else GrowthStage.INITIAL
