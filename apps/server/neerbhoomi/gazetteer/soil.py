"""The soil that is suggested for a position: the commonest farm soil of its district."""

from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, TypeAdapter

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.gazetteer.regions import Region

SOIL_TABLE_PATH = Path(__file__).parent / "data" / "soils.yaml"


class StateSoils(BaseModel):
    default: SoilType
    districts: dict[SoilType, list[str]] = {}


@cache
def load_soil_table() -> dict[str, StateSoils]:
    content = yaml.safe_load(SOIL_TABLE_PATH.read_bytes())
    return TypeAdapter(dict[str, StateSoils]).validate_python(content)


def suggest_soil(region: Region) -> SoilType:
    state = load_soil_table()[region.state]
    overrides = (soil for soil, names in state.districts.items() if region.district in names)
    return next(overrides, state.default)
