from datetime import date, timedelta

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.satellite.canopy import get_canopy_phase
from neerbhoomi.satellite.confirmation import classify_drops
from neerbhoomi.satellite.next_pass import predict_next_pass
from neerbhoomi.satellite.regions import locate_zones
from neerbhoomi_dev.builders import PUNJAB, build_boundary

DAY_ZERO = date(2026, 11, 1)
ZONES = build_zones(build_boundary())


@pytest.mark.parametrize(
    ("ndvi_means", "expected"),
    [
        ([], []),
        ([0.7, 0.56], ["none", "none"]),
        ([0.7, 0.55], ["none", "unconfirmed"]),
        ([0.7, 0.4, 0.68], ["none", "reversed", "none"]),
        ([0.7, 0.4, 0.42], ["none", "confirmed", "none"]),
        ([0.8, 0.6, 0.4], ["none", "confirmed", "unconfirmed"]),
    ],
)
def test_abrupt_drop_awaits_the_next_clear_pass(ndvi_means, expected):
    assert classify_drops(ndvi_means) == expected


@pytest.mark.parametrize(
    ("pass_days", "today", "expected"),
    [
        pytest.param([0], 1, 5, id="single pass"),
        pytest.param([0, 5, 10], 10, 15, id="today's pass has arrived"),
        pytest.param([0, 5, 10], 15, 15, id="today's pass has not arrived"),
        pytest.param([0, 5, 10], 17, 20, id="a pass was skipped"),
        pytest.param([0, 2, 5, 7, 10], 11, 12, id="overlapping swaths"),
        pytest.param([0, 10, 20], 21, 30, id="one satellite"),
        pytest.param([0, 2, 5, 10], 11, 15, id="an extra pass does not repeat"),
    ],
)
def test_next_pass_follows_the_acquisition_dates(pass_days, today, expected):
    dates = [DAY_ZERO + timedelta(day) for day in pass_days]

    assert predict_next_pass(dates, DAY_ZERO + timedelta(today)) == DAY_ZERO + timedelta(expected)


def test_next_pass_is_unknown_without_an_acquisition():
    assert predict_next_pass([], DAY_ZERO) is None


@pytest.mark.parametrize(
    ("crop_code", "day", "expected"),
    [
        ("wheat", 10, "small"),
        ("wheat", 80, "grown"),
        ("wheat", 145, "ripening"),
        ("wheat", 170, "ripening"),
        ("mango", 300, "small"),
        ("mango", 3_000, "grown"),
    ],
)
def test_canopy_phase_follows_the_crop_age(crop_code, day, expected):
    calendar = CropCalendar(CROPS[crop_code], DAY_ZERO, 150)

    assert get_canopy_phase(calendar, DAY_ZERO + timedelta(day)) == expected


def select_zones(score, count=5):
    """Return the zones with the highest score of their offsets east and north."""
    lat, lon = PUNJAB
    ranked = sorted(ZONES, key=lambda zone: -score(zone["lon"] - lon, zone["lat"] - lat))
    return [zone["zone_id"] for zone in ranked[:count]]


@pytest.mark.parametrize(
    ("zone_ids", "expected"),
    [
        (select_zones(lambda east, north: east + 2 * north), "north_east"),
        (select_zones(lambda east, north: -east - 2 * north), "south_west"),
        (select_zones(lambda east, north: -east, count=4), "west"),
        (select_zones(lambda east, north: -north, count=7), "south"),
        (select_zones(lambda east, north: -abs(east) - abs(north)), "centre"),
        (select_zones(lambda east, north: abs(east), count=8), "scattered"),
        (range(20), "most"),
        (range(len(ZONES)), "whole"),
    ],
)
def test_zones_are_located(zone_ids, expected):
    assert locate_zones(ZONES, zone_ids) == expected
