import pytest

from neerbhoomi.advice.insights.findings import Diagnosis, EvidenceStance, InsightConfidence
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi_dev.scenarios.insights import DRY_READINGS, MOIST_READINGS
from neerbhoomi_dev.scene_builders import Pass, Patch

DRY_CORNER = [Pass(2, patches=[Patch(moisture=-0.2)])]
PALE_FIELD = [Pass(2, nitrogen=-0.18)]


def list_disagreeing_sources(insight):
    evidence = insight.findings[0].evidence
    return [item.source for item in evidence if item.stance is EvidenceStance.DISAGREES]


def test_ndwi_and_msi_of_one_image_give_low_confidence(create_insight):
    insight = create_insight(DRY_CORNER, watered_days_ago=())

    assert (insight.diagnosis, insight.confidence) == (
        Diagnosis.WATER_STRESS,
        InsightConfidence.LOW,
    )


def test_agreeing_balance_gives_medium_confidence(create_insight):
    assert create_insight(DRY_CORNER, watered_days_ago=[19]).confidence is InsightConfidence.MEDIUM


def test_agreeing_balance_and_sensor_give_high_confidence(create_insight):
    insight = create_insight(DRY_CORNER, watered_days_ago=[19], readings=DRY_READINGS)

    assert insight.confidence is InsightConfidence.HIGH


def test_old_image_lowers_confidence(create_insight):
    fresh, old = (create_insight([Pass(age)], readings=MOIST_READINGS) for age in (2, 14))

    assert (fresh.confidence, old.confidence) == (InsightConfidence.HIGH, InsightConfidence.MEDIUM)


def test_routine_drip_watering_keeps_confidence_of_healthy_field(create_insight):
    insight = create_insight(irrigation_type=IrrigationType.DRIP, watered_days_ago=[3])

    assert (insight.diagnosis, insight.confidence) == (Diagnosis.HEALTHY, InsightConfidence.MEDIUM)
    assert "has not run short of water" in insight.summary


def test_summary_states_date_of_old_image(create_insight):
    assert "The last clear image is from 26 December." in create_insight([Pass(14)]).summary


def test_clouded_zones_are_no_patch(create_insight):
    insight = create_insight([Pass(2, cloud_fraction=0.05)])

    assert insight.diagnosis is Diagnosis.HEALTHY
    assert "Cloud hid part of the field." in insight.summary


def test_mild_difference_along_edge_is_no_patch(create_insight):
    passes = [Pass(2, patches=[Patch(FieldRegion.NORTH, fraction=0.08, moisture=-0.12)])]

    assert create_insight(passes).diagnosis is Diagnosis.HEALTHY


def test_same_difference_in_interior_is_patch(create_insight):
    passes = [Pass(2, patches=[Patch(FieldRegion.CENTRE, fraction=0.15, moisture=-0.12)])]

    assert create_insight(passes).diagnosis is Diagnosis.UNEVEN_WATERING


def test_leaves_are_not_called_normal_where_water_map_shows_stress(create_insight):
    insight = create_insight([Pass(2, patches=[Patch(fraction=0.35, ndvi=0.1)])])

    assert "do not look dry" not in insight.summary


def test_waterlogging_of_two_weeks_ago_is_described_as_past(create_insight):
    passes = [Pass(9, patches=[Patch(canopy=-0.3)])]

    insight = create_insight(passes, watered_days_ago=[18], rain_mm_by_offset={-14: 140})

    assert insight.title == "Standing water may have hurt the crop in the north-east corner"


def test_separate_patches_are_listed_by_urgency(create_insight):
    patches = [Patch(FieldRegion.WEST, nitrogen=-0.14), Patch(moisture=-0.2)]

    insight = create_insight([Pass(2, patches=patches)], watered_days_ago=[19])

    diagnoses = [item.finding.diagnosis for item in insight.findings]
    assert diagnoses == [Diagnosis.WATER_STRESS, Diagnosis.NITROGEN_SHORTAGE]


def test_drought_is_found_without_any_image(create_insight):
    assert create_insight([], watered_days_ago=[30]).title == "The whole field is dry"


def test_watering_after_image_turns_stress_into_recovery_check(create_insight):
    insight = create_insight(DRY_CORNER, watered_days_ago=[22, 1])

    assert insight.title == "The north-east corner looked dry in the last image"
    assert insight.actions[0] == "See whether the plants in the north-east corner have recovered."


def test_dry_leaves_over_moist_balance_ask_for_hand_check(create_insight):
    insight = create_insight([Pass(7), Pass(2, moisture=-0.2)])

    assert list_disagreeing_sources(insight) == ["balance"]
    assert insight.actions[0].startswith("Feel the soil")


def test_healthy_leaves_with_depleted_balance_request_a_soil_check(create_insight):
    insight = create_insight(watered_days_ago=[35])

    assert list_disagreeing_sources(insight) == ["satellite"]
    assert insight.actions[1].startswith("Feel the soil")


def test_wet_sensor_over_due_balance_on_clay_asks_for_hand_check(create_insight):
    insight = create_insight(watered_days_ago=[19], readings={0: 40}, soil_type=SoilType.CLAY)

    assert list_disagreeing_sources(insight) == ["sensor", "balance"]
    assert insight.actions[0].startswith("Check the soil by hand.")


def test_green_crop_at_harvest_date_suggests_longer_duration(create_insight):
    insight = create_insight([Pass(2, ndvi=0.75)], days_since_sowing=145)

    assert "give the crop more days" in insight.actions[-1]


def test_excluded_reading_is_reported(create_insight):
    insight = create_insight(readings={0: 0})

    assert "Your sensor's latest reading looks wrong." in insight.summary


@pytest.mark.parametrize(
    ("irrigation_type", "expected_word"),
    [
        (IrrigationType.FLOOD, "channel"),
        (IrrigationType.DRIP, "drippers"),
        (IrrigationType.SPRINKLER, "sprinklers"),
    ],
)
def test_uneven_watering_names_equipment_of_field(create_insight, irrigation_type, expected_word):
    insight = create_insight(DRY_CORNER, irrigation_type=irrigation_type, watered_days_ago=[4, 1])

    assert expected_word in " ".join(insight.actions)


def test_urea_is_limited_to_60_kg_per_hectare(create_insight):
    assert (
        "35 kilograms of urea over that area (1.5 acres)" in create_insight(PALE_FIELD).actions[1]
    )


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"crop_code": "chickpea"}, "Do not add urea"),
        ({"days_since_sowing": 100}, "too late in the season"),
        ({"rain_mm_by_offset": {1: 40}}, "Add no urea before the heavy rain of 10 January"),
    ],
)
def test_no_urea_dose_is_given_where_it_would_be_wasted(create_insight, options, expected_text):
    actions = " ".join(create_insight(PALE_FIELD, **options).actions)

    assert expected_text in actions
    assert "kilograms" not in actions


def test_scouting_names_likely_problem_of_crop(create_insight):
    insight = create_insight([Pass(7), Pass(2, patches=[Patch(canopy=-0.3)])])

    assert "yellow rust" in insight.actions[0]
