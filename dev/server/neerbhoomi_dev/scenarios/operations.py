"""The week's field operations, and the states of a rainfed field."""

from collections.abc import Mapping
from datetime import timedelta
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.operation_builders import seed_operation
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering


def create_wheat_with_due_work(user: User, *, is_sprayed: bool = False) -> None:
    """The second split of urea is due, the weather favours rust, and frost is forecast."""
    field = create_field(user, days_since_sowing=46)
    seed_weather(field, {3: {"t_min_c": -2}}, et0_mm=4, t_min_c=8, t_max_c=19, humidity_pct=85)
    seed_watering(field, 21)
    seed_setup(field, **TUBE_WELL)
    if is_sprayed:
        seed_operation(field, "spray", "propiconazole", days_ago=2)


def create_unsown_field(
    user: User,
    rain_mm_by_offset: Mapping[int, float],
    days_until_sowing: int = 6,
    irrigation_type: IrrigationType = IrrigationType.RAINFED,
) -> Field:
    # Seeded weather starts on the sowing date, which therefore moves afterwards.
    field = create_field(
        user, crop_code="soybean", days_since_sowing=20, irrigation_type=irrigation_type
    )
    rain = {offset: {"rain_mm": depth_mm} for offset, depth_mm in rain_mm_by_offset.items()}
    seed_weather(field, rain, et0_mm=4)
    field.current_season.sowing_date = field.get_local_date() + timedelta(days=days_until_sowing)
    field.current_season.is_sowing_planned = True
    db.session.commit()
    return field


def create_dry_field(user: User) -> None:
    field = create_field(
        user, crop_code="cotton", days_since_sowing=55, irrigation_type=IrrigationType.RAINFED
    )
    seed_weather(field, {-13: {"rain_mm": 4}}, et0_mm=5)


SCENARIOS = {
    "operations_due": create_wheat_with_due_work,
    "operations_sprayed": partial(create_wheat_with_due_work, is_sprayed=True),
    "operations_wait_to_sow": partial(
        create_unsown_field, rain_mm_by_offset={-11: 6, -6: 21, -5: 5, 3: 4, 5: 38, 6: 20}
    ),
    "operations_sow": partial(create_unsown_field, rain_mm_by_offset={-6: 21, -3: 48, -2: 24}),
    "operations_assumed_sowing": partial(
        create_unsown_field, rain_mm_by_offset={-8: 48, -6: 45}, days_until_sowing=-3
    ),
    "operations_dry_spell": create_dry_field,
}
