from dataclasses import dataclass
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from neerbhoomi.accounts.sessions import create_session_token, decode_session_id
from neerbhoomi.fields.seasons import Planting, start_season
from neerbhoomi.irrigation_events.rain_corrections import correct_rain
from neerbhoomi.irrigation_events.waterings import list_irrigation_events
from neerbhoomi_dev.builders import create_field, create_user, seed_weather
from neerbhoomi_dev.check_builders import seed_inspection
from neerbhoomi_dev.conversation_builders import ask_questions, store_conversation
from neerbhoomi_dev.operation_builders import seed_operation
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering


@dataclass(frozen=True)
class Account:
    client: FlaskClient
    # By their names in openapi.json. A new path parameter needs an entry.
    path_values: dict[str, str]

    @property
    def record_ids(self):
        return {name: value for name, value in self.path_values.items() if name.endswith("Id")}


@pytest.fixture
def create_account(stopped_clock, create_client):
    """Returns the function that stores an account with a record of every kind."""

    def store_account():
        user = create_user()
        field = create_field(user, days_since_sowing=30)
        # The only season of a field cannot be deleted.
        start_season(field, uuid4(), Planting("wheat", field.current_season.sowing_date))
        seed_weather(field)
        seed_scenes(field, [Pass(2)])
        seed_sensor(field, {1: 25, 0: 24})
        seed_setup(field, **TUBE_WELL)
        seed_watering(field, days_ago=25)
        correct_rain(field, field.get_local_date(), 0)
        conversation = store_conversation(user, ask_questions(user, field, ["Hello"]), field=field)
        path_values = {
            "assetHash": "unknown",
            "conversationId": conversation.id,
            "date": field.get_local_date(),
            "eventId": list_irrigation_events(field, 1)[0].id,
            "fieldId": field.id,
            "inspectionId": seed_inspection(field, [0]).id,
            "operationId": seed_operation(field).id,
            "seasonId": field.current_season.id,
            "sessionId": decode_session_id(create_session_token(user)),
            # The greeting and the question precede the answer.
            "turnId": conversation.turns[2].id,
        }
        return Account(create_client(user), {name: str(item) for name, item in path_values.items()})

    return store_account


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account()
