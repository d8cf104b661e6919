from datetime import timedelta
from uuid import uuid4

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.season_states import capture_conditions
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.field_operations.records import save_operation
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.seasons import Harvest, Planting, save_harvest, start_season
from neerbhoomi.irrigation_events.rain_corrections import correct_rain
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.check_builders import seed_inspection, seed_soil_check
from neerbhoomi_dev.conversation_builders import ask_questions, store_conversation
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

QUESTIONS = {
    "en": "How do I control yellow rust in wheat?",
    "hi": "गेहूं में पीला रतुआ की दवा बताइए",
    "ta": "கோதுமைக்கு எவ்வளவு உரம் போட வேண்டும்?",
}


def seed_harvest(field: Field, days_ago: int, yield_kg: float) -> None:
    harvest = Harvest(field.get_local_date() - timedelta(days=days_ago), yield_kg)
    save_harvest(field, field.current_season, harvest, capture_conditions(field))


def seed_observations(user: User, field: Field, days_ago: int) -> None:
    """Store a soil check, and a job, an inspection and a conversation of the week before it."""
    seed_soil_check(field, SoilFeel.DRY, days_ago)
    seed_inspection(field, [0], days_ago=days_ago + 6)
    operation_date = field.get_local_date() - timedelta(days=days_ago + 3)
    save_operation(
        field, uuid4(), LoggedOperation(operation_date, OperationKind.FERTILIZER, "urea", 45)
    )
    exchanges = ask_questions(user, field, [QUESTIONS[user.language]])
    store_conversation(user, exchanges, field=field, age=timedelta(days=days_ago + 5))


def create_current_season(user: User) -> None:
    field = create_field(user)
    seed_weather(field, {-33: {"rain_mm": 14}}, et0_mm=3)
    seed_setup(field, **TUBE_WELL)
    for days_ago, hours in ((48, 12), (18, 15)):
        seed_watering(field, days_ago, duration_minutes=60 * hours)
    for days_ago, rain_mm in ((6, 12), (2, 4)):
        correct_rain(field, field.get_local_date() - timedelta(days=days_ago), rain_mm)
    seed_observations(user, field, days_ago=19)


def create_ripe_season(user: User) -> Field:
    """Harvested maize, followed by wheat that is ready to harvest."""
    field = create_field(user, crop_code="maize", days_since_sowing=290)
    rainy_offsets = (-280, -268, -255, -240, -231, -214, -120, -74)
    seed_weather(field, {offset: {"rain_mm": 36} for offset in rainy_offsets}, et0_mm=3)
    seed_setup(field, **TUBE_WELL)
    seed_scenes(field, [Pass(days_ago) for days_ago in range(170, 290, 15)])
    seed_watering(field, 200, mm=60)
    seed_harvest(field, days_ago=162, yield_kg=2400)

    sowing_date = field.get_local_date() - timedelta(days=152)
    start_season(field, uuid4(), Planting("wheat", sowing_date)).created_at -= timedelta(days=152)
    seed_scenes(field, [Pass(days_ago) for days_ago in range(2, 150, 10)])
    for days_ago, hours in ((130, 16), (95, 17), (58, 16), (30, 15)):
        seed_watering(field, days_ago, duration_minutes=60 * hours)
    seed_observations(user, field, days_ago=31)
    return field


def create_harvested_season(user: User) -> None:
    seed_harvest(create_ripe_season(user), days_ago=1, yield_kg=2900)


SCENARIOS = {
    "season_current": create_current_season,
    "season_ripe": create_ripe_season,
    "season_harvested": create_harvested_season,
}
