from uuid import uuid4

import flask_migrate
from sqlalchemy import text

from neerbhoomi.accounts.push_tokens import get_push_token
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.application import open_temporary_app

INSERT_USER = """
    INSERT INTO users (id, phone, name, language, theme, area_unit, push_token, push_session_id,
        weather_alerts_enabled, watering_reminder_enabled, created_at)
    VALUES (:user_id, '+919800000001', 'Gurpreet', 'en', 'system', 'acre', 'ExponentPushToken[a]',
        :session_id, true, false, now())
"""
INSERT_SESSION = "INSERT INTO user_sessions VALUES (:session_id, :user_id, now())"


def test_upgrade_moves_stored_token_to_its_session():
    ids = {"user_id": uuid4(), "session_id": uuid4()}
    with open_temporary_app():
        flask_migrate.downgrade(revision="0001")
        db.session.execute(text(INSERT_USER), ids)
        db.session.execute(text(INSERT_SESSION), ids)
        db.session.commit()

        flask_migrate.upgrade()

        assert get_push_token(ids["session_id"]) == "ExponentPushToken[a]"
