from collections import Counter
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from neerbhoomi.fields.seasons import Planting, start_season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.jp2_reader import Jp2Band
from neerbhoomi.providers.copernicus.products import Band
from neerbhoomi.satellite import area_search, product_job, subscriptions
from neerbhoomi.satellite.history import load_scene_history
from neerbhoomi.satellite.quota import BACK_FILL_LIMIT, IMMEDIATE_SEARCH_LIMIT
from neerbhoomi_dev.builders import build_boundary, create_user
from neerbhoomi_dev.jp2_products import unproject_pixel
from tests.fixtures.satellite import TILE_GRID, list_ndvi_means, list_statuses

ONE_DAY = timedelta(days=1)


def test_field_is_measured_where_it_lies(pipeline):
    pipeline.publish_product(ndvi=lambda x, y: 0.2 + 0.2 * (x > 64) + 0.4 * (y > 64))
    fields = [pipeline.add_field(x, y) for y in (32, 96) for x in (32, 96)]

    pipeline.run_jobs()

    assert list(map(list_ndvi_means, fields)) == [[0.2], [0.4], [0.6], [0.8]]


def test_back_fill_reaches_to_the_sowing_date(pipeline):
    for days_ago, ndvi in ((11, 0.2), (10, 0.3), (0, 0.4)):
        pipeline.publish_product(days_ago, ndvi=ndvi)
    field = pipeline.add_field(days_since_sowing=10)

    pipeline.run_jobs()

    assert list_ndvi_means(field) == [0.3, 0.4]


def test_newest_clear_scene_comes_before_the_back_fill(pipeline):
    for days_ago in (10, 0, 5):
        pipeline.publish_product(days_ago, is_cloudy=days_ago == 0)
    field = pipeline.add_field()
    pipeline.search_areas()

    pipeline.process_product()
    pipeline.process_product()

    assert list_statuses(field) == ["pending", "ready", "cloudy"]


def test_first_scene_of_a_new_field_comes_before_other_back_fills(pipeline):
    for days_ago in (0, 5):
        pipeline.publish_product(days_ago)["geometry"] = build_boundary(
            unproject_pixel(TILE_GRID, 30, 30)
        )
    pipeline.publish_product(10)
    other_field, waiting_field = pipeline.add_field(30, 30), pipeline.add_field(90, 90)
    pipeline.search_areas()

    pipeline.process_product()
    pipeline.process_product()

    assert list_statuses(waiting_field) == ["ready"]
    assert list_statuses(other_field) == ["ready", "pending", "ready"]


def test_field_stays_pending_while_an_older_pass_may_be_clear(pipeline):
    pipeline.publish_product(5)
    pipeline.publish_product(0, is_cloudy=True)
    field = pipeline.add_field()
    pipeline.search_areas()

    pipeline.process_product()

    assert load_scene_history(field.current_season).status == "pending"


def test_fields_of_an_area_share_one_search(pipeline):
    pipeline.publish_product()
    pipeline.add_field(30, 30)
    pipeline.run_jobs()

    second_field = pipeline.add_field(90, 90)
    pipeline.run_jobs(after=timedelta(hours=3))

    assert list_statuses(second_field) == ["ready"]
    assert len(pipeline.server.list_requests("/v1/search")) == 1


def test_earlier_sowing_date_extends_the_search(pipeline):
    pipeline.publish_product(50)
    pipeline.add_field(days_since_sowing=10)
    pipeline.run_jobs()

    older_field = pipeline.add_field(days_since_sowing=60)
    pipeline.run_jobs()

    assert list_statuses(older_field) == ["ready"]


def test_daily_search_finds_new_and_late_products(pipeline):
    field = pipeline.add_field()
    pipeline.run_jobs()
    pipeline.publish_product(days_ago=4)
    pipeline.publish_product(days_ago=-1)

    pipeline.run_jobs(after=ONE_DAY)

    assert list_statuses(field) == ["ready", "ready"]


def test_measured_product_is_not_downloaded_again(pipeline):
    pipeline.publish_product()
    field = pipeline.add_field()
    pipeline.run_jobs()
    pipeline.server.requests.clear()

    pipeline.subscribe_field(field)
    pipeline.run_jobs(after=ONE_DAY)

    assert pipeline.server.list_requests("/files") == []


def test_cloudy_product_downloads_only_the_classification(pipeline):
    pipeline.publish_product(is_cloudy=True)
    pipeline.add_field()

    pipeline.run_jobs()

    bands = {item.path.rpartition("/")[2] for item in pipeline.server.list_requests("/files")}
    assert bands == {Band.CLASSIFICATION}


