"""The states of the Weather tab. The first days are fixed, so that each state holds on any date."""

from collections.abc import Mapping
from datetime import timedelta
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.cells import link_field_to_cell
from neerbhoomi_dev.builders import THANJAVUR, build_boundary, create_field, seed_weather
from neerbhoomi_dev.water_builders import seed_watering

type DayChanges = Mapping[str, float | None]

# The wind is too strong for spraying from late morning on.
BREEZY_DAY: DayChanges = {"wind_km_h": 11, "humidity_pct": 74, "weather_code": 2}
CALM_DAY: DayChanges = {"wind_km_h": 9.5, "humidity_pct": 62, "weather_code": 0}
HEAVY_RAIN_DAY: DayChanges = {"rain_mm": 70, "gust_km_h": 48, "weather_code": 95}
STORM_DAY: DayChanges = {"rain_mm": 56, "wind_km_h": 38, "gust_km_h": 74, "weather_code": 95}
MIXED_DAYS: dict[int, DayChanges] = {
    -13: {"rain_mm": 14},
    0: BREEZY_DAY,
    1: CALM_DAY,
    2: BREEZY_DAY,
    3: {"rain_mm": 12},
    4: {"humidity_pct": 89, "weather_code": 3},
    5: CALM_DAY,
    6: {"wind_km_h": 19},
    13: {"rain_mm": None, "t_min_c": None, "wind_km_h": None, "weather_code": None},
}


def create_forecast_field(
    user: User, changes_by_offset: Mapping[int, DayChanges], age: timedelta = timedelta(hours=1)
) -> Field:
    field = create_field(user, crop_code="banana", boundary=build_boundary(THANJAVUR))
    seed_weather(field, {**MIXED_DAYS, **changes_by_offset}, age=age)
    return field


def create_dry_and_rainy_fields(user: User) -> None:
    seed_weather(create_field(user, name="Well side", days_since_sowing=80))
    rainy_field = create_forecast_field(user, {1: HEAVY_RAIN_DAY})
    # Only the dry field is due, so the app opens on that one.
    seed_watering(rainy_field, 1)


def create_frost_field(user: User) -> None:
    field = create_field(user, crop_code="potato", days_since_sowing=55)
    changes = {2: {"wind_km_h": 24}, 3: {"t_min_c": 1}, 5: {"rain_mm": 18}, 6: {"rain_mm": 5}}
    seed_weather(field, {**MIXED_DAYS, **changes}, t_min_c=8, t_max_c=22)


def create_heat_field(user: User) -> None:
    field = create_field(user, days_since_sowing=105, duration_days=140)
    seed_weather(field, {1: {"t_max_c": 37}, 2: {"t_max_c": 38}}, t_min_c=19, t_max_c=33)


def create_field_during_outage(user: User) -> None:
    field = create_field(user)
    cell = link_field_to_cell(field, f"seeded:{field.id}")
    cell.failure_count = 1
    cell.locked_until = get_current_time() + timedelta(days=1)
    db.session.commit()


SCENARIOS = {
    "weather_frost": create_frost_field,
    "weather_heat": create_heat_field,
    "weather_service_down": create_field_during_outage,
    "weather_fair": partial(create_forecast_field, changes_by_offset={}),
    "weather_heavy_rain": partial(create_forecast_field, changes_by_offset={1: HEAVY_RAIN_DAY}),
    "weather_storm": partial(
        create_forecast_field,
        changes_by_offset={0: {"rain_mm": 9}, 1: STORM_DAY, 2: HEAVY_RAIN_DAY},
    ),
    "weather_near_limits": partial(
        create_forecast_field, changes_by_offset={1: {"wind_km_h": 14.6, "humidity_pct": 84.6}}
    ),
    "weather_stale": partial(create_forecast_field, changes_by_offset={}, age=timedelta(days=2)),
    "weather_pending": create_field,
    "weather_two_fields": create_dry_and_rainy_fields,
}
