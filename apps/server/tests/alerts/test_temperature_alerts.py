from datetime import timedelta

import pytest
from sqlalchemy import event

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.builders import create_field, seed_weather

FROST = {"t_min_c": 1}
HEAT = {"t_max_c": 37}


@pytest.fixture
def seed_field(user):
    def create_seeded_field(changes_by_offset, crop_code="potato", days_since_sowing=50, **options):
        field = create_field(
            user, crop_code=crop_code, days_since_sowing=days_since_sowing, **options
        )
        seed_weather(field, changes_by_offset, t_min_c=9)
        return field

    return create_seeded_field


def test_frost_alert_names_the_evening_before(seed_field, run_alert_job):
    seed_field({2: FROST})

    (message,) = run_alert_job()

    assert (message.title, message.body.splitlines()[-1]) == (
        "Frost early on Sunday · 1°",
        "Water the potato lightly on Saturday evening, unless the soil is wet.",
    )


@pytest.mark.parametrize("weather", [FROST, HEAT], ids=["frost", "heat"])
@pytest.mark.parametrize(
    ("days_since_sowing", "expected_count"),
    [pytest.param(40, 0, id="tillering"), pytest.param(100, 1, id="flowering")],
)
def test_wheat_is_alerted_only_in_a_sensitive_stage(
    seed_field, run_alert_job, weather, days_since_sowing, expected_count
):
    seed_field({1: weather}, "wheat", days_since_sowing)

    assert len(run_alert_job()) == expected_count


def test_vineyards_of_one_age_follow_their_own_pruning_dates(client, seed_field, run_alert_job):
    for name, days_since_pruning in (("Ripening", 90), ("Budding", 5)):
        field = seed_field({1: FROST}, "grapes", 2500, name=name)
        today = field.get_local_date()
        pruning_date = today - timedelta(days=days_since_pruning)
        client.put(
            f"/fields/{field.id}/seasons/{field.current_season.id}/water-options",
            json={"date": str(today), "fruitPruningDate": str(pruning_date)},
        )

    assert [message.body.split()[0] for message in run_alert_job()] == ["Budding"]


def test_empty_field_gets_no_frost_alert(client, seed_field, run_alert_job):
    field = seed_field({1: FROST})
    harvest = {"date": field.get_local_date().isoformat()}
    client.put(f"/fields/{field.id}/seasons/{field.current_season.id}/harvest", json=harvest)

    assert run_alert_job() == []


def test_frost_that_has_passed_sends_no_alert(seed_field, run_alert_job):
    seed_field({0: FROST})

    assert run_alert_job() == []


def test_rainfed_field_is_not_advised_to_water(seed_field, run_alert_job):
    seed_field({1: FROST}, irrigation_type=IrrigationType.RAINFED)

    assert "Cover what you can" in run_alert_job()[0].body


def test_hot_spell_is_announced_once(seed_field, run_alert_job):
    seed_field(dict.fromkeys(range(1, 6), HEAT))

    assert [len(run_alert_job(days=days)) for days in (0, 1, 1)] == [1, 1, 1]


def test_heat_alert_does_not_suppress_later_storm_alert(seed_field, run_alert_job):
    field = seed_field({1: HEAT})
    run_alert_job()

    seed_weather(field, {1: HEAT | {"gust_km_h": 70}})
    run_alert_job()

    assert [message.title.split()[0] for message in run_alert_job()] == ["Heat", "Storm"]


def test_shared_message_has_the_action_for_each_crop(seed_field, run_alert_job):
    seed_field({1: FROST})
    seed_field({1: FROST}, "rice", 40)

    (message,) = run_alert_job()

    assert [line.split()[0] for line in message.body.splitlines()[1:]] == ["Water", "Keep"]


def test_heat_forecast_at_night_is_announced_in_the_morning(seed_field, run_alert_job):
    run_alert_job(hours=18)
    seed_field({1: HEAT})

    assert [len(run_alert_job(hours=hours)) for hours in (0, 4.5)] == [0, 1]


def test_seasons_are_not_read_one_by_one(seed_field, run_alert_job):
    seed_field({1: FROST})
    db.session.commit()
    db.session.expunge_all()
    statements = []
    event.listen(db.engine, "before_cursor_execute", lambda *values: statements.append(values[2]))

    run_alert_job()

    assert [statement for statement in statements if "WHERE seasons.id = " in statement] == []
