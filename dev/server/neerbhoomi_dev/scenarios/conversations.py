"""Accounts with a conversation history."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import cycle

from neerbhoomi.accounts.models import User
from neerbhoomi.conversations.models import CallEndReason
from neerbhoomi.fields.models import Field
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.conversation_builders import ask_questions, store_conversation
from neerbhoomi_dev.sample_names import translate_name
from neerbhoomi_dev.scenarios.irrigation import create_wheat

# The questions of four calls, the newest first.
QUESTIONS = {
    Language.ENGLISH: [
        ["Should I water today?", "Will it rain tomorrow?", "How do I control aphids?"],
        ["What is the price of mustard?"],
        ["How much urea?"],
        ["पीएम किसान योजना क्या है?"],
    ],
    Language.HINDI: [
        ["क्या आज पानी दूँ?", "क्या कल बारिश होगी?", "माहू की दवा बताइए"],
        ["सरसों का भाव क्या है?"],
        ["यूरिया कितना डालूँ?"],
        ["How do I apply for PM-KISAN?"],
    ],
    Language.TAMIL: [
        ["இன்று தண்ணீர் பாய்ச்சலாமா?", "நாளை மழை வருமா?", "அசுவினிக்கு என்ன மருந்து?"],
        ["கடுகு விலை என்ன?"],
        ["யூரியா எவ்வளவு போட வேண்டும்?"],
        ["How do I apply for PM-KISAN?"],
    ],
}
# How long before the newest call each one ended, and why.
ENDINGS = [
    (timedelta(0), CallEndReason.HANG_UP),
    (timedelta(minutes=50), CallEndReason.HANG_UP),
    (timedelta(days=3), CallEndReason.CONNECTION_LOST),
    (timedelta(days=8), CallEndReason.HANG_UP),
]


def create_history(
    user: User, fields: Sequence[Field], newest_age: timedelta = timedelta(days=1)
) -> None:
    """Store calls about fields in turn. They are dated back, but have today's figures."""
    for questions, (offset, end_reason), field in zip(
        QUESTIONS[user.language], ENDINGS, cycle(fields), strict=False
    ):
        exchanges = ask_questions(user, field, questions)
        store_conversation(
            user, exchanges, field=field, age=newest_age + offset, end_reason=end_reason
        )


def create_two_fields_with_history(user: User) -> None:
    wheat = create_wheat(user)
    mustard = create_field(
        user, name=translate_name("Well side", user.language), crop_code="mustard"
    )
    seed_weather(mustard)
    create_history(user, [wheat, mustard])


def create_long_history(user: User) -> None:
    """Store more calls than one page of the history holds."""
    field = create_wheat(user)
    for day_count in range(25):
        exchanges = ask_questions(user, field, QUESTIONS[user.language][2])
        store_conversation(user, exchanges, field=field, age=timedelta(days=day_count))


SCENARIOS = {
    "long_conversation_history": create_long_history,
    "conversation_history": create_two_fields_with_history,
    "no_conversations": create_wheat,
}
