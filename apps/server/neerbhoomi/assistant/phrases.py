"""What opens and closes a call. Neither text is personal, so its audio can be cached."""

from uuid import uuid4

from neerbhoomi.conversations.models import Turn, TurnRole
from neerbhoomi.localization import Language, translate

OPENING_SUGGESTIONS = ("irrigation", "weather", "crop_health", "fertilizer")


def get_greeting(language: Language) -> str:
    return translate(language, "dialogue.greeting")


def get_disclaimer(language: Language) -> str:
    return translate(language, "dialogue.disclaimer")


def build_disclaimer_turn(language: Language) -> Turn:
    return Turn(
        id=uuid4(),
        role=TurnRole.ASSISTANT,
        text=get_disclaimer(language),
        language=language,
        intent="disclaimer",
        cards=[],
        is_answered=False,
        is_interrupted=False,
        is_searchable=False,
    )


def list_opening_suggestions(language: Language) -> tuple[str, ...]:
    return tuple(
        translate(language, f"assistant/suggestions.{name}") for name in OPENING_SUGGESTIONS
    )
