"""Search of the STAC catalogue."""

import logging
from collections.abc import Iterator
from datetime import date
from typing import Annotated, Any, Literal

import requests
from pydantic import (
    AliasChoices,
    AliasPath,
    AwareDatetime,
    BaseModel,
    Field,
    FiniteFloat,
    OnErrorOmit,
)
from shapely.errors import ShapelyError
from shapely.geometry import shape

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.providers.copernicus.products import Band, BandFile, Bounds, Product, TileGrid
from neerbhoomi.providers.copernicus.transport import fetch_json, get_origin
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.validation import NoneIfInvalid

COLLECTION = "sentinel-2-l2a"
PAGE_SIZE = 100
# A year of one square degree is about 10 pages.
MAX_PAGE_COUNT = 50
# 10 kB of an item's 71 kB.
INCLUDED_FIELDS = (
    "id",
    "geometry",
    "properties.datetime",
    "properties.processing:version",
    "properties.processing:datetime",
    *(f"assets.{band}" for band in Band),
)
# From this processing baseline on, pixel values include an offset.
FIRST_VERSION_WITH_OFFSET = 4

logger = logging.getLogger(__name__)


class StacLink(BaseModel):
    href: str
    method: str = "GET"
    body: dict[str, Any] = {}


class StacPage(BaseModel):
    features: list[OnErrorOmit[dict[str, Any]]]
    # Only the next link is validated, since no other is followed.
    links: list[OnErrorOmit[dict[str, Any]]] = []


def build_raster_alias(name: str) -> AliasChoices:
    """STAC 1.1 states a value on the band or else on the asset, and STAC 1.0 in raster:bands."""
    return AliasChoices(
        AliasPath("bands", 0, f"raster:{name}"),
        f"raster:{name}",
        AliasPath("raster:bands", 0, name),
    )


class StacAsset(BaseModel):
    url: str = Field(validation_alias=AliasPath("alternate", "https", "href"))
    byte_count: int = Field(alias="file:size", gt=0, lt=2**30)
    scale: float = Field(0.0001, validation_alias=build_raster_alias("scale"), gt=0, le=1)
    offset: float | None = Field(None, validation_alias=build_raster_alias("offset"), ge=-1, le=1)
    projection: str = Field(alias="proj:code", pattern=r"^EPSG:32[67](0[1-9]|[1-5]\d|60)$")
    transform: Annotated[list[FiniteFloat], Field(alias="proj:transform", min_length=6)]


class StacProperties(BaseModel):
    acquired_at: AwareDatetime = Field(alias="datetime")
    processing_version: NoneIfInvalid[FiniteFloat] = Field(None, alias="processing:version")
    processed_at: NoneIfInvalid[AwareDatetime] = Field(None, alias="processing:datetime")


class StacGeometry(BaseModel):
    type: Literal["Polygon", "MultiPolygon"]
    coordinates: list[Any]


class StacItem(BaseModel):
    id: str
    geometry: StacGeometry
    properties: StacProperties
    assets: dict[str, Any]


def convert_asset(band: Band, asset: StacAsset, version: float | None) -> BandFile:
    """Raise ValueError for a missing offset, which would turn an NDVI of 0.53 into 0.32."""
    has_offset = version is None or version >= FIRST_VERSION_WITH_OFFSET
    if asset.offset is None and has_offset and band is not Band.CLASSIFICATION:
        raise ValueError(f"{band} of processing:version {version} has no raster:offset")
    return BandFile(
        url=asset.url, byte_count=asset.byte_count, scale=asset.scale, offset=asset.offset or 0
    )


def convert_item(feature: dict[str, Any]) -> Product:
    item = StacItem.model_validate(feature)
    assets = {band: StacAsset.model_validate(item.assets.get(band)) for band in Band}
    red = assets[Band.RED]
    version = item.properties.processing_version
    return Product(
        id=item.id,
        acquired_at=item.properties.acquired_at,
        processing_version=version or 0,
        processed_at=item.properties.processed_at or item.properties.acquired_at,
        footprint_wkt=shape(item.geometry.model_dump()).wkt,
        grid=TileGrid(
            epsg_code=int(red.projection.removeprefix("EPSG:")),
            west=red.transform[2],
            north=red.transform[5],
        ),
        files={band: convert_asset(band, asset, version) for band, asset in assets.items()},
    )


def find_next_link(page: StacPage) -> StacLink | None:
    link = next((link for link in page.links if link.get("rel") == "next"), None)
    try:
        return StacLink.model_validate(link) if link else None
    except ValueError:
        raise ProviderError("the catalogue's next link is invalid") from None


def iterate_features(stac_url: str, bounds: Bounds, first_date: date) -> Iterator[dict[str, Any]]:
    search = {
        "collections": [COLLECTION],
        "bbox": list(bounds),
        "datetime": f"{first_date}T00:00:00Z/{get_current_time().date()}T23:59:59Z",
        "limit": PAGE_SIZE,
        "fields": {"include": INCLUDED_FIELDS},
    }
    request = requests.Request("POST", f"{stac_url}/search", json=search)
    for _ in range(MAX_PAGE_COUNT):
        page = fetch_json(request, StacPage)
        yield from page.features
        link = find_next_link(page)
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
