"""The crop table. Its sources are named in data/crops.yaml."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from importlib.resources import files
from typing import Literal

import yaml
from pydantic import TypeAdapter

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
class CrownGrowth:
    # The crown's width at planting, as a share of a grown plant's.
    planting_share: float
    full_size_years: float


@dataclass(frozen=True)
class Crop:
    code: str
    group: CropGroup
    stage_days: tuple[int, int, int, int]
    stage_source: Literal["fao56_india", "iit_bombay", "fao56_abroad", "borrowed", "evergreen"]
    # Initial, mid-season and end of the late stage.
    kc: tuple[float, float, float]
    root_depth_m: float
    # The share of the available water that the crop takes without stress (p in FAO-56).
    depletion_fraction: float
    coefficients_borrowed_from: str | None = None
    is_transplanted: bool = False
    is_paddy: bool = False
    # Needs water until the last harvest, so it has no drying period.
    is_picked_green: bool = False
    can_ratoon: bool = False
    # The month in which a perennial's annual curve starts, in the northern hemisphere.
    cycle_start_month: int | None = None
    # Set for every perennial.
    crown_growth: CrownGrowth | None = None

    @property
    def is_perennial(self) -> bool:
        return self.cycle_start_month is not None

    @property
    def name(self) -> str:
        """The English name."""
        return self.code.replace("_", " ").capitalize()


def load_crops() -> Mapping[str, Crop]:
    text = files("neerbhoomi.agronomy").joinpath("data/crops.yaml").read_text(encoding="utf-8")
    crops = TypeAdapter(list[Crop]).validate_python(yaml.safe_load(text))
    return {crop.code: crop for crop in crops}


CROPS = load_crops()