def test_each_block_is_decoded_once_for_all_fields(pipeline, monkeypatch):
    decode_counts = Counter()
    decode_block = Jp2Band.decode_block

    def count_decoding(band, *block):
        decode_counts[band, block] += 1
        return decode_block(band, *block)

    monkeypatch.setattr(Jp2Band, "decode_block", count_decoding)
    monkeypatch.setattr(product_job, "PAGE_SIZE", 2)
    pipeline.publish_product()
    for x in (32, 64, 96):
        for y in (96, 32, 64):
            pipeline.add_field(x, y)

    pipeline.run_jobs()

    assert list(decode_counts.values()) == [1] * (2 * 16 + 4 * 4)


def test_field_beyond_the_swath_edge_gets_no_scene(pipeline):
    pipeline.publish_product(data_width=62)
    inside_field, outside_field = pipeline.add_field(x=30), pipeline.add_field(x=64)

    pipeline.run_jobs()

    assert (list_statuses(inside_field), list_statuses(outside_field)) == (["ready"], [])


def test_field_across_the_tile_edge_is_measured_on_its_inner_part(pipeline):
    pipeline.publish_product()
    field = pipeline.add_field(x=125)

    pipeline.run_jobs()

    assert list_ndvi_means(field) == [0.7]


def test_field_outside_the_footprint_causes_no_download(pipeline):
    pipeline.publish_product()
    pipeline.add_field(x=300)

    pipeline.run_jobs()

    assert pipeline.server.list_requests("/files") == []


@pytest.mark.parametrize("widths", [(66, 128), (128, 66)])
def test_duplicate_with_more_coverage_is_kept(pipeline, widths):
    for width in widths:
        pipeline.publish_product(ndvi=0.8 if width == 128 else 0.4, data_width=width)
    field = pipeline.add_field()

    pipeline.run_jobs()

    assert list_ndvi_means(field) == [0.8]


@pytest.mark.parametrize(
    ("properties", "expected_ndvi"),
    [
        ({"processing:version": "05.13"}, 0.8),
        ({"processing:version": "05.11", "processing:datetime": "2027-01-09T00:00:00Z"}, 0.4),
        ({"processing:datetime": "2027-01-09T00:00:00Z"}, 0.8),
    ],
)
def test_later_duplicate_wins_by_version_and_then_time(pipeline, properties, expected_ndvi):
    pipeline.publish_product(ndvi=0.4)
    field = pipeline.add_field()
    pipeline.run_jobs()

    pipeline.publish_product(ndvi=0.8)["properties"].update(properties)
    pipeline.run_jobs(after=ONE_DAY)

    assert list_ndvi_means(field) == [expected_ndvi]


def test_closed_season_keeps_its_scenes_and_gets_no_more(pipeline):
    pipeline.publish_product(5)
    field = pipeline.add_field()
    closed_season = field.current_season
    pipeline.run_jobs()

    start_season(field, uuid4(), Planting("mustard", field.get_local_date()))
    pipeline.subscribe_field(field, has_new_zones=True)
    pipeline.publish_product(days_ago=-1, ndvi=0.2)
    pipeline.run_jobs(after=ONE_DAY)

    assert len(load_scene_history(closed_season).passes) == 1
    assert list_ndvi_means(field) == [0.2]


def test_later_sowing_date_removes_earlier_scenes(pipeline):
    pipeline.publish_product(20, ndvi=0.8)
    pipeline.publish_product(0, ndvi=0.2)
    field = pipeline.add_field()
    pipeline.run_jobs()

    field.current_season.sowing_date = field.get_local_date() - timedelta(days=10)
    pipeline.subscribe_field(field)

    assert list_ndvi_means(field) == [0.2]


def test_back_fill_over_the_account_limit_waits_for_the_next_day(pipeline, monkeypatch):
    monkeypatch.setattr(area_search, "BACK_FILL_LIMIT", replace(BACK_FILL_LIMIT, max_count=1))
    pipeline.publish_product()
    fields = [pipeline.add_field(), pipeline.add_field(), pipeline.add_field(user=create_user())]

    pipeline.run_jobs()
    assert list(map(list_statuses, fields)) == [["ready"], [], ["ready"]]

    pipeline.run_jobs(after=ONE_DAY)
    assert list_statuses(fields[1]) == ["ready"]


def test_account_over_its_limit_starts_no_immediate_search(pipeline, monkeypatch):
    limit = replace(IMMEDIATE_SEARCH_LIMIT, max_count=0)
    monkeypatch.setattr(subscriptions, "IMMEDIATE_SEARCH_LIMIT", limit)
    pipeline.add_field()

    pipeline.run_jobs()

    assert pipeline.server.requests == []


def test_area_without_fields_is_not_searched(pipeline):
    field = pipeline.add_field()
    pipeline.run_jobs()
    pipeline.server.requests.clear()
    db.session.delete(field)
    db.session.commit()

    pipeline.run_jobs(after=ONE_DAY)

    assert pipeline.server.requests == []
