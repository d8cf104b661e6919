from dataclasses import replace
from datetime import date, timedelta

import pytest

from neerbhoomi.advice.cloud_guidance import CloudSituation, build_cloud_guidance
from neerbhoomi.advice.cloud_wording import render_cloud_guidance
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.localization import Language
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi.sensors.history import SensorHistory
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes, seed_unread_scene
from tests.fixtures.satellite import START_TIME

CLOUDED_PASSES = [Pass(12), Pass(7, cloud_fraction=1), Pass(2, cloud_fraction=0.6)]
PASSES_BY_SITUATION = {
    "pending": [],
    "clear": [Pass(2)],
    "partly_clouded": [Pass(2, cloud_fraction=0.1)],
    "unconfirmed_drop": [Pass(7), Pass(2, canopy=-0.3)],
    "clouded": CLOUDED_PASSES,
    "never_clear": CLOUDED_PASSES[1:],
    "outdated": [Pass(14)],
}

pytestmark = pytest.mark.usefixtures("stopped_clock")


def build_guidance(field, passes=(), **state_changes):
    seed_scenes(field, passes)
    return build_cloud_guidance(replace(load_field_state(field), **state_changes))


def build_sensor(reading_age_days):
    moisture = {START_TIME.date() - timedelta(reading_age_days): 22.0}
    return SensorHistory(zone_id=None, latest_reading=None, moisture_pct_by_date=moisture)


@pytest.mark.parametrize(("expected", "passes"), PASSES_BY_SITUATION.items())
def test_situation_follows_the_passes(field, passes, expected):
    assert build_guidance(field, passes).situation == expected


def test_failed_pass_keeps_the_last_image(field):
    seed_unread_scene(field, days_ago=2, status="failed")

    guidance = build_guidance(field, [Pass(7)])

    assert (guidance.situation, guidance.image_age_days) == ("failed", 7)


def test_future_sowing_date_is_not_pending(user):
    assert build_guidance(create_field(user, days_since_sowing=-5)).situation == "not_sown"


@pytest.mark.parametrize(
    ("age_days", "expected"), [(5, "high"), (6, "medium"), (11, "low"), (19, "low"), (20, "none")]
)
def test_confidence_falls_with_age(field, age_days, expected):
    assert build_guidance(field, [Pass(age_days), Pass(1, cloud_fraction=1)]).confidence == expected


@pytest.mark.parametrize(
    ("cloud_pct", "chance_pct", "outlook"),
    [
        (0, 90, "likely_clear"),
        (52, 50, "uncertain"),
        (80, 20, "likely_cloudy"),
        (None, None, "unknown"),
    ],
)
def test_next_pass_uses_the_forecast_of_its_date(field, cloud_pct, chance_pct, outlook):
    seed_weather(field, {3: {"pass_cloud_pct": cloud_pct}}, pass_cloud_pct=30)

    next_pass = build_guidance(field, CLOUDED_PASSES).next_pass

    assert next_pass.date == date(2027, 1, 11)
    assert (next_pass.clear_chance_pct, next_pass.outlook) == (chance_pct, outlook)


def test_walk_goes_to_the_weakest_zones_of_the_last_image(field):
    passes = [Pass(7, patches=[Patch(FieldRegion.SOUTH_EAST, ndvi=0.2)]), Pass(2, cloud_fraction=1)]

    assert build_guidance(field, passes).walk_region == "south_east"


def test_walk_goes_to_the_covered_zones_of_a_partly_clouded_image(field):
    passes = [Pass(2, cloud_fraction=0.05, cloud_region=FieldRegion.NORTH_WEST)]

    assert build_guidance(field, passes).walk_region == "north_west"


def test_seedlings_have_no_weakest_zones(user):
    field = create_field(user, days_since_sowing=15)

    assert build_guidance(field, CLOUDED_PASSES).walk_zone_ids == []


