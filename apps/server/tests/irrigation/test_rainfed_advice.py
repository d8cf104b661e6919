from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import delete, select

from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.advice.planned_sowing import postpone_sowing
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_checks.history import FieldChecks
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi.satellite.models import SceneSubscription
from neerbhoomi.satellite.subscriptions import subscribe_field
from neerbhoomi.tasks.sowing import postpone_dry_sowings
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import create_rainfed_field
from neerbhoomi_dev.scenarios.operations import create_unsown_field
from tests.field_operations.states import build_state

# A Monday.
JUNE_DAY = date(2027, 6, 14)


def build_rainfed_state(rain_mm_by_offset, age_days=-5, today=JUNE_DAY, crop_code="soybean"):
    return build_state(
        age_days,
        today=today,
        crop_code=crop_code,
        irrigation_type="rainfed",
        rain_mm_by_offset=rain_mm_by_offset,
    )


def render_today(state):
    plan = compute_plan(state)
    return render_advice(state, plan, plan.today, Language.ENGLISH)


@pytest.mark.parametrize(
    ("rain_mm_by_offset", "expected"),
    [
        ({}, "Wait. Sow after a good rain"),
        ({-3: 40, -1: 39}, "Wait. Sow after a good rain"),
        ({-3: 40, -1: 40}, "Sow now"),
        ({-4: 32, 3: 4, 4: 58}, "Wait. Sow after Friday’s rain"),
        ({-4: 32, 10: 90}, "Wait. Sow after a good rain"),
        ({-3: 90, 1: 70}, "Wait. Sow after tomorrow’s rain"),
        # Showers before the monsoon do not count.
        ({-25: 70, -1: 30}, "Wait. Sow after a good rain"),
    ],
)
def test_sowing_needs_80_mm_of_recent_rain(rain_mm_by_offset, expected):
    assert render_today(build_rainfed_state(rain_mm_by_offset)).headline == expected


@pytest.mark.parametrize(("days_ago", "expected"), [(12, "sow"), (50, "wait_to_sow")])
def test_winter_crop_is_sown_while_the_monsoons_moisture_lasts(days_ago, expected):
    rain_mm_by_offset = {-55: 60, -days_ago: 60}
    state = build_rainfed_state(rain_mm_by_offset, today=date(2027, 10, 20), crop_code="chickpea")

    assert compute_plan(state).today.decision == expected


def test_distant_sowing_date_gets_no_sowing_decision():
    state = build_rainfed_state({-1: 100}, age_days=-30)

    assert compute_plan(state).today.decision == "not_sown"


@pytest.mark.parametrize(
    ("feel", "rain_mm", "expected"),
    [
        ("moist", 40, "Sow now"),
        ("drying", 90, "Wait. Sow after a good rain"),
        ("wet", 90, "Wait a day or two"),
    ],
)
def test_soil_check_outranks_the_rain(feel, rain_mm, expected):
    checks = FieldChecks({JUNE_DAY: SoilFeel(feel)})

    text = render_today(replace(build_rainfed_state({-2: rain_mm}), checks=checks))

    assert text.headline == expected


def test_corrected_rain_counts_towards_sowing():
    state = build_rainfed_state({-1: 30})
    log = replace(state.log, rain_mm_by_date={JUNE_DAY - timedelta(days=1): 85})

    assert compute_plan(replace(state, log=log)).today.decision == "sow"


def test_outlook_separates_fallen_from_forecast_rain():
    outlook = compute_plan(build_rainfed_state({-4: 32, 3: 4, 4: 58})).today.sowing

    assert (outlook.fallen_mm, outlook.forecast_mm) == (32, 62)


@pytest.mark.parametrize(("days_ago", "expected"), [(3, "rainfed"), (30, "dry_spell")])
def test_dry_spell_begins_when_the_crop_lacks_water(days_ago, expected):
    state = build_rainfed_state({-days_ago: 150, -60: 150}, age_days=60)

    assert compute_plan(state).today.decision == expected


@pytest.mark.parametrize("crop_code", ["chickpea", "pearl_millet", "soybean", "cotton"])
@pytest.mark.parametrize("age_days", [30, 55, 70])
def test_stressed_crop_is_never_said_to_have_enough_water(crop_code, age_days):
    states = (
        build_rainfed_state({-days_ago: 200}, age_days, crop_code=crop_code)
        for days_ago in range(1, 30, 2)
    )
    days = [compute_plan(state).today for state in states]

    assert {day.ks for day in days if day.decision == "rainfed"} == {1}


