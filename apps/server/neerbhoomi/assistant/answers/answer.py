"""What an answer function returns."""

from collections.abc import Sequence
from dataclasses import KW_ONLY, dataclass

from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.assistant.replies import AnswerCard, Intent
from neerbhoomi.assistant.state import PendingDiagnosis, PendingWatering, Request
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import capitalize_first, split_sentences

MAX_SENTENCE_COUNT = 3


@dataclass(frozen=True)
class Answer:
    # The most important first, since only MAX_SENTENCE_COUNT are spoken. None is skipped.
    sentences: Sequence[str | None]
    _: KW_ONLY
    # Spoken before and after sentences, whatever their number.
    warnings: Sequence[str] = ()
    precaution: str | None = None
    cards: Sequence[AnswerCard] = ()
    subject: str | None = None
    is_answered: bool = True
    # The assistant lacks the content, as opposed to needing the farmer's reply or a field's data.
    is_unknown: bool = False
    # Spoken when the farmer asks why.
    reasons: Sequence[str | None] = ()
    # Keys of the suggestions catalog.
    suggestions: Sequence[str] = ()
    diagnosis: PendingDiagnosis | None = None
    watering: PendingWatering | None = None
    logged_watering: PendingWatering | None = None
    awaits_watering_date: bool = False
    emergency_kind: EmergencyKind | None = None
    product_codes: tuple[str, ...] = ()
    # These three replace the context's.
    intent: Intent | None = None
    language: Language | None = None
    request: Request | None = None

    def join_sentences(self) -> str:
        sentences = [item for text in self.sentences if text for item in split_sentences(text)]
        texts = [*self.warnings, *sentences[:MAX_SENTENCE_COUNT], self.precaution]
        return " ".join(capitalize_first(text) for text in texts if text)
