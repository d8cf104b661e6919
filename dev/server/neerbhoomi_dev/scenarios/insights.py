"""One field for each diagnosis. ET0 is fixed, so that each diagnosis holds on any date."""

from collections.abc import Callable, Mapping, Sequence
from functools import partial

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.insights.findings import Diagnosis
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.fields.models import Field
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi_dev.builders import build_boundary, create_closed_season, create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import seed_watering

HEALTHY_PASSES = (Pass(7), Pass(2))
# Moisture by days ago, after a watering 19 and 5 days ago.
DRY_READINGS = {19: 30, 15: 27, 0: 19}
MOIST_READINGS = {6: 20, 5: 30, 3: 28.6, 0: 27.5}


def build_passes(patch: Patch, *, is_repeated: bool = False) -> list[Pass]:
    """Return a pass of 2 days ago with patch, and one of 7 days ago."""
    return [Pass(7, patches=[patch] if is_repeated else []), Pass(2, patches=[patch])]


def seed_past_season(field: Field, years_ago: int, patches: Sequence[Patch]) -> None:
    season = create_closed_season(field, "wheat", 365 * years_ago + 70, duration_days=150)
    seed_scenes(field, [Pass(365 * years_ago, patches=patches)], season=season)


def create_observed_field(
    user: User,
    passes: Sequence[Pass] = HEALTHY_PASSES,
    *,
    crop_code: str = "wheat",
    days_since_sowing: int = 70,
    duration_days: int = 150,
    area_ha: float = 0.6,
    soil_type: SoilType = SoilType.ALLUVIAL,
    irrigation_type: IrrigationType = IrrigationType.FLOOD,
    watered_days_ago: Sequence[int] = (5,),
    rain_mm_by_offset: Mapping[int, float] | None = None,
    readings: Mapping[int, float] | None = None,
    sensor_region: FieldRegion = FieldRegion.CENTRE,
    past_patches: Sequence[Sequence[Patch]] = (),
) -> Field:
    """Store a crop with every source. past_patches has one entry per earlier season."""
    field = create_field(
        user,
        crop_code=crop_code,
        days_since_sowing=days_since_sowing,
        days_since_creation=0,
        duration_days=duration_days,
        boundary=build_boundary(area_ha=area_ha),
        soil_type=soil_type,
        irrigation_type=irrigation_type,
    )
    rain = {offset: {"rain_mm": depth} for offset, depth in (rain_mm_by_offset or {}).items()}
    seed_weather(field, rain, et0_mm=4.6)
    for days_ago in watered_days_ago:
        seed_watering(field, days_ago)
    seed_scenes(field, passes)
    if readings:
        seed_sensor(field, readings, region=sensor_region)
    for years_ago, patches in enumerate(past_patches, start=1):
        seed_past_season(field, years_ago, patches)
    return field


FIELD_BUILDERS: dict[Diagnosis, Callable[[User], Field]] = {
    Diagnosis.WATER_STRESS: partial(
        create_observed_field,
        passes=build_passes(Patch(canopy=-0.3, moisture=-0.15)),
        watered_days_ago=[19],
        readings=DRY_READINGS,
    ),
    Diagnosis.WATERLOGGING: partial(
        create_observed_field,
        passes=build_passes(Patch(FieldRegion.SOUTH_WEST, canopy=-0.3, moisture=0.15)),
        soil_type=SoilType.CLAY,
        watered_days_ago=[10],
        rain_mm_by_offset={-6: 70, -5: 45},
    ),
    Diagnosis.UNEVEN_WATERING: partial(
        create_observed_field, passes=build_passes(Patch(moisture=-0.2), is_repeated=True)
    ),
    Diagnosis.NEEDS_SCOUTING: partial(
        create_observed_field, passes=build_passes(Patch(FieldRegion.CENTRE, canopy=-0.35))
    ),
    Diagnosis.NITROGEN_SHORTAGE: partial(
        create_observed_field,
        passes=build_passes(Patch(FieldRegion.WEST, nitrogen=-0.14), is_repeated=True),
    ),
    Diagnosis.POOR_EMERGENCE: partial(
        create_observed_field,
        passes=[Pass(2, ndvi=0.42, patches=[Patch(ndvi=0.18)])],
        days_since_sowing=29,
    ),
    Diagnosis.WEAK_EVERY_SEASON: partial(
        create_observed_field,
        passes=build_passes(Patch(canopy=-0.3), is_repeated=True),
        past_patches=[[Patch(canopy=-0.3)]] * 2,
    ),
    Diagnosis.HARVEST: partial(create_observed_field, days_since_sowing=152, watered_days_ago=[30]),
    Diagnosis.RIPENING: partial(create_observed_field, days_since_sowing=135),
    Diagnosis.EARLY_GROWTH: partial(create_observed_field, days_since_sowing=22),
    Diagnosis.HEALTHY: partial(create_observed_field, readings=MOIST_READINGS),
    Diagnosis.MOSTLY_CLOUDED: partial(create_observed_field, passes=[Pass(2, cloud_fraction=0.3)]),
    Diagnosis.NOT_SOWN: partial(
        create_observed_field, passes=(), days_since_sowing=-25, watered_days_ago=()
    ),
    Diagnosis.NOT_ENOUGH_EVIDENCE: partial(
        create_observed_field,
        passes=[Pass(27), Pass(7, cloud_fraction=1), Pass(2, cloud_fraction=1)],
    ),
}

SCENARIOS = {
    **{f"insight_{diagnosis}": build_field for diagnosis, build_field in FIELD_BUILDERS.items()},
    "insight_soil_check": partial(create_observed_field, watered_days_ago=()),
    "insight_disagreement": partial(
        create_observed_field,
        passes=[Pass(2, patches=[Patch(moisture=-0.2), Patch(FieldRegion.WEST, nitrogen=-0.14)])],
        watered_days_ago=[5],
        readings=MOIST_READINGS,
        sensor_region=FieldRegion.NORTH_EAST,
    ),
}
