"""Properties of the plan, over every crop, soil and irrigation method."""

from datetime import date, timedelta
from itertools import product
from random import Random

import pytest

from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType, PaddyMethod, SoilType
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi.localization import Language
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates
from neerbhoomi_dev.water_builders import add_setup

IRRIGATED_TYPES = [item for item in IrrigationType if item is not IrrigationType.RAINFED]
MAX_DRY_DAYS = 30
# 40 mm applied. A flood is at least 30 mm net, less a remainder too small for a second day.
MIN_SPREADABLE_NET_MM = 24


def create_random_setup(random, today):
    pump = {"drum_litres": 200, "drum_fill_seconds": random.uniform(5, 120)}
    power = {"power_hours_per_day": random.uniform(1, 24)}
    canals = [
        {"canal_weekdays": random.sample(range(1, 8), random.randint(1, 4))},
        {"canal_interval_days": random.randint(2, 21), "canal_turn_date": today},
    ]
    return dict(
        **random.choice([{}, pump, pump]),
        **random.choice([{}, power]),
        **random.choice([{}, {}, *canals]),
    )


def list_random_cases(crop_code, irrigation_types=IRRIGATED_TYPES):
    """Yield a field and a date for each soil and type, with a random age, weather and supply."""
    random, crop = Random(crop_code), CROPS[crop_code]
    methods = list(PaddyMethod) if crop.is_paddy else [None]
    for soil_type, irrigation_type, method in product(SoilType, irrigation_types, methods):
        today = date(2027, 1, 1) + timedelta(days=random.randrange(365))
        age_days = random.randint(-10, 4000 if crop.is_perennial else sum(crop.stage_days))
        weather = {
            day: DayWeather(
                day,
                et0_mm=random.uniform(3, 8),
                rain_mm=random.choice([0] * 30 + [12, 40]),
                gust_km_h=random.choice([20] * 15 + [50, 70]),
            )
            for day in list_dates(today - timedelta(days=MAX_DRY_DAYS), MAX_DRY_DAYS + 20)
        }
        field = SimulatedField(
            crop_code,
            today - timedelta(days=age_days),
            weather,
            soil_type=soil_type,
            irrigation_type=irrigation_type,
        )
        field.season.created_at += timedelta(days=age_days)
        field.season.paddy_method = method
        field.log = add_setup(field.log, **create_random_setup(random, today))
        watering_date = today - timedelta(days=random.randint(1, MAX_DRY_DAYS))
        field.add_watering(LoggedWatering(watering_date, 50, fills_soil=True))
        yield field, today


def list_waterings(crop_code, irrigation_types=IRRIGATED_TYPES):
    for field, today in list_random_cases(crop_code, irrigation_types):
        plan = field.compute_plan(today)
        for day in (plan.today, *plan.coming_days):
            if day.watering:
                yield field.build_state(today).system, day.date, day.watering


@pytest.mark.parametrize("crop_code", CROPS)
def test_logging_less_water_never_delays_the_next_watering(crop_code):
    for index, (field, today) in enumerate(list_random_cases(crop_code)):
        log, next_dates = field.log, []
        for depth_mm in (0.5, 4, 15, 35, 70):
            field.log = log
            field.add_watering(LoggedWatering(today, depth_mm))
            plan = field.compute_plan(today + timedelta(days=index % 3))
            next_dates.append(plan.today.next_irrigation_date or date.max)

        assert next_dates == sorted(next_dates), index


@pytest.mark.parametrize("crop_code", CROPS)
def test_run_fits_the_power_of_its_days(crop_code):
    for system, _, watering in list_waterings(crop_code):
        power_minutes = 60 * (system.power_hours_per_day or 24)

        assert (watering.daily_minutes or 0) <= power_minutes
        assert (watering.duration_minutes or 0) <= watering.day_count * power_minutes


@pytest.mark.parametrize("crop_code", CROPS)
def test_every_day_of_a_run_has_canal_water(crop_code):
    for system, day, watering in list_waterings(crop_code):
        assert all(map(system.canal_turns.has_water_on, list_dates(day, watering.day_count)))


@pytest.mark.parametrize("crop_code", CROPS)
def test_flood_of_a_whole_field_is_deep_enough_to_spread(crop_code):
    for _, _, watering in list_waterings(crop_code, [IrrigationType.FLOOD]):
        is_for_a_part = watering.is_continued or watering.is_cut_short

        assert watering.net_mm >= MIN_SPREADABLE_NET_MM or is_for_a_part


@pytest.mark.parametrize("crop_code", CROPS)
def test_every_day_is_worded_in_every_language(crop_code):
    for field, today in list_random_cases(crop_code, IrrigationType):
        state, plan = field.build_state(today), field.compute_plan(today)
        for day, language in product((plan.today, plan.coming_days[-1]), Language):
            assert render_advice(state, plan, day, language).spoken.endswith((".", "?", "।"))
