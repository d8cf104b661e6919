"""Search of the STAC catalogue."""

import logging
from collections.abc import Iterator
from datetime import date
from typing import Annotated, Any, Literal

import requests
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, FiniteFloat
from shapely.errors import ShapelyError
from shapely.geometry import shape

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.providers.copernicus.products import Band, BandFile, Bounds, Product, TileGrid
from neerbhoomi.providers.copernicus.transport import fetch_json, get_origin
from neerbhoomi.providers.errors import ProviderError

COLLECTION = "sentinel-2-l2a"
PAGE_SIZE = 100
# A year of one square degree is about 10 pages.
MAX_PAGE_COUNT = 50

logger = logging.getLogger(__name__)


class StacLink(BaseModel):
    rel: str
    href: str
    method: str = "GET"
    body: dict[str, Any] = {}


class StacPage(BaseModel):
    features: list[dict[str, Any]]
    links: list[StacLink] = []


class StacAsset(BaseModel):
    url: str = Field(validation_alias=AliasPath("alternate", "https", "href"))
    byte_count: int = Field(alias="file:size", gt=0, lt=2**30)
    # The offset is read from the item, since neither date nor version tells whether there is one.
    scale: float = Field(0.0001, alias="raster:scale", gt=0, le=1)
    offset: float = Field(0, alias="raster:offset", ge=-1, le=1)
    projection: str = Field(alias="proj:code", pattern=r"^EPSG:32[67](0[1-9]|[1-5]\d|60)$")
    transform: Annotated[list[FiniteFloat], Field(alias="proj:transform", min_length=6)]


class StacProperties(BaseModel):
    acquired_at: AwareDatetime = Field(alias="datetime")
    processing_version: FiniteFloat = Field(0, alias="processing:version")
    processed_at: AwareDatetime | None = Field(None, alias="processing:datetime")


class StacGeometry(BaseModel):
    type: Literal["Polygon", "MultiPolygon"]
    coordinates: list[Any]


class StacItem(BaseModel):
    id: str
    geometry: StacGeometry
    properties: StacProperties
    assets: dict[str, Any]


def convert_item(feature: dict[str, Any]) -> Product:
    item = StacItem.model_validate(feature)
    assets = {band: StacAsset.model_validate(item.assets.get(band)) for band in Band}
    red = assets[Band.RED]
    return Product(
        id=item.id,
        acquired_at=item.properties.acquired_at,
        processing_version=item.properties.processing_version,
        processed_at=item.properties.processed_at or item.properties.acquired_at,
        footprint_wkt=shape(item.geometry.model_dump()).wkt,
        grid=TileGrid(
            epsg_code=int(red.projection.removeprefix("EPSG:")),
            west=red.transform[2],
            north=red.transform[5],
        ),
        files={
            band: BandFile.model_validate(asset, from_attributes=True)
            for band, asset in assets.items()
        },
    )


def iterate_features(stac_url: str, bounds: Bounds, first_date: date) -> Iterator[dict[str, Any]]:
    search = {
        "collections": [COLLECTION],
        "bbox": list(bounds),
        "datetime": f"{first_date}T00:00:00Z/{get_current_time().date()}T23:59:59Z",
        "limit": PAGE_SIZE,
    }
    request = requests.Request("POST", f"{stac_url}/search", json=search)
    for _ in range(MAX_PAGE_COUNT):
        page = fetch_json(request, StacPage)
        yield from page.features
        link = next((link for link in page.links if link.rel == "next"), None)
        if link is None:
            return
        if get_origin(link.href) != get_origin(stac_url):
            raise ProviderError("the next page is not at the origin of COPERNICUS_STAC_URL")
        body = search | link.body if link.method == "POST" else None
        request = requests.Request(link.method, link.href, json=body)
    raise ProviderError(f"the catalogue sent more than {MAX_PAGE_COUNT} pages")


def search_catalogue(stac_url: str, bounds: Bounds, first_date: date) -> list[Product]:
    """Return the usable products. One malformed item must not withhold all the others."""
    products = []
    invalid_count = 0
    for feature in iterate_features(stac_url, bounds, first_date):
        try:
            products.append(convert_item(feature))
        except (ValueError, TypeError, LookupError, ShapelyError) as error:
            logger.warning("STAC item %r is invalid: %s", feature.get("id"), error)
            invalid_count += 1
    if invalid_count and not products:
        raise ProviderError(f"all {invalid_count} STAC items are invalid")
    return products
