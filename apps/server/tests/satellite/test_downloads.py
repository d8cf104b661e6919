import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import timedelta

import numpy as np
import pytest
import rasterio
from flask import Response, redirect
from sqlalchemy import text
from tenacity import Retrying, stop_after_attempt, wait_fixed

from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus import remote_file, transport
from neerbhoomi.providers.copernicus.products import Band, PixelWindow, ProductNotFoundError
from neerbhoomi.providers.copernicus.stac import convert_item
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi_dev.copernicus_server import run_copernicus_server

# Crosses the corners of four blocks.
WINDOW = PixelWindow(58, 58, 12, 12)
CHUNK_BYTE_COUNT = 2_048


class RedBand:
    """A band of noise, so that its file spans many chunks and any wrong pixel shows."""

    def __init__(self, pipeline):
        generator = np.random.default_rng(1)
        self.pipeline = pipeline
        self.item = pipeline.publish_product(ndvi=lambda x, y: generator.uniform(0.1, 0.9, x.shape))
        self.path = pipeline.server.files[self.item["id"]][Band.RED]
        with rasterio.open(self.path) as dataset:
            self.expected_pixels = dataset.read()[0, 58:70, 58:70].tolist()

    def read_pixels(self, window=WINDOW, *, block_count=1, client=None):
        client = client or self.pipeline.client
        with client.open_product(convert_item(self.item), block_count) as reader:
            return reader.read_band(Band.RED, window).tolist()


@pytest.fixture
def band(pipeline, monkeypatch):
    monkeypatch.setattr(remote_file, "CHUNK_BYTE_COUNT", CHUNK_BYTE_COUNT)
    return RedBand(pipeline)


def list_ranges(pipeline):
    return [request.headers.get("Range") for request in pipeline.server.list_requests("/files")]


def list_grants(pipeline):
    return [request.body["grant_type"] for request in pipeline.server.list_requests("/token")]


def test_window_across_blocks_is_exact(band):
    assert band.read_pixels() == band.expected_pixels


def test_few_blocks_download_only_a_part_of_the_file(pipeline, band):
    band.read_pixels(PixelWindow(2, 2, 4, 4))

    last_byte = max(int(header.rpartition("-")[2]) for header in list_ranges(pipeline))
    assert last_byte < band.path.stat().st_size / 2


def test_many_blocks_download_the_file_in_one_request(pipeline, band):
    assert band.read_pixels(block_count=30) == band.expected_pixels
    assert list_ranges(pipeline) == [None]


def test_pixels_outside_the_tile_are_nodata(band):
    pixels = np.array(band.read_pixels(PixelWindow(126, -2, 4, 4)))

    assert np.argwhere(pixels).tolist() == [[2, 0], [2, 1], [3, 0], [3, 1]]


def test_ignored_range_is_taken_as_the_whole_file(pipeline, band):
    pipeline.intercept_downloads(lambda request: Response(band.path.read_bytes()))

    assert band.read_pixels() == band.expected_pixels
    assert len(list_ranges(pipeline)) == 1


@pytest.mark.parametrize("status", [416, 501])
def test_refused_range_falls_back_to_the_whole_file(pipeline, band, status):
    pipeline.intercept_downloads(lambda request: Response(status=status) if request.range else None)

    assert band.read_pixels() == band.expected_pixels


def test_repeated_429_falls_back_to_the_whole_file(pipeline, band):
    pipeline.intercept_downloads(lambda request: Response(status=429) if request.range else None)
    for _ in range(2):
        with pytest.raises(ProviderRateLimitError):
            band.read_pixels()

    assert band.read_pixels() == band.expected_pixels


@pytest.mark.parametrize(
    ("status", "error_type"),
    [
        (429, ProviderRateLimitError),
        (404, ProductNotFoundError),
        (403, ProviderError),
        (503, ProviderError),
    ],
)
def test_error_after_the_header_is_raised_and_gives_no_pixels(pipeline, band, status, error_type):
    pipeline.intercept_downloads(
        lambda request: Response(status=status) if request.range.ranges[0][0] > 8_000 else None
    )

    with pytest.raises(error_type, match=str(status)):
        band.read_pixels()


@pytest.mark.parametrize("declares_full_length", [True, False])
def test_short_body_is_an_error(pipeline, band, declares_full_length):
    content = band.path.read_bytes()
    headers = {"Content-Length": len(content)} if declares_full_length else {}
    pipeline.intercept_downloads(lambda request: Response(iter([content[:-100]]), headers=headers))

    with pytest.raises(ProviderError):
        band.read_pixels()


def test_wrong_range_is_an_error(pipeline, band):
    content = band.path.read_bytes()
    headers = {"Content-Range": f"bytes 0-{CHUNK_BYTE_COUNT - 1}/{len(content)}"}
    pipeline.intercept_downloads(lambda request: Response(content[:CHUNK_BYTE_COUNT], 206, headers))

    with pytest.raises(ProviderError, match="Content-Range"):
        band.read_pixels()


def test_body_longer_than_the_file_is_an_error(pipeline, band):
    pipeline.intercept_downloads(lambda request: Response(band.path.read_bytes() * 2))

    with pytest.raises(ProviderError, match="more than"):
        band.read_pixels()