def test_chart_threshold_is_where_stress_begins(user, get_advice):
    field = create_field(
        user, crop_code="chickpea", days_since_sowing=45, irrigation_type=IrrigationType.RAINFED
    )
    seed_weather(field)

    assert get_advice(field)["stressThresholdPct"] == 50


def test_dry_spell_counts_the_whole_days_without_rain():
    assert render_today(build_rainfed_state({-30: 60}, 60)).status == "Dry for 29\u00a0days"


@pytest.mark.parametrize(
    ("crop_code", "age_days", "expected"),
    [
        ("soybean", 8, "break the crust"),
        ("soybean", 30, "no fertilizer"),
        ("soybean", 60, "one light watering now"),
        ("rice", 40, "bunds"),
        ("coconut", 2000, "youngest plants"),
    ],
)
def test_dry_spell_steps_follow_crop_and_stage(crop_code, age_days, expected):
    assert expected in render_today(build_rainfed_state({}, age_days, crop_code=crop_code)).spoken


@pytest.mark.parametrize(
    ("days_until_sowing", "rain_mm", "irrigation_type", "expected_days"),
    [
        (1, 10, IrrigationType.RAINFED, 4),
        (1, 100, IrrigationType.RAINFED, 1),
        (2, 10, IrrigationType.RAINFED, 2),
        (0, 10, IrrigationType.RAINFED, 0),
        (1, 10, IrrigationType.FLOOD, 1),
    ],
)
def test_planned_date_moves_only_while_the_plan_says_wait(
    client, user, days_until_sowing, rain_mm, irrigation_type, expected_days
):
    field = create_unsown_field(user, {-1: rain_mm}, days_until_sowing, irrigation_type)
    expected_date = field.get_local_date() + timedelta(expected_days)

    postpone_dry_sowings()

    season = client.get("/fields").json["items"][0]["activeSeason"]
    assert season["sowingDate"] == expected_date.isoformat()


def test_postponed_sowing_gets_no_scenes_before_its_new_date(user):
    field = create_unsown_field(user, {-1: 10}, days_until_sowing=1)
    subscribe_field(field, has_new_zones=False)
    db.session.commit()

    postpone_dry_sowings()

    expected_date = field.get_local_date() + timedelta(days=4)
    assert db.session.scalar(select(SceneSubscription.first_date)) == expected_date


@pytest.fixture
def assumed_field(user, time_machine):
    """Its planned sowing date passed yesterday."""
    field = create_unsown_field(user, {-1: 100}, days_until_sowing=1)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=2))
    return field


def test_planned_date_that_has_passed_is_questioned(assumed_field, get_advice):
    assert get_advice(assumed_field)["question"]["kind"] == "sowing"


def test_confirming_the_planned_date_ends_the_question(client, assumed_field, get_advice):
    sowing_date = assumed_field.current_season.sowing_date.isoformat()

    client.patch(f"/fields/{assumed_field.id}", json={"sowingDate": sowing_date})

    assert get_advice(assumed_field)["question"] is None


@pytest.mark.parametrize(("age_days", "expected"), [(-10, "not_sown"), (-3, "sow")])
def test_winter_crop_is_not_sown_long_before_its_date(age_days, expected):
    state = build_rainfed_state({-2: 100}, age_days, date(2027, 10, 12), crop_code="chickpea")

    assert compute_plan(state).today.decision == expected


def test_dry_spell_has_no_steps_on_the_eve_of_rain():
    assert render_today(build_rainfed_state({1: 25}, age_days=60)).steps == []


def test_field_deleted_during_the_task_does_not_stop_it(user, monkeypatch):
    fields = [create_unsown_field(user, {}, days_until_sowing=1) for _ in range(2)]
    field_ids = [field.id for field in fields]
    expected_date = fields[1].get_local_date() + timedelta(days=4)

    def delete_and_postpone(field):
        with db.engine.begin() as connection:
            connection.execute(delete(Field).where(Field.id == field_ids[0]))
        postpone_sowing(field)

    monkeypatch.setattr("neerbhoomi.tasks.sowing.list_fields_sown_tomorrow", lambda: field_ids)
    monkeypatch.setattr("neerbhoomi.tasks.sowing.postpone_sowing", delete_and_postpone)

    postpone_dry_sowings()

    db.session.expire_all()
    assert fields[1].current_season.sowing_date == expected_date


def test_rainfed_scenario_has_an_unstressed_crop(user, get_today):
    create_rainfed_field(user)

    today = get_today(list_owned_fields(user)[0])

    assert (today["decision"], today["ks"]) == ("rainfed", 1)
