"""The farmers who ask the evaluation's questions, on 9 January 2027."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import time_machine

from evaluation.csv_rows import Row
from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.dialogue import answer_question
from neerbhoomi.assistant.languages import detect_language
from neerbhoomi.assistant.replies import Reply
from neerbhoomi.fields.models import Field
from neerbhoomi.gazetteer.bundle import BUNDLE_SOURCE, read_bundled_places
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi.prices.exports import read_export
from neerbhoomi.prices.storage import store_export
from neerbhoomi_dev import builders
from neerbhoomi_dev.application import open_temporary_app
from neerbhoomi_dev.price_builders import seed_sample_prices
from neerbhoomi_dev.scenarios.fields import create_plot
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

NOW = datetime(2027, 1, 9, 3, 30, tzinfo=UTC)
FARM_STATES = ("Punjab", "Tamil Nadu")
SOUTHERN_STATE = "Tamilnadu"


def seed_records(field: Field, watering_ages_days: Iterable[int]) -> Field:
    builders.seed_weather(field, {-5: {"rain_mm": 6}, 4: {"rain_mm": 12}})
    seed_scenes(field, [Pass(days_ago=7), Pass(days_ago=2)])
    seed_setup(field, **TUBE_WELL)
    for days_ago in watering_ages_days:
        seed_watering(field, days_ago)
    return field


def create_northern_farm() -> Field:
    """Return the wheat of a farmer near Ludhiana who also grows potato and mustard."""
    user = builders.create_user()
    wheat = seed_records(builders.create_field(user), (48, 26))
    potato = create_plot(user, "low", crop_code="potato", days_since_sowing=65)
    potato.name = "River field"
    seed_records(potato, (50, 35, 20))
    seed_records(create_plot(user, "well", crop_code="mustard", days_since_sowing=80), (45,))
    return wheat


def create_southern_farm() -> Field:
    boundary = builders.build_boundary(builders.THANJAVUR)
    user = builders.create_user()
    paddy = builders.create_field(user, crop_code="rice", days_since_sowing=40, boundary=boundary)
    return seed_records(paddy, range(3, 40, 6))


@contextmanager
def open_farms(data_directory: Path) -> Iterator[tuple[Field, Field]]:
    """Yield the selected fields of the northern and the southern farmer."""
    with time_machine.travel(NOW, tick=False), open_temporary_app():
        # The villages of other states would take a minute to load, and no question names one.
        replace_places(
            BUNDLE_SOURCE,
            (
                item
                for item in read_bundled_places()
                if item.state in FARM_STATES or item.population
            ),
        )
        for path in sorted(data_directory.glob("prices/datagovin*.csv")):
            store_export(read_export(path, NOW.date()))
        seed_sample_prices()
        yield create_northern_farm(), create_southern_farm()


def ask_questions(rows: Iterable[Row], farms: tuple[Field, Field]) -> Iterator[Reply]:
    """Yield each row's reply. Cases S1.1 and S1.2 are one conversation."""
    conversation, reply = None, None
    for row in rows:
        if conversation != (conversation := row["case"].partition(".")[0]):
            db.session.rollback()
            reply = None
        field = farms[row.get("state") == SOUTHERN_STATE]
        language = reply.language if reply else Language(row["language"][:2] or Language.ENGLISH)
        reply = answer_question(
            user=db.session.get_one(User, field.user_id),
            field_id=reply.selected_field_id if reply else field.id,
            text=row["question"],
            language=detect_language(row["question"], language),
            state=reply.state if reply else None,
        )
        yield reply