@pytest.mark.parametrize("intact_byte_count", [0, 8_000])
def test_corrupt_file_is_an_error(band, intact_byte_count):
    content = band.path.read_bytes()
    band.path.write_bytes(content[:intact_byte_count].ljust(len(content), b"\0"))

    with pytest.raises(ProviderError, match="cannot be decoded"):
        band.read_pixels()


def test_file_on_another_grid_is_an_error(band):
    band.item["assets"][Band.RED]["proj:transform"] = [10, 0, 600_000, 0, -10, 3_400_000]

    with pytest.raises(ProviderError, match="grid"):
        band.read_pixels()


def test_silent_server_times_out(pipeline, band, monkeypatch):
    monkeypatch.setattr(transport, "MAX_TRANSFER_SECONDS", 0.05)
    has_timed_out = threading.Event()
    pipeline.server.intercept = lambda request: has_timed_out.wait(60) and None

    with pytest.raises(ProviderError, match="Timeout"):
        band.read_pixels()
    has_timed_out.set()


def test_trickling_download_ends_at_the_deadline(pipeline, band, monkeypatch):
    def trickle_bytes():
        for _ in range(500):
            time.sleep(0.02)
            yield b"x"

    monkeypatch.setattr(transport, "MAX_TRANSFER_SECONDS", 0.5)
    pipeline.intercept_downloads(lambda request: Response(trickle_bytes()))

    with pytest.raises(ProviderError, match="request failed"):
        band.read_pixels()


def test_wrongly_declared_offset_is_logged(band, caplog):
    band.item["assets"][Band.RED]["raster:offset"] = -0.3

    band.read_pixels()

    assert "negative reflectance" in caplog.text


def test_redirect_to_a_trusted_origin_keeps_the_token(pipeline, band, settings):
    with run_copernicus_server() as mirror:
        mirror.files, mirror.valid_tokens = pipeline.server.files, pipeline.server.valid_tokens
        settings.copernicus_download_origins = (mirror.origin,)
        pipeline.intercept_downloads(lambda request: redirect(mirror.origin + request.path, 301))

        pixels = band.read_pixels(client=pipeline.server.create_client(settings))

    assert pixels == band.expected_pixels


def test_redirect_to_another_origin_gets_no_token(pipeline, band):
    with run_copernicus_server() as mirror:
        pipeline.intercept_downloads(lambda request: redirect(mirror.origin + request.path))
        with pytest.raises(ProviderError):
            band.read_pixels()

    assert [request.headers.get("Authorization") for request in mirror.requests] == [None]


def test_redirect_loop_is_an_error(pipeline, band):
    pipeline.intercept_downloads(lambda request: redirect(request.path))

    with pytest.raises(ProviderError, match="not reached"):
        band.read_pixels()


def test_concurrent_workers_share_one_token(app, pipeline, band, settings):
    def read_in_worker(_index):
        with app.app_context():
            return band.read_pixels(client=pipeline.server.create_client(settings))

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(read_in_worker, range(3)))

    assert list_grants(pipeline) == ["password"]


def test_token_is_refreshed_before_it_expires(pipeline, band):
    band.read_pixels()
    pipeline.clock.shift(timedelta(seconds=550))

    band.read_pixels()

    assert list_grants(pipeline) == ["password", "refresh_token"]


def test_rejected_token_is_renewed(pipeline, band):
    band.read_pixels()
    pipeline.server.valid_tokens.clear()

    assert band.read_pixels() == band.expected_pixels


def test_token_is_renewed_only_once_per_request(pipeline, band):
    pipeline.intercept_downloads(lambda request: Response(status=401))

    with pytest.raises(ProviderError, match="401"):
        band.read_pixels()

    assert list_grants(pipeline) == ["password", "refresh_token"]


def test_expired_refresh_token_falls_back_to_the_password(pipeline, band):
    band.read_pixels()
    pipeline.clock.shift(timedelta(hours=2))
    pipeline.server.intercept = lambda request: (
        Response(status=400) if "refresh_token" in request.form else None
    )

    band.read_pixels()

    assert list_grants(pipeline) == ["password", "refresh_token", "password"]


def wait_until_lock_is_awaited():
    query = text(
        "SELECT count(*) FROM pg_locks JOIN pg_database ON database = oid "
        "WHERE datname = current_database() AND locktype = 'advisory' AND NOT granted"
    )
    for attempt in Retrying(wait=wait_fixed(0.02), stop=stop_after_attempt(3_000)):
        with attempt:
            assert db.session.scalar(query) == 1


def test_fifth_connection_waits_for_a_free_slot(app, pipeline, band):
    def read_in_worker():
        with app.app_context():
            return band.read_pixels()

    with ThreadPoolExecutor(1) as executor, ExitStack() as slots:
        for _ in range(4):
            slots.enter_context(transport.hold_connection_slot())
        pixels = executor.submit(read_in_worker)
        wait_until_lock_is_awaited()
        assert pipeline.server.requests == []

    assert pixels.result() == band.expected_pixels
