"""Each test holds one source constant, and shows that another one decides the diagnosis."""

from neerbhoomi.advice.insights.findings import Diagnosis
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi_dev.scenarios.insights import MOIST_READINGS, build_passes
from neerbhoomi_dev.scene_builders import Pass, Patch

DRY_PATCH = build_passes(Patch(moisture=-0.2))
PALE_PATCH = build_passes(Patch(nitrogen=-0.14))
NEWLY_THIN_PATCH = build_passes(Patch(canopy=-0.3))
ALWAYS_THIN_PATCH = build_passes(Patch(canopy=-0.3), is_repeated=True)
DOWNPOUR = {-6: 70, -5: 60}


def test_dry_patch_is_water_stress_or_uneven_watering_by_log(create_insight):
    assert create_insight(DRY_PATCH, watered_days_ago=[19]).diagnosis is Diagnosis.WATER_STRESS
    assert create_insight(DRY_PATCH, watered_days_ago=[5]).diagnosis is Diagnosis.UNEVEN_WATERING


def test_dry_patch_is_root_damage_or_uneven_watering_by_sensor_position(create_insight):
    inside, outside = (
        create_insight(DRY_PATCH, readings=MOIST_READINGS, sensor_region=region)
        for region in (FieldRegion.NORTH_EAST, FieldRegion.SOUTH_WEST)
    )

    assert inside.diagnosis is Diagnosis.NEEDS_SCOUTING
    assert outside.diagnosis is Diagnosis.UNEVEN_WATERING


def test_pale_patch_is_nitrogen_shortage_or_waterlogging_by_rain(create_insight):
    assert create_insight(PALE_PATCH).diagnosis is Diagnosis.NITROGEN_SHORTAGE
    assert (
        create_insight(PALE_PATCH, rain_mm_by_offset=DOWNPOUR).diagnosis is Diagnosis.WATERLOGGING
    )


def test_pale_thin_patch_is_nitrogen_shortage_or_disease_by_earlier_image(create_insight):
    patch = Patch(FieldRegion.CENTRE, canopy=-0.2, nitrogen=-0.14)

    lasting, sudden = build_passes(patch, is_repeated=True), build_passes(patch)

    assert create_insight(lasting).diagnosis is Diagnosis.NITROGEN_SHORTAGE
    assert create_insight(sudden).diagnosis is Diagnosis.NEEDS_SCOUTING


def test_thin_patch_is_pest_or_waterlogging_by_rain(create_insight):
    after_rain = create_insight(NEWLY_THIN_PATCH, rain_mm_by_offset=DOWNPOUR)

    assert create_insight(NEWLY_THIN_PATCH).diagnosis is Diagnosis.NEEDS_SCOUTING
    assert after_rain.diagnosis is Diagnosis.WATERLOGGING


def test_thin_patch_is_pest_or_water_stress_by_balance(create_insight):
    moist, parched = (create_insight(NEWLY_THIN_PATCH, watered_days_ago=[age]) for age in (5, 30))

    assert moist.diagnosis is Diagnosis.NEEDS_SCOUTING
    assert [item.title for item in parched.findings] == ["The north-east corner is dry"]


def test_thin_patch_is_pest_or_weak_ground_by_past_season(create_insight):
    new, recurring = (
        create_insight(ALWAYS_THIN_PATCH, past_patches=[[Patch(region, canopy=-0.3)]])
        for region in (FieldRegion.SOUTH_WEST, FieldRegion.NORTH_EAST)
    )

    assert new.diagnosis is Diagnosis.NEEDS_SCOUTING
    assert recurring.diagnosis is Diagnosis.WEAK_EVERY_SEASON


def test_young_thin_patch_is_poor_emergence_or_pest_by_earlier_image(create_insight):
    latest_pass = Pass(2, ndvi=0.45, patches=[Patch(ndvi=0.18)])

    never_grew, died_back = (
        create_insight([Pass(7, ndvi=ndvi), latest_pass], days_since_sowing=32)
        for ndvi in (0.2, 0.38)
    )

    assert never_grew.diagnosis is Diagnosis.POOR_EMERGENCE
    assert died_back.diagnosis is Diagnosis.NEEDS_SCOUTING


