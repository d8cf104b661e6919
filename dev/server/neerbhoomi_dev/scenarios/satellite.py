from collections.abc import Sequence
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.models import SceneStatus
from neerbhoomi_dev.builders import build_boundary, create_closed_season, create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes, seed_unread_scene
from neerbhoomi_dev.water_builders import seed_watering

DRY_CORNER = [Patch(fraction=0.25, canopy=-0.25, moisture=-0.2), Patch(fraction=0.18, canopy=-0.25)]
DRYING_CORNER = [Patch(fraction=0.2, canopy=-0.2, moisture=-0.1)]
READY_PASSES = [Pass(12), Pass(7, patches=DRYING_CORNER), Pass(2, patches=DRY_CORNER)]
CLOUDED_PASSES = [
    Pass(12, patches=DRY_CORNER),
    Pass(7, cloud_fraction=0.88),
    Pass(2, cloud_fraction=0.6),
]


def list_ordinary_passes(first_days_ago: int, last_days_ago: int, canopy: float = 0) -> list[Pass]:
    """Return a pass every five days, with a little scatter and every fifth one clouded."""
    return [
        Pass(days_ago, cloud_fraction=index % 5 == 3, canopy=canopy + (index * 2 % 5 - 2) / 80)
        for index, days_ago in enumerate(range(last_days_ago, first_days_ago + 1, 5))
    ]


def create_observed_field(
    user: User, passes: Sequence[Pass], days_since_sowing: int = 85, area_ha: float = 0.86
) -> Field:
    """Create wheat that has ordinary passes from its sowing up to the first of passes."""
    boundary = build_boundary(area_ha=area_ha)
    field = create_field(user, days_since_sowing=days_since_sowing, boundary=boundary)
    seed_weather(field, pass_cloud_pct=15)
    for days_ago in range(9, days_since_sowing, 15):
        seed_watering(field, days_ago, mm=60)
    earlier = list_ordinary_passes(days_since_sowing, passes[0].days_ago + 5) if passes else []
    seed_scenes(field, [*earlier, *passes], variation=0.14)
    return field


def create_failed_field(user: User) -> None:
    seed_unread_scene(create_observed_field(user, []), days_ago=2, status=SceneStatus.FAILED)


def create_field_with_long_name(user: User) -> None:
    create_observed_field(user, READY_PASSES).name = "மேற்குக் கால்வாய் ஓரத்துப் பெரிய வயல்"
    db.session.commit()


def create_field_with_seasons(user: User) -> None:
    field = create_observed_field(user, READY_PASSES)
    for crop_code, days_ago, duration_days in (("rice", 215, 120), ("wheat", 445, 150)):
        season = create_closed_season(field, crop_code, days_ago, duration_days)
        passes = list_ordinary_passes(days_ago, days_ago - duration_days, canopy=-0.07)
        seed_scenes(field, passes, season=season)


SCENARIOS = {
    "satellite_pending": partial(create_observed_field, passes=[]),
    "satellite_ready": partial(create_observed_field, passes=READY_PASSES),
    "satellite_partly_clouded": partial(
        create_observed_field, passes=[Pass(2, cloud_fraction=0.1)]
    ),
    "satellite_clouded": partial(create_observed_field, passes=CLOUDED_PASSES),
    "satellite_never_clear": partial(
        create_observed_field,
        passes=[
            Pass(days_ago, cloud_fraction=1 - days_ago % 4 / 10) for days_ago in range(27, 0, -5)
        ],
        days_since_sowing=30,
    ),
    "satellite_unconfirmed_drop": partial(create_observed_field, passes=[Pass(2, canopy=-0.28)]),
    "satellite_failed": create_failed_field,
    "satellite_small_crop": partial(
        create_observed_field, passes=[Pass(2, ndvi=0.29)], days_since_sowing=26
    ),
    "satellite_ripening": partial(create_observed_field, passes=[Pass(2)], days_since_sowing=144),
    "satellite_tiny_field": partial(create_observed_field, passes=[Pass(2)], area_ha=0.1),
    "satellite_old_image": partial(
        create_observed_field,
        passes=[
            Pass(22, patches=DRY_CORNER),
            *(Pass(age, cloud_fraction=1) for age in (17, 12, 7, 2)),
        ],
    ),
    "satellite_long_name": create_field_with_long_name,
    "satellite_seasons": create_field_with_seasons,
}
