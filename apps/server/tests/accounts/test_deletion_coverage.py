"""A new table fails here until fill_account fills it or SHARED_TABLE_NAMES lists it."""

from uuid import uuid4

import pytest
from sqlalchemy import func, inspect, or_, select, table

from neerbhoomi.advice.models import InsightRewording
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.fields.models import DeletedField
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, RateLimitCounter
from neerbhoomi.irrigation_events.models import DrainageReport, LogConfirmation, RainCorrection
from neerbhoomi.satellite.models import SatelliteProduct, SceneRequest, SceneSubscription
from neerbhoomi.tasks.maintenance import delete_expired_rows
from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from neerbhoomi_dev.check_builders import seed_inspection, seed_soil_check
from neerbhoomi_dev.operation_builders import seed_operation
from neerbhoomi_dev.scenarios.conversations import create_history
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

# Tables whose rows belong to no user.
SHARED_TABLE_NAMES = {
    "alembic_version",
    "app_updates",
    "copernicus_tokens",
    "market_prices",
    "markets",
    "metric_counters",
    "place_names",
    "revoked_sessions",
    "satellite_area_products",
    "satellite_areas",
    "satellite_products",
    "update_assets",
    "weather_cells",
    "weather_days",
}
# Codes are counted by address and by a keyed hash of the number, with or without an account.
IS_SHARED_COUNTER = or_(
    RateLimitCounter.subject == GLOBAL_SUBJECT, RateLimitCounter.name.startswith("codes_per_")
)


def count_rows(table_name):
    return db.session.scalar(select(func.count()).select_from(table(table_name)))


def count_owned_rows():
    table_names = set(inspect(db.engine).get_table_names()) - SHARED_TABLE_NAMES
    row_counts = {name: count_rows(name) for name in table_names}
    row_counts["rate_limit_counters"] -= db.session.scalar(
        select(func.count()).where(IS_SHARED_COUNTER)
    )
    return row_counts


def seed_job_rows(field):
    """Store what the alert, insight and satellite jobs keep while they are under way."""
    now, today = get_current_time(), field.get_local_date()
    subscription = db.session.scalars(
        select(SceneSubscription).filter_by(season_id=field.current_season.id)
    ).one()
    product = SatelliteProduct(id=str(uuid4()), date=today, description={}, next_attempt_at=now)
    db.session.add(product)
    db.session.flush()
    db.session.add(SceneRequest(subscription_id=subscription.id, product_id=product.id, lat=0))
    db.session.add(Alert(field_id=field.id, topic=AlertTopic.WATERING, date=today))
    db.session.add(
        InsightRewording(
            field_id=field.id,
            insight_id=uuid4(),
            language="en",
            catalog_summary="The crop is healthy.",
            requested_at=now,
        )
    )


def fill_account(user, client):
    """Give user a row in every owned table. The last code sent is the deletion code."""
    field = create_field(user)
    today = field.get_local_date()
    seed_weather(field)
    seed_setup(field, **TUBE_WELL, canal_weekdays=[1])
    seed_watering(field, days_ago=5)
    seed_scenes(field, [Pass(2)])
    seed_sensor(field, {2: 25, 1: 24})
    seed_soil_check(field)
    seed_inspection(field, [0])
    seed_operation(field)
    db.session.add(DeletedField(user_id=user.id, id=uuid4()))
    create_history(user, [field, field])
    db.session.merge(RainCorrection(field_id=field.id, date=today, rain_mm=12))
    db.session.merge(DrainageReport(field_id=field.id, date=today))
    db.session.merge(
        LogConfirmation(season_id=field.current_season.id, date=today, is_since_sowing=True)
    )
    db.session.commit()
    client.post(f"/fields/{field.id}/scenes/retry")
    seed_job_rows(field)
    db.session.commit()
    client.post("/auth/code", json={"phone": user.phone})
    client.post("/users/me/deletion-code")
    # Stores the summaries.
    client.get("/fields")


@pytest.fixture
def delete_account(client, code_sender, user):
    def confirm_deletion():
        body = {"code": code_sender.last_code_by_phone[user.phone]}
        assert client.post("/users/me/deletion", json=body).status_code == 204

    return confirm_deletion


def test_deletion_empties_every_owned_table(user, client, delete_account):
    fill_account(user, client)
    unfilled_table_names = [name for name, count in count_owned_rows().items() if count == 0]
    assert unfilled_table_names == []

    delete_account()

    assert [name for name, count in count_owned_rows().items() if count > 0] == []


def test_deletion_keeps_rows_of_other_users(user, client, create_client, delete_account):
    other_user = create_user()
    fill_account(other_user, create_client(other_user))
    fill_account(user, client)
    expected_counts = {name: count // 2 for name, count in count_owned_rows().items()}

    delete_account()

    assert count_owned_rows() == expected_counts


def test_shared_tables_refer_to_no_owned_table(app):
    inspector = inspect(db.engine)

    referred_names = {
        key["referred_table"]
        for name in SHARED_TABLE_NAMES
        for key in inspector.get_foreign_keys(name)
    }

    assert referred_names <= SHARED_TABLE_NAMES


def test_maintenance_removes_weather_location_of_deleted_account(user, client, delete_account):
    fill_account(user, client)
    delete_account()

    delete_expired_rows()

    assert count_rows("weather_cells") == 0