def test_young_thin_patch_is_poor_emergence_or_weak_ground_by_past_season(create_insight):
    passes = [Pass(2, ndvi=0.45, patches=[Patch(ndvi=0.18)])]

    recurring = create_insight(passes, days_since_sowing=32, past_patches=[[Patch(canopy=-0.3)]])

    assert create_insight(passes, days_since_sowing=32).diagnosis is Diagnosis.POOR_EMERGENCE
    assert recurring.diagnosis is Diagnosis.WEAK_EVERY_SEASON


def test_low_ndvi_is_read_by_crop_age(create_insight):
    diagnoses = {
        age_days: create_insight([Pass(2, ndvi=0.25)], days_since_sowing=age_days).diagnosis
        for age_days in (20, 48, 80, 135, 155)
    }

    assert diagnoses == {
        20: Diagnosis.EARLY_GROWTH,
        48: Diagnosis.POOR_EMERGENCE,
        80: Diagnosis.NEEDS_SCOUTING,
        135: Diagnosis.RIPENING,
        155: Diagnosis.HARVEST,
    }


def test_falling_ndvi_is_problem_or_ripening_by_crop_age(create_insight):
    passes = [Pass(12, ndvi=0.7), Pass(7, ndvi=0.58), Pass(2, ndvi=0.46)]

    assert create_insight(passes, days_since_sowing=80).diagnosis is Diagnosis.NEEDS_SCOUTING
    assert create_insight(passes, days_since_sowing=128).diagnosis is Diagnosis.RIPENING


def test_dip_of_ndvi_is_problem_or_flowering_by_crop(create_insight):
    passes = [Pass(7, ndvi=0.76), Pass(2, ndvi=0.63)]

    assert create_insight(passes, crop_code="wheat").diagnosis is Diagnosis.NEEDS_SCOUTING
    assert create_insight(passes, crop_code="mustard").diagnosis is Diagnosis.HEALTHY


def test_abrupt_drop_is_haze_or_problem_by_next_image(create_insight):
    unconfirmed = [Pass(12), Pass(7), Pass(2, ndvi=0.4)]
    confirmed = [Pass(12), Pass(7, ndvi=0.4), Pass(2, ndvi=0.4)]

    assert create_insight(unconfirmed).diagnosis is Diagnosis.NOT_ENOUGH_EVIDENCE
    assert create_insight(confirmed).diagnosis is Diagnosis.NEEDS_SCOUTING


def test_green_field_is_healthy_or_short_of_water_by_balance(create_insight):
    assert create_insight(watered_days_ago=[5]).diagnosis is Diagnosis.HEALTHY
    assert create_insight(watered_days_ago=[23]).diagnosis is Diagnosis.WATER_STRESS


def test_downpour_is_waterlogging_or_harmless_by_soil(create_insight):
    clay, sand = (
        create_insight(rain_mm_by_offset={-1: 110}, soil_type=soil_type)
        for soil_type in (SoilType.CLAY, SoilType.SANDY)
    )

    assert (clay.diagnosis, sand.diagnosis) == (Diagnosis.WATERLOGGING, Diagnosis.HEALTHY)


def test_downpour_is_waterlogging_or_harmless_by_crop(create_insight):
    wheat, rice = (
        create_insight(rain_mm_by_offset={-1: 130}, crop_code=code) for code in ("wheat", "rice")
    )

    assert (wheat.diagnosis, rice.diagnosis) == (Diagnosis.WATERLOGGING, Diagnosis.HEALTHY)


def test_high_reading_is_waterlogging_or_normal_by_calibration(create_insight):
    above_capacity = {20: 27, 5: 21, 4: 42, 0: 41}
    at_capacity = {20: 43, 5: 37, 4: 42, 0: 41}

    saturated, normal = (
        create_insight(readings=readings, watered_days_ago=[20, 4])
        for readings in (above_capacity, at_capacity)
    )

    assert (saturated.diagnosis, normal.diagnosis) == (Diagnosis.WATERLOGGING, Diagnosis.HEALTHY)
