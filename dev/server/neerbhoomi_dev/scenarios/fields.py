from datetime import timedelta

from shapely import Polygon

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.models import Field
from neerbhoomi.irrigation_events.waterings import (
    record_last_watering,
)
from neerbhoomi.satellite.models import SearchStatus
from neerbhoomi.satellite.subscriptions import subscribe_field
from neerbhoomi_dev.builders import PUNJAB, create_field, seed_weather
from neerbhoomi_dev.sample_names import translate_name
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes

# Each plot's name, and its corners in metres from PUNJAB.
PLOTS = {
    "well": (
        "Well side",
        [(90, 110), (160, 138), (200, 40), (172, 12), (132, 14)],
    ),
    "low": (
        "Low field",
        [(-60, -90), (18, -86), (22, -118), (16, -142), (-54, -144)],
    ),
    "road": (
        "Road plot",
        [(-250, 110), (-124, 76), (-126, 24), (-146, -10), (-272, 24)],
    ),
    "temple": (
        "Temple plot",
        [(110, -60), (200, -48), (184, -120), (118, -128)],
    ),
}


def create_plot(user: User, plot_key: str, crop_code: str, days_since_sowing: int = 70) -> Field:
    name, corners = PLOTS[plot_key]
    boundary = LocalPlane.from_origin(*PUNJAB).unproject_polygon(Polygon(corners))
    name = translate_name(name, user.language)
    return create_field(
        user, name=name, boundary=boundary, crop_code=crop_code, days_since_sowing=days_since_sowing
    )


def create_field_list(user: User) -> None:
    """One field each: stressed and due for water, healthy, clouded, pending and failed."""
    stressed_field = create_field(user)
    seed_weather(stressed_field, et0_mm=4)
    record_last_watering(stressed_field, stressed_field.get_local_date() - timedelta(days=24))
    patches = [Patch(fraction=0.35, ndvi=0.45), Patch(fraction=0.08, ndvi=0.2)]
    seed_scenes(stressed_field, [Pass(2, ndvi=0.75, patches=patches)])

    seed_scenes(create_plot(user, "well", crop_code="mustard"), [Pass(2, ndvi=0.74)])
    seed_scenes(
        create_plot(user, "low", crop_code="potato"),
        [Pass(12, ndvi=0.62, patches=[Patch(ndvi=0.44)]), Pass(7, 0.9), Pass(2, 0.6)],
    )
    create_plot(user, "road", crop_code="chickpea", days_since_sowing=20)
    failed_field = create_plot(user, "temple", crop_code="onion", days_since_sowing=30)
    subscribe_field(failed_field, has_new_zones=False).search_status = SearchStatus.FAILED


SCENARIOS = {"field_list": create_field_list}
