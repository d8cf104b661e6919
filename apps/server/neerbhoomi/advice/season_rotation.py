"""The crop that usually follows a field's current one."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import pairwise

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_sowing_periods

# From a winter crop's harvest in March to the monsoon.
MAX_FALLOW = timedelta(days=120)
# The rotations with wheat and mustard end at about this latitude.
MIN_NORTHERN_LATITUDE_DEG = 18


def list_candidates(field: Field, seasons: Sequence[Season]) -> list[str]:
    """Return what has followed a harvest of the crop on this field, and then the usual crops."""
    crop = CROPS[seasons[0].crop_code]
    own_codes = [
        newer.crop_code
        for newer, older in pairwise(seasons)
        if older.crop_code == crop.code and older.is_harvested
    ]
    is_southern = field.centroid_lat < MIN_NORTHERN_LATITUDE_DEG
    return [*own_codes, *(crop.southern_next_crops if is_southern else ()), *crop.next_crops]


def can_sow_soon(crop_code: str, state_name: str | None, today: date) -> bool:
    periods = list_sowing_periods(load_knowledge_base().crops[crop_code], state_name, today)
    return periods[0].start_date - today <= MAX_FALLOW


def suggest_next_crop(field: Field, seasons: Sequence[Season]) -> str | None:
    """Return the first candidate whose sowing time is near. seasons start with the current one."""
    region, today = find_region(field.centroid_lat, field.centroid_lon), field.get_local_date()
    state_name = region.state if region else None
    codes = list_candidates(field, seasons)
    return next((code for code in codes if can_sow_soon(code, state_name, today)), None)