@pytest.mark.parametrize(
    ("sensor", "expected"),
    [
        (None, ("walk", "hand_test", "pair_sensor")),
        (build_sensor(reading_age_days=5), ("walk", "hand_test", "sync_sensor")),
        (build_sensor(reading_age_days=0), ("walk", "hand_test")),
    ],
)
def test_steps_depend_on_the_sensor(field, sensor, expected):
    assert build_guidance(field, CLOUDED_PASSES, sensor=sensor).steps == expected


def test_ripe_crop_gets_no_steps(user):
    field = create_field(user, days_since_sowing=145, duration_days=150)

    assert build_guidance(field, CLOUDED_PASSES).steps == ()


def test_sensor_is_not_named_as_a_basis_for_ponded_paddy(user):
    field = create_field(user, crop_code="rice")

    guidance = build_guidance(field, CLOUDED_PASSES, sensor=build_sensor(reading_age_days=0))

    assert not guidance.uses_sensor


@pytest.mark.parametrize("irrigation_type", [IrrigationType.FLOOD, IrrigationType.RAINFED])
def test_ponded_paddy_gets_no_hand_test(user, irrigation_type):
    field = create_field(user, crop_code="rice", irrigation_type=irrigation_type)

    assert build_guidance(field, CLOUDED_PASSES).steps == ("walk", "check_water_level")


@pytest.mark.parametrize(
    ("soil_type", "expected"), [(SoilType.SANDY, "palm dry"), (SoilType.BLACK, "ribbon")]
)
def test_hand_test_fits_the_soil(user, soil_type, expected):
    guidance = build_guidance(create_field(user, soil_type=soil_type), CLOUDED_PASSES)

    assert expected in render_cloud_guidance(guidance, Language.ENGLISH).steps[1].text


def test_clouded_note_names_the_image_the_next_pass_and_the_basis(field):
    seed_weather(field, pass_cloud_pct=10)
    guidance = build_guidance(field, CLOUDED_PASSES, sensor=build_sensor(reading_age_days=0))

    wording = render_cloud_guidance(guidance, Language.ENGLISH)

    assert wording.title == "Clouded. Showing 27 December"
    assert wording.message == (
        "The next pass, on 11 January, is likely to be clear. "
        "Water advice still follows your sensor and the weather."
    )


def test_card_of_a_field_without_a_clear_image_gives_only_the_basis(field):
    guidance = build_guidance(field, [Pass(2, cloud_fraction=1)])

    explanation = render_cloud_guidance(guidance, Language.ENGLISH).explanation

    assert explanation == "Water advice follows the weather and the crop's age."


def test_image_that_advice_no_longer_uses_is_not_named_as_a_basis(field):
    guidance = build_guidance(field, [Pass(22), Pass(2, cloud_fraction=1)])

    assert render_cloud_guidance(guidance, Language.ENGLISH).message.endswith("the crop's age.")


@pytest.mark.parametrize("language", Language)
def test_every_situation_has_its_own_title(field, language):
    guidance = build_guidance(field, CLOUDED_PASSES)
    imageless = {"never_clear", "not_sown", "pending"}
    variants = [
        replace(
            guidance, situation=item, image_date=None if item in imageless else date(2027, 1, 1)
        )
        for item in CloudSituation
    ]

    titles = {render_cloud_guidance(variant, language).title for variant in variants}

    assert len(titles) == len(CloudSituation)


def test_drop_lowers_kc_only_once_the_next_pass_confirms_it(user):
    field = create_field(user, days_since_sowing=125, duration_days=150)
    seed_weather(field)

    def compute_kc_after(scene):
        seed_scenes(field, [scene])
        return compute_plan(load_field_state(field)).today.kc

    kc_before = compute_kc_after(Pass(6, ndvi=0.7))

    assert compute_kc_after(Pass(3, ndvi=0.3)) == kc_before
    assert compute_kc_after(Pass(1, ndvi=0.3)) < kc_before


def test_image_with_many_covered_zones_has_medium_confidence(field):
    assert build_guidance(field, [Pass(1, cloud_fraction=0.35)]).confidence == "medium"
