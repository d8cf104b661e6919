"""Numbered examples are those of FAO-56 (Allen et al. 1998)."""

from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pytest import approx

from neerbhoomi.agronomy.balance_equations import compute_effective_rain
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.sensor_fusion import SensorObservation
from neerbhoomi.agronomy.soils import Soil
from neerbhoomi.agronomy.water_balance import (
    DayInput,
    RootZone,
    advance_balance,
    compute_balance,
)

DAY = DayInput(date(2027, 1, 1), GrowthStage.MID, kc=1, root_depth_m=1, et0_mm=5)
LOAM = RootZone(Soil(0.29, 0.15), depletion_fraction=0.5)
PADDY = RootZone(Soil(0.29, 0.15, percolation_mm=4), depletion_fraction=0.2, is_ponded=True)


def start_at(depletion_mm, root_zone=LOAM):
    return advance_balance(None, DAY, root_zone)._replace(depletion_mm=depletion_mm)


def fuse_two_readings(first, second, *, gap_days=7, stage=GrowthStage.MID, zone_factor=1):
    """Return the depletion after two readings, between which the balance stays at 40 mm."""
    readings = [
        SensorObservation(DAY.date, first, zone_factor),
        SensorObservation(DAY.date + timedelta(days=gap_days), second, zone_factor),
    ]
    days = [DAY._replace(stage=stage, et0_mm=0, sensor=reading) for reading in readings]
    return compute_balance(days, LOAM, start_at(40))[-1].depletion_mm


@pytest.mark.parametrize(
    ("soil", "root_depth_m", "fraction", "taw_mm", "raw_mm"),
    [
        (Soil(0.15, 0.06), 0.4, 0.3, 36, 11),
        (Soil(0.32, 0.15), 0.8, 0.4, 136, 54),
        (Soil(0.35, 0.23), 1.2, 0.55, 144, 79),
    ],
)
def test_example_36_available_water(soil, root_depth_m, fraction, taw_mm, raw_mm):
    day = advance_balance(None, DAY._replace(root_depth_m=root_depth_m), RootZone(soil, fraction))

    assert (day.taw_mm, day.raw_mm) == approx((taw_mm, raw_mm), abs=0.5)


def test_example_37_water_stress():
    root_zone = RootZone(Soil(0.32, 0.12), 0.4)
    days = [DAY._replace(kc=1.2, root_depth_m=0.8)] * 10

    balance = compute_balance(days, root_zone, start_at(55, root_zone))

    expected_mm = [61, 67, 72.8, 78.3, 83.4, 88.2, 92.6, 96.9, 100.8, 104.5]
    assert [day.depletion_mm for day in balance] == approx(expected_mm, abs=0.1)


def test_example_38_depletion_between_two_irrigations():
    root_zone = RootZone(Soil(0.23, 0.1), 0.6)
    columns = zip(
        [0.31, 0.31, 0.32, 0.32, 0.33, 0.33, 0.34, 0.34],
        [5, 3.9, 4.2, 4.8, 2.7, 5.8, 5.1, 4.7],
        [1.21, 1.04, 0.7, 0.52, 1, 0.82, 0.55, 0.47],
        # The example credits its 6 mm of rain in full, as we do with irrigation.
        [0, 0, 0, 0, 6, 0, 0, 0],
        strict=True,
    )
    days = [
        DAY._replace(root_depth_m=depth_m, et0_mm=et0_mm, kc=kc, irrigation_mm=water_mm)
        for depth_m, et0_mm, kc, water_mm in columns
    ]

    balance = compute_balance(days, root_zone, start_at(1.21 * 4.5, root_zone))

    assert [day.depletion_mm for day in balance] == approx([12, 16, 18, 21, 18, 22, 25, 27], abs=1)


@pytest.mark.parametrize(("rain_mm", "expected_mm"), [(0, 0), (5, 0), (10, 8)])
def test_effective_rain(rain_mm, expected_mm):
    assert compute_effective_rain(rain_mm) == expected_mm


def test_small_irrigation_is_subtracted_and_does_not_reset():
    assert advance_balance(start_at(60), DAY._replace(irrigation_mm=5), LOAM).depletion_mm == 60


def test_irrigation_covers_the_same_days_etc():
    assert advance_balance(start_at(60), DAY._replace(irrigation_mm=65), LOAM).depletion_mm == 0


def test_rain_surplus_is_not_carried_over():
    assert compute_balance([DAY._replace(rain_mm=200), DAY], LOAM)[-1].depletion_mm == 5


@given(st.lists(st.tuples(st.floats(0, 20), st.floats(0, 300), st.floats(0, 1)), max_size=60))
def test_depletion_stays_between_zero_and_taw(rows):
    days = [
        DAY._replace(
            root_depth_m=0.3,
            et0_mm=et0_mm,
            rain_mm=rain_mm,
            sensor=SensorObservation(DAY.date + timedelta(days=index), water_content),
        )
        for index, (et0_mm, rain_mm, water_content) in enumerate(rows)
    ]

    assert all(0 <= day.depletion_mm <= day.taw_mm for day in compute_balance(days, LOAM))


def test_paddy_loses_etc_and_percolation():
    assert advance_balance(None, DAY, PADDY).water_level_mm == 50 - 5 - 4


def test_paddy_keeps_light_rain_in_full():
    assert advance_balance(None, DAY._replace(rain_mm=3), PADDY).water_level_mm == 44


def test_paddy_overflows_at_100_mm():
    assert advance_balance(None, DAY._replace(rain_mm=200), PADDY).water_level_mm == 100


def test_ponded_paddy_has_no_stress():
    balance = compute_balance([DAY._replace(rain_mm=200), *[DAY] * 10], PADDY)

    assert {day.ks for day in balance} == {1}


def test_constant_sensor_offset_changes_nothing():
    assert fuse_two_readings(0.22, 0.20) == approx(fuse_two_readings(0.32, 0.30))


def test_sparse_reading_moves_depletion_halfway_to_the_sensor():
    # The sensor implies 0.24 and 0.22 at field capacity, so its estimate is 0.23 - 0.18 = 50 mm.
    assert fuse_two_readings(0.20, 0.18) == approx(45)


def test_daily_reading_moves_depletion_by_a_tenth():
    # The topsoil has dried by 0.34 - 0.20, so the root zone lacks at least 70 mm.
    assert fuse_two_readings(0.40, 0.20, gap_days=1) == approx(43)


def test_wetter_reading_lowers_depletion_in_mid_season():
    assert fuse_two_readings(0.20, 0.22) == approx(35)


def test_wetter_reading_is_ignored_before_mid_season():
    assert fuse_two_readings(0.20, 0.22, stage=GrowthStage.DEVELOPMENT) == 40


def test_sensor_in_a_dry_zone_moves_the_field_less():
    assert fuse_two_readings(0.20, 0.18, zone_factor=1.25) == approx(44)
