from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from neerbhoomi.accounts.models import User
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev import routes, sample_farms


def find_test_login():
    return db.session.scalar(select(User).filter_by(phone=sample_farms.TEST_LOGIN_PHONE))


def get_screen_states(client, field):
    plan = client.get(f"/fields/{field['id']}/irrigation").json
    insight = client.get(f"/fields/{field['id']}/insight").json
    condition = field["overview"]["image"]["condition"]
    return condition, plan["advice"]["days"][0]["decision"], insight["diagnosis"]


@pytest.mark.parametrize("month", [1, 7])
def test_list_advice_and_insight_agree_in_any_season(app, create_client, time_machine, month):
    time_machine.move_to(datetime(2027, month, 9, 4, tzinfo=UTC))
    sample_farms.seed_test_login()
    client = create_client(find_test_login())

    fields = client.get("/fields").json["items"]

    assert {field["name"]: get_screen_states(client, field) for field in fields} == {
        "Canal plot": ("stressed", "water_today", "water_stress"),
        "Banana garden": ("healthy", "water_today", "healthy"),
        "River field": ("healthy", "not_yet", "healthy"),
        "Upland plot": ("healthy", "rainfed", "healthy"),
        "Low field": ("healthy", "not_yet", "healthy"),
        "Well side": ("healthy", "not_yet", "healthy"),
        "Temple plot": ("healthy", "not_yet", "healthy"),
    }


def test_interrupted_seeding_leaves_no_test_login(app, monkeypatch):
    def raise_interrupt(_user):
        raise KeyboardInterrupt

    monkeypatch.setattr(sample_farms, "create_sample_farms", raise_interrupt)

    with pytest.raises(KeyboardInterrupt):
        sample_farms.seed_test_login()

    assert find_test_login() is None


def test_sample_names_follow_the_test_logins_language(app, create_client):
    app.after_request(routes.translate_test_login)
    sample_farms.seed_test_login()
    client = create_client(find_test_login())

    client.patch("/users/me", json={"language": "ta"})

    pumps = [source["details"] for source in client.get("/farm-plan").json["sources"]]
    names = [item["name"] for item in (*client.get("/fields").json["items"], *pumps)]
    assert [name for name in names if name and name.isascii()] == []
