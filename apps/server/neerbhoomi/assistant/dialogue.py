"""The assistant's entry point."""

from uuid import UUID

from pydantic import JsonValue

from neerbhoomi.accounts.models import User
from neerbhoomi.assistant.replies import Intent, Reply
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language, translate
from neerbhoomi.providers.language_model import LanguageModel


def prepare_assistant() -> None:
    load_knowledge_base()


def is_complete_question(text: str, state: dict[str, JsonValue] | None) -> bool:
    return text.endswith("?")


def answer_question(
    *,
    user: User,
    field_id: UUID | None,
    text: str,
    language: Language,
    state: dict[str, JsonValue] | None,
    conversation_id: UUID | None = None,
    language_model: LanguageModel | None = None,
) -> Reply:
    answer = translate(language, "dialogue.unknown")
    return Reply(answer, language, Intent.OUT_OF_SCOPE, False, None, None, (), (), {})
