from typing import Annotated

from pydantic import Field, StringConstraints

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.api.routing import Router
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.gazetteer.search import search_places
from neerbhoomi.gazetteer.soil import suggest_soil
from neerbhoomi.infrastructure.schema import CamelModel, Page

router = Router("places")


class PlaceQuery(CamelModel):
    # Long enough for a pasted map link.
    q: Annotated[str, StringConstraints(max_length=500)]


class PlaceResponse(CamelModel):
    name: str
    district: str
    state: str
    lat: float
    lon: float
    is_precise: bool


class PlacePage(Page[PlaceResponse]):
    pass


class SoilQuery(CamelModel):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]


class SoilSuggestion(CamelModel):
    soil_type: SoilType | None
    district: str | None
    state: str | None


@router.route("GET", "/places")
def list_places(query: PlaceQuery) -> PlacePage:
    """q is an address, a map link, a PIN code, coordinates or a plus code."""
    return PlacePage(items=[PlaceResponse.model_validate(item) for item in search_places(query.q)])


@router.route("GET", "/soil")
def get_soil_suggestion(query: SoilQuery) -> SoilSuggestion:
    """All properties are null outside India."""
    region = find_region(query.lat, query.lon)
    if region is None:
        return SoilSuggestion(soil_type=None, district=None, state=None)
    return SoilSuggestion(
        soil_type=suggest_soil(region), district=region.district, state=region.state
    )
