"""Random fields with scenes, readings, waterings and checks, for the property tests."""

from dataclasses import replace
from datetime import date, timedelta
from random import Random
from uuid import uuid4

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.history import FieldChecks, LoggedInspection
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.irrigation_events.models import IrrigationSetup
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.encoding import encode_values
from neerbhoomi.satellite.indices import IndexName, estimate_indices
from neerbhoomi.satellite.measurement import IndexMeans
from neerbhoomi.sensors.history import LatestReading, SensorHistory
from neerbhoomi.water_sources.models import WaterSource
from neerbhoomi_dev.scene_builders import build_scene_history
from neerbhoomi_dev.simulated_field import ZONES, SimulatedField
from neerbhoomi_dev.water_builders import TUBE_WELL

TODAY = date(2027, 1, 9)
DATES = [TODAY + timedelta(days=offset) for offset in range(-160, 14)]


def sample_zone_range(random):
    start = random.randrange(len(ZONES))
    return slice(start, start + random.choice([1, 4, 12, len(ZONES) - 1]))


def build_scene_values(random, field_ndvi, zone_ranges):
    """Return a scene whose zone_ranges, or all zones, can be thinner, drier or paler."""
    thinning, drying, paling = deficits = np.zeros((3, len(ZONES)))
    for zone_range in [*zone_ranges, *random.choice([[], [], [slice(None)]])]:
        deficits[:, zone_range] += [[random.choice([0, 0, 0, 0.12, 0.3])] for _ in range(3)]
    noise = [random.gauss(0, 0.015) for _ in ZONES]
    ndvi = np.clip(field_ndvi - thinning + noise, 0.05, 0.95)
    ndwi = estimate_indices(IndexName.NDWI, ndvi) - np.minimum(drying, 0.3)
    ndre = estimate_indices(IndexName.NDRE, ndvi) - np.minimum(paling, 0.3)
    savi = estimate_indices(IndexName.SAVI, ndvi)
    values = np.stack([ndvi, ndwi, ndre, savi, (1 - ndwi) / (1 + ndwi)], axis=1)
    if random.random() < 0.2:
        values[sample_zone_range(random)] = np.nan
    return encode_values(IndexMeans(np.nanmean(values, axis=0), values))


def build_sensor(random, now):
    earlier_pct, latest_pct = random.uniform(5, 45), random.uniform(5, 45)
    return SensorHistory(
        zone_id=random.choice([None, 0, len(ZONES) - 1]),
        latest_reading=LatestReading(now, TODAY, latest_pct, None, None),
        moisture_pct_by_date={
            TODAY - timedelta(days=age): latest_pct if age < 5 else earlier_pct
            for age in reversed(range(random.randint(1, 30)))
        },
    )


def build_inspection(random, day, zone_ranges):
    positions = [(zone["lon"], zone["lat"]) for zone in ZONES[random.choice(zone_ranges)]]
    return LoggedInspection(day, random.choice(list(InspectionOutcome)), positions[:12])


def build_state(random):
    sowing_date = random.choice(DATES[:-10])
    recent_dates = [day for day in DATES[-40:-13] if day >= sowing_date]

    def sample_recent_dates(max_count):
        count = min(len(recent_dates), random.randint(0, max_count))
        return sorted(random.sample(recent_dates, count))

    weather = {
        day: DayWeather(day, et0_mm=4, rain_mm=random.choice([0] * 25 + [30, 120])) for day in DATES
    }
    field = SimulatedField(
        random.choice(list(CROPS)),
        sowing_date,
        weather,
        soil_type=random.choice(list(SoilType)),
        irrigation_type=random.choice(list(IrrigationType)),
    )
    field.season.id, field.season.field_id, field.season.duration_days = uuid4(), uuid4(), 150
    state = field.build_state(TODAY)
    field.season.created_at = state.now - timedelta(days=random.choice([0, 200]))

    field_ndvi = random.uniform(0.25, 0.9)
    zone_ranges = [sample_zone_range(random) for _ in range(random.randint(1, 3))]
    values_by_date = {
        day: build_scene_values(random, field_ndvi, zone_ranges) if random.random() < 0.85 else None
        for day in sample_recent_dates(5)
    }
    setup = IrrigationSetup(canal_weekdays=random.choice([[], [1], [6]]))
    return replace(
        state,
        log=replace(
            state.log,
            waterings=[LoggedWatering(day, 50) for day in sample_recent_dates(3)],
            **random.choice([{}, {"setup": setup, "source": WaterSource(**TUBE_WELL)}]),
        ),
        scenes=build_scene_history(values_by_date),
        sensor=random.choice([None, build_sensor(random, state.now)]),
        checks=FieldChecks(
            {day: random.choice(list(SoilFeel)) for day in sample_recent_dates(2)},
            [build_inspection(random, day, zone_ranges) for day in sample_recent_dates(2)],
        ),
    )


def given_random_states(test):
    states = st.integers(0).map(Random).map(build_state)
    return settings(max_examples=300)(given(state=states)(test))
