"""A simulated farmer follows the advice through a season without rain."""

import math
from datetime import date, timedelta
from itertools import product

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.durations import get_regional_duration
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.irrigation_system import IrrigationSystem
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.agronomy.scheduling import Scheduler
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import RootZone, compute_balance

SOWING_DATE = date(2026, 11, 1)
IRRIGATED_TYPES = [item for item in IrrigationType if item is not IrrigationType.RAINFED]
UPLAND_CROP_CODES = [code for code, crop in CROPS.items() if not crop.is_paddy]


def run_season(calendar, weather, soil_type, delivery):
    days = list_day_inputs(calendar, weather, Observations())
    root_zone = RootZone(SOILS[soil_type], calendar.crop.depletion_fraction, calendar.crop.is_paddy)
    scheduler = Scheduler(calendar, root_zone, delivery)
    first_day = compute_balance(days[:1], root_zone)
    return scheduler.project_watered(first_day, days, skips_first_day=False)


def follow_advice(
    crop_code, soil_type=SoilType.ALLUVIAL, irrigation_type=IrrigationType.FLOOD, **delivery
):
    """Return the balance of the days on which advice runs. ET0 swings between 3 and 7 mm."""
    crop = CROPS[crop_code]
    calendar = CropCalendar(crop, SOWING_DATE, get_regional_duration(crop, latitude_deg=20))
    end_date = calendar.irrigation_end_date or SOWING_DATE + timedelta(days=365)
    weather = [
        WaterDay(SOWING_DATE + timedelta(days=index), et0_mm=5 + 2 * math.sin(index / 5))
        for index in range((end_date - SOWING_DATE).days)
    ]
    return run_season(
        calendar, weather, soil_type, IrrigationSystem(irrigation_type, 1, **delivery)
    )


def sum_irrigation(season):
    return sum(day.inputs.irrigation_mm for day in season)


@pytest.mark.parametrize("crop_code", UPLAND_CROP_CODES)
def test_applied_water_is_within_5_percent_of_crop_use(crop_code):
    for case in product(SoilType, IRRIGATED_TYPES):
        season = follow_advice(crop_code, *case)

        assert sum_irrigation(season) <= 1.05 * sum(day.etc_mm for day in season), case


@pytest.mark.parametrize("crop_code", UPLAND_CROP_CODES)
def test_ks_stays_above_0_9(crop_code):
    for case in product(SoilType, IRRIGATED_TYPES):
        assert min(day.ks for day in follow_advice(crop_code, *case)) > 0.9, case


@pytest.mark.parametrize("soil_type", SoilType)
def test_paddy_stays_ponded_at_5_cm_or_less(soil_type):
    assert all(0 < day.water_level_mm <= 50.01 for day in follow_advice("rice", soil_type))


@pytest.mark.parametrize("soil_type", SoilType)
def test_paddy_gets_no_more_than_crop_use_and_percolation(soil_type):
    season = follow_advice("rice", soil_type)

    losses_mm = sum(day.etc_mm + SOILS[soil_type].percolation_mm for day in season)
    assert sum_irrigation(season) <= losses_mm


def test_canal_field_is_watered_only_on_its_turn():
    season = follow_advice("wheat", canal_weekdays=frozenset({3}))

    assert {day.date.isoweekday() for day in season if day.inputs.irrigation_mm} == {3}


def test_canal_field_is_watered_before_stress():
    assert min(day.ks for day in follow_advice("wheat", canal_weekdays=frozenset({3}))) == 1


def test_limited_power_spreads_a_run_over_consecutive_days():
    # 50,000 L/h for 6 hours at 60 % efficiency is 18 mm on a hectare.
    season = follow_advice("wheat", flow_litres_per_hour=50_000, power_hours_per_day=6)

    depths_mm = [round(day.inputs.irrigation_mm) for day in season]
    first_index = depths_mm.index(max(depths_mm))
    assert depths_mm[first_index : first_index + 2] == [18, 18]


def test_limited_power_causes_no_stress_when_the_pump_can_keep_up():
    season = follow_advice("wheat", flow_litres_per_hour=50_000, power_hours_per_day=6)

    assert min(day.ks for day in season) == 1


def list_winter_wheat_waterings(rain_mm_by_age=None):
    """Return (age_days, depth_mm) of each watering of Punjab wheat at an ET0 of 2.5 mm."""
    calendar = CropCalendar(CROPS["wheat"], SOWING_DATE, 150)
    weather = [
        WaterDay(SOWING_DATE + timedelta(days=age), 2.5, (rain_mm_by_age or {}).get(age, 0))
        for age in range(150)
    ]
    season = run_season(
        calendar, weather, SoilType.ALLUVIAL, IrrigationSystem(IrrigationType.FLOOD, 1)
    )
    return [
        (age, day.inputs.irrigation_mm)
        for age, day in enumerate(season)
        if day.inputs.irrigation_mm
    ]


def test_wheat_is_first_watered_at_crown_root_initiation():
    age_days, _ = list_winter_wheat_waterings()[0]

    assert age_days == 21


def test_rain_replaces_the_crown_root_watering():
    age_days, _ = list_winter_wheat_waterings({18: 15})[0]

    assert age_days > 40
