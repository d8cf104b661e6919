"""The test login's fields, dated relative to today."""

from datetime import time, timedelta

from sqlalchemy import select

from neerbhoomi.accounts.models import User
from neerbhoomi.accounts.users import delete_user
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import (
    THANJAVUR,
    build_boundary,
    create_field,
    create_user,
    seed_weather,
)
from neerbhoomi_dev.sample_names import translate_name
from neerbhoomi_dev.scenarios.conversations import create_history
from neerbhoomi_dev.scenarios.fields import create_plot
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import (
    BANANA_DRIP,
    TUBE_WELL,
    seed_setup,
    seed_shared_pump,
    seed_watering,
)

TEST_LOGIN_PHONE = "+919876543210"
MAX_SAMPLE_AGE = timedelta(days=1)
THIRUVARUR = (10.7921, 79.5812)
VIDISHA = (23.5814, 77.8623)
# The wheat and the potato are neighbours, so they have the same weather.
PUNJAB_ET0_MM = 3.6
# 90,000 L/h from 9 pm to 7 am.
SHARED_PUMP = {
    "name": "Tube well",
    "drum_litres": 200,
    "drum_fill_seconds": 8,
    "power_hours_per_day": 10,
    "power_start_time": time(21),
}


def create_wheat_farm(user: User) -> Field:
    """Due for water, with a dry corner and a sensor."""
    field = create_field(user, days_since_sowing=85)
    seed_weather(field, et0_mm=PUNJAB_ET0_MM)
    seed_setup(field, **TUBE_WELL)
    for days_ago in (62, 42, 21):
        seed_watering(field, days_ago)
    dry_corner = [
        Patch(fraction=0.3, canopy=-0.3, moisture=-0.1),
        Patch(fraction=0.1, canopy=-0.25, moisture=-0.1),
    ]
    earlier_passes = [
        Pass(days_ago, cloud_fraction=days_ago in (27, 52)) for days_ago in range(12, 85, 5)
    ]
    seed_scenes(field, [*earlier_passes, Pass(7, patches=dry_corner), Pass(2, patches=dry_corner)])
    seed_sensor(field, {22: 25, 21: 32, 1: 23.5})
    return field


def create_banana_farm(user: User) -> Field:
    field = create_field(
        user,
        name=translate_name("Banana garden", user.language),
        crop_code="banana",
        days_since_sowing=210,
        days_since_creation=20,
        soil_type=SoilType.RED,
        irrigation_type=IrrigationType.DRIP,
        boundary=build_boundary(THANJAVUR, 0.405),
    )
    seed_weather(field, et0_mm=4.2)
    seed_setup(field, **BANANA_DRIP)
    seed_scenes(field, [Pass(days_ago) for days_ago in range(3, 210, 5)])
    for days_ago in range(2, 21, 2):
        seed_watering(field, days_ago, duration_minutes=155)
    return field


def create_paddy_farm(user: User) -> None:
    """Heavy rain is forecast."""
    field = create_field(
        user,
        name=translate_name("River field", user.language),
        crop_code="rice",
        days_since_sowing=55,
        soil_type=SoilType.CLAY,
        boundary=build_boundary(THIRUVARUR, 0.8),
    )
    seed_weather(field, {1: {"rain_mm": 70}, 2: {"rain_mm": 12}}, et0_mm=4)
    seed_setup(field, horsepower=5, lift_m=12)
    seed_scenes(field, [Pass(days_ago) for days_ago in range(3, 55, 5)])
    for days_ago in range(6, 55, 6):
        seed_watering(field, days_ago)


def create_rainfed_farm(user: User) -> None:
    field = create_field(
        user,
        name=translate_name("Upland plot", user.language),
        crop_code="chickpea",
        days_since_sowing=60,
        soil_type=SoilType.BLACK,
        irrigation_type=IrrigationType.RAINFED,
        boundary=build_boundary(VIDISHA, 1.2),
    )
    seed_weather(
        field,
        {-24: {"rain_mm": 34}, -12: {"rain_mm": 41}, -5: {"rain_mm": 46}, 4: {"rain_mm": 18}},
        et0_mm=3.2,
    )
    seed_scenes(field, [Pass(days_ago) for days_ago in range(4, 60, 5)])


def create_clouded_farm(user: User) -> Field:
    field = create_plot(user, "low", crop_code="potato", days_since_sowing=65)
    seed_weather(field, et0_mm=PUNJAB_ET0_MM)
    for days_ago in range(2, 65, 5):
        seed_watering(field, days_ago)
    clear_passes = [Pass(days_ago) for days_ago in range(12, 65, 5)]
    seed_scenes(field, [*clear_passes, Pass(7, cloud_fraction=0.9), Pass(2, cloud_fraction=0.6)])
    return field


def create_sample_farms(user: User) -> list[Field]:
    """Store one farm of each kind, and return the neighbouring fields in Punjab."""
    wheat_field, banana_field = create_wheat_farm(user), create_banana_farm(user)
    create_paddy_farm(user)
    create_rainfed_farm(user)
    potato_field = create_clouded_farm(user)
    create_history(user, [wheat_field, banana_field], newest_age=timedelta(minutes=10))
    return [wheat_field, potato_field]


def create_wheat_plot(user: User, plot_key: str, watered_days_ago: int) -> Field:
    field = create_plot(user, plot_key, crop_code="wheat", days_since_sowing=80)
    seed_weather(field, et0_mm=PUNJAB_ET0_MM)
    for days_ago in range(watered_days_ago, 65, 20):
        seed_watering(field, days_ago)
    seed_scenes(field, [Pass(days_ago) for days_ago in range(2, 80, 5)])
    return field


def seed_test_login() -> None:
    """Create the test login, replacing one that is older than MAX_SAMPLE_AGE."""
    if user := db.session.scalar(select(User).where(User.phone == TEST_LOGIN_PHONE)):
        if get_current_time() - user.created_at < MAX_SAMPLE_AGE:
            return
        delete_user(user)
    user = create_user()
    neighbouring_fields = [
        *create_sample_farms(user),
        create_wheat_plot(user, "well", watered_days_ago=18),
        create_wheat_plot(user, "temple", watered_days_ago=15),
    ]
    seed_shared_pump(neighbouring_fields, **SHARED_PUMP)
    # Set last, so that an interrupted start leaves no test login with half of its fields.
    user.phone = TEST_LOGIN_PHONE
    db.session.commit()
