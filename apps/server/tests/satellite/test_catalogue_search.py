from datetime import date

import pytest
from flask import Response, jsonify

from neerbhoomi.providers.copernicus.products import Band, Bounds
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi_dev.copernicus_server import run_copernicus_server
from tests.fixtures.satellite import START_TIME


def search_products(pipeline):
    return pipeline.client.search_products(Bounds(75, 30, 76, 31), date(2026, 12, 1))


def test_search_follows_next_links(pipeline):
    pipeline.server.page_size = 2
    expected_ids = [pipeline.publish_product(days_ago)["id"] for days_ago in (0, 5, 10)]

    assert [product.id for product in search_products(pipeline)] == expected_ids


def test_search_requests_no_token(pipeline):
    search_products(pipeline)

    assert pipeline.server.list_requests("/token") == []


def test_endless_paging_is_an_error(pipeline):
    pipeline.server.intercept = lambda request: jsonify(
        features=[], links=[{"rel": "next", "href": request.url}]
    )

    with pytest.raises(ProviderError, match="more than 50 pages"):
        search_products(pipeline)


def test_next_link_to_another_origin_is_not_followed(pipeline):
    with run_copernicus_server() as other_server:
        links = [{"rel": "next", "href": f"{other_server.origin}/v1/search"}]
        pipeline.server.intercept = lambda request: jsonify(features=[], links=links)
        with pytest.raises(ProviderError):
            search_products(pipeline)

    assert other_server.requests == []


def test_offset_is_optional_before_baseline_4(pipeline):
    item = pipeline.publish_product()
    item["properties"]["processing:version"] = "02.14"
    del item["assets"][Band.NIR]["raster:offset"]

    files = search_products(pipeline)[0].files

    assert (files[Band.RED].offset, files[Band.NIR].offset) == (-0.1, 0)


@pytest.mark.parametrize(
    "statement", [{"bands": [{"raster:offset": -0.1}]}, {"raster:bands": [{"offset": -0.1}]}]
)
def test_offset_is_read_from_the_band(pipeline, statement):
    asset = pipeline.publish_product()["assets"][Band.RED]
    del asset["raster:offset"]
    asset.update(statement)

    assert search_products(pipeline)[0].files[Band.RED].offset == -0.1


@pytest.mark.parametrize("version", ["04.00", None])
def test_item_that_omits_a_needed_offset_is_refused(pipeline, version):
    item = pipeline.publish_product()
    item["properties"]["processing:version"] = version
    del item["assets"][Band.RED]["raster:offset"]

    with pytest.raises(ProviderError, match="invalid"):
        search_products(pipeline)


@pytest.mark.parametrize("name", ["processing:version", "processing:datetime"])
def test_invalid_optional_property_keeps_its_item(pipeline, name):
    item = pipeline.publish_product()
    item["properties"][name] = "unknown"

    assert search_products(pipeline)[0].id == item["id"]


def test_invalid_feature_and_unused_link_keep_their_page(pipeline):
    item = pipeline.publish_product()
    pipeline.server.intercept = lambda request: jsonify(
        features=[None, item], links=[{"rel": "root"}]
    )

    assert search_products(pipeline)[0].id == item["id"]


def test_unknown_platform_is_accepted(pipeline):
    pipeline.publish_product()["properties"]["platform"] = "sentinel-2d"

    assert len(search_products(pipeline)) == 1


def test_malformed_item_does_not_withhold_the_others(pipeline):
    del pipeline.publish_product()["assets"][Band.SWIR]
    valid_item = pipeline.publish_product(5)

    assert [product.id for product in search_products(pipeline)] == [valid_item["id"]]


@pytest.mark.parametrize("body", ["<html>", "[]", '{"features": 1}', '{"features": [{"id": 1}]}'])
def test_malformed_reply_is_an_error(pipeline, body):
    pipeline.server.intercept = lambda request: Response(body)

    with pytest.raises(ProviderError):
        search_products(pipeline)


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({"Retry-After": "30"}, 30),
        ({"X-RateLimit-Reset": "10, 45"}, 45),
        ({"X-RateLimit-Reset": str(START_TIME.timestamp() + 90)}, 90),
        ({"Retry-After": "999999"}, 3_600),
        ({"Retry-After": "nan"}, 60),
        ({}, 60),
    ],
)
def test_429_reports_its_delay(pipeline, headers, expected_seconds):
    pipeline.server.intercept = lambda request: Response(status=429, headers=headers)

    with pytest.raises(ProviderRateLimitError) as error:
        search_products(pipeline)

    assert error.value.retry_after_seconds == expected_seconds
