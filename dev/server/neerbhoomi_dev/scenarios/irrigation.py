"""The states of the Irrigation tab. ET0 is fixed, so that each state holds on any date."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.rain_corrections import correct_rain
from neerbhoomi.irrigation_events.water_options import WaterOptions, save_water_options
from neerbhoomi.irrigation_events.waterings import confirm_log
from neerbhoomi.sensors.pairing import pair_sensor
from neerbhoomi.sensors.readings import store_readings
from neerbhoomi.sensors.screening import Reading
from neerbhoomi_dev.builders import THANJAVUR, build_boundary, create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.water_builders import BANANA_DRIP, TUBE_WELL, seed_setup, seed_watering

DRY_CORNER = (
    Patch(fraction=0.7, moisture=-0.08),
    Patch(fraction=0.3, moisture=-0.1),
    Patch(fraction=0.12, moisture=-0.2),
)
# At ET0 of 4 mm, wheat in full growth is due this many days after a watering.
DUE_DAYS = 19


def seed_daily_readings(field: Field, moistures_pct: Sequence[float]) -> None:
    """Pair a sensor with one reading a day, of which the last is from now."""
    pair_sensor(field, "C4:7C:8D:6A:3E:11", "Flower care")
    now = get_current_time()
    readings = [
        Reading(now - timedelta(days=days_ago), moisture_pct, 18)
        for days_ago, moisture_pct in enumerate(reversed(moistures_pct))
    ]
    store_readings(field, readings, battery_pct=82)
    db.session.commit()


def create_wheat(
    user: User,
    watered_days_ago: int = DUE_DAYS,
    *,
    rain_mm_by_offset: Mapping[int, float] | None = None,
    setup: Mapping[str, object] | None = TUBE_WELL,
    moistures_pct: Sequence[float] = (),
    passes: Sequence[Pass] = (Pass(7), Pass(2, canopy=0.05, patches=DRY_CORNER)),
    soil_type: SoilType = SoilType.ALLUVIAL,
    et0_mm: float = 4,
    gust_km_h: float = 20,
    weather_age: timedelta = timedelta(hours=1),
) -> Field:
    field = create_field(user, days_since_sowing=85, soil_type=soil_type)
    rain = {offset: {"rain_mm": depth} for offset, depth in (rain_mm_by_offset or {}).items()}
    seed_weather(field, rain, age=weather_age, et0_mm=et0_mm, gust_km_h=gust_km_h)
    for days_ago in range(watered_days_ago, 75, 14):
        seed_watering(field, days_ago)
    seed_scenes(field, passes)
    if setup:
        seed_setup(field, **setup)
    if moistures_pct:
        seed_daily_readings(field, moistures_pct)
    return field


def create_unknown_watering(user: User) -> None:
    seed_weather(create_field(user, days_since_creation=0), et0_mm=5)


def create_canal_field(user: User) -> None:
    field = create_wheat(user)
    # The last turn was missed.
    confirm_log(field, is_since_sowing=False)
    seed_setup(field, canal_weekdays=[(field.get_local_date() + timedelta(days=2)).isoweekday()])


def create_rainfed_field(user: User) -> None:
    field = create_field(
        user, crop_code="chickpea", days_since_sowing=45, irrigation_type=IrrigationType.RAINFED
    )
    seed_weather(field, {-9: {"rain_mm": 45}, 4: {"rain_mm": 14}}, et0_mm=3.2)


def create_paddy_field(user: User, watered_days_ago: int = 7) -> None:
    field = create_field(
        user,
        crop_code="rice",
        days_since_sowing=60,
        soil_type=SoilType.CLAY,
        boundary=build_boundary(THANJAVUR, 0.4),
    )
    seed_weather(field, et0_mm=4.2)
    seed_setup(field, **TUBE_WELL)
    for days_ago in range(watered_days_ago, 60, 7):
        seed_watering(field, days_ago)


def create_drip_field(user: User) -> None:
    field = create_field(
        user,
        crop_code="banana",
        days_since_sowing=210,
        days_since_creation=16,
        soil_type=SoilType.RED,
        irrigation_type=IrrigationType.DRIP,
        boundary=build_boundary(THANJAVUR, 0.4),
    )
    seed_weather(field, et0_mm=4.2)
    seed_setup(field, **BANANA_DRIP)
    seed_scenes(field, [Pass(3, cloud_fraction=0.2)])
    for days_ago in range(2, 17, 2):
        seed_watering(field, days_ago, duration_minutes=155)


def create_orchard(user: User, crop_code: str) -> Field:
    field = create_field(
        user,
        crop_code=crop_code,
        days_since_sowing=4000,
        days_since_creation=0,
        soil_type=SoilType.RED,
        irrigation_type=IrrigationType.DRIP,
        boundary=build_boundary(THANJAVUR, 0.8),
    )
    seed_weather(field, et0_mm=5)
    seed_watering(field, 6)
    return field


def create_resting_orchard(user: User) -> None:
    field = create_orchard(user, "mango")
    field.current_season.rest_start_date = field.get_local_date() - timedelta(days=5)
    db.session.commit()


def create_field_with_limited_water(user: User) -> None:
    field = create_field(user, crop_code="maize", days_since_sowing=35, duration_days=125)
    seed_weather(field, et0_mm=6)
    save_water_options(
        field,
        field.current_season,
        WaterOptions(remaining_watering_count=2),
        field.get_local_date(),
        start_dates=(),
    )
    db.session.commit()


def create_field_of_age(user: User, days_since_sowing: int) -> None:
    seed_weather(create_field(user, days_since_sowing=days_since_sowing), et0_mm=3.6)


def create_logged_field(user: User) -> None:
    field = create_wheat(user, 62)
    seed_watering(field, 41, mm=60)
    seed_watering(field, 22, duration_minutes=600)
    seed_watering(field, 0, duration_minutes=620)
    correct_rain(field, field.get_local_date() - timedelta(days=12), 20)
    db.session.commit()


SCENARIOS = {
    "irrigation_water_today": partial(
        create_wheat, watered_days_ago=15, et0_mm=5, moistures_pct=(23, 22, 21, 20, 19)
    ),
    "irrigation_no_pump": partial(create_wheat, setup=None, passes=()),
    "irrigation_limited_power": partial(
        create_wheat, setup={"horsepower": 5, "lift_m": 6, "power_hours_per_day": 6}
    ),
    "irrigation_not_yet": partial(create_wheat, watered_days_ago=13, rain_mm_by_offset={2: 4}),
    "irrigation_wait_for_rain": partial(create_wheat, rain_mm_by_offset={1: 38, 2: 9}),
    "irrigation_wait_for_canal": create_canal_field,
    "irrigation_rain_question": partial(create_wheat, rain_mm_by_offset={-1: 32}),
    "irrigation_unknown_watering": create_unknown_watering,
    "irrigation_unlogged": partial(create_wheat, watered_days_ago=30),
    "irrigation_sensor_wet": partial(create_wheat, watered_days_ago=3, moistures_pct=(42, 41, 40)),
    "irrigation_hand_check": partial(
        create_wheat, soil_type=SoilType.BLACK, moistures_pct=(39, 38, 37)
    ),
    "irrigation_sensor_jump": partial(create_wheat, moistures_pct=(20, 19, 30, 29)),
    "irrigation_rainfed": create_rainfed_field,
    "irrigation_paddy": create_paddy_field,
    "irrigation_ponded_paddy": partial(create_paddy_field, watered_days_ago=2),
    "irrigation_wind": partial(create_wheat, gust_km_h=75),
    "irrigation_limited_water": create_field_with_limited_water,
    "irrigation_coconut": partial(create_orchard, crop_code="coconut"),
    "irrigation_grapes": partial(create_orchard, crop_code="grapes"),
    "irrigation_resting": create_resting_orchard,
    "irrigation_pre_sowing": partial(create_field_of_age, days_since_sowing=-5),
    "irrigation_drip": create_drip_field,
    "irrigation_not_sown": partial(create_field_of_age, days_since_sowing=-25),
    "irrigation_drying": partial(create_field_of_age, days_since_sowing=143),
    "irrigation_harvest": partial(create_field_of_age, days_since_sowing=152),
    "irrigation_clouded": partial(
        create_wheat, watered_days_ago=8, passes=(Pass(22), Pass(2, cloud_fraction=1))
    ),
    "irrigation_stale_weather": partial(
        create_wheat, watered_days_ago=8, weather_age=timedelta(days=3)
    ),
    "irrigation_pending": create_field,
    "irrigation_log": create_logged_field,
}
