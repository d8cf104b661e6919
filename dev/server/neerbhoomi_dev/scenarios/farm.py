"""Neighbouring fields on one tube well."""

from collections.abc import Sequence
from datetime import time
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import PUNJAB, build_boundary, create_field, seed_weather
from neerbhoomi_dev.sample_names import translate_sample_names
from neerbhoomi_dev.scenarios.irrigation import DRY_CORNER
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import seed_shared_pump, seed_watering

# 36,000 L/h from 10 pm to 5 am.
NIGHT_PUMP = {
    "name": "Tube well",
    "drum_litres": 200,
    "drum_fill_seconds": 20,
    "power_hours_per_day": 7,
    "power_start_time": time(22),
}
# The name, the area in ha, and the offsets north and east in degrees.
PLOTS = (
    ("Bagiya", 0.26, 0.0005, -0.001),
    ("Nahar wala", 0.4, -0.0005, 0),
    ("Sadak wala", 0.25, 0.0005, 0.0012),
    ("Kuan wala", 0.2, -0.0005, 0.0014),
    ("Pipal wala", 0.2, -0.0005, -0.0014),
)


def create_farm(
    user: User, watered_days_ago: Sequence[int] = (17, 15, 8, 5, 2), **pump: object
) -> list[Field]:
    """Store one wheat field for each item of watered_days_ago. A field is due after 16 days."""
    fields: list[Field] = []
    for (name, area_ha, north_deg, east_deg), last_days_ago in zip(
        PLOTS, watered_days_ago, strict=False
    ):
        boundary = build_boundary((PUNJAB[0] + north_deg, PUNJAB[1] + east_deg), area_ha)
        field = create_field(user, name=name, days_since_sowing=85, boundary=boundary)
        seed_weather(field, {-12: {"rain_mm": 7}}, et0_mm=4.9)
        for days_ago in range(last_days_ago, 75, 14):
            seed_watering(field, days_ago)
        seed_scenes(field, [Pass(7), Pass(2, canopy=0.05, patches=() if fields else DRY_CORNER)])
        fields.append(field)
    seed_shared_pump(fields, **NIGHT_PUMP | pump)
    translate_sample_names(user)
    db.session.commit()
    return fields


def create_rained_farm(user: User) -> None:
    for field in create_farm(user, [18, 18, 18], drum_fill_seconds=5):
        seed_weather(field, {-1: {"rain_mm": 35}}, et0_mm=4.9)


SCENARIOS = {
    "farm_five_plots": create_farm,
    "farm_one_plot_tonight": partial(create_farm, watered_days_ago=[17]),
    "farm_two_plots_tonight": partial(create_farm, watered_days_ago=[18, 17], drum_fill_seconds=10),
    "farm_rain_question": create_rained_farm,
    "farm_short_power": partial(create_farm, watered_days_ago=[17] * 5, power_hours_per_day=4),
}
