"""What an answer function returns."""

from collections.abc import Sequence
from dataclasses import KW_ONLY, dataclass

from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.assistant.replies import AnswerCard, Intent
from neerbhoomi.assistant.state import PendingDiagnosis, RecordChange, Request
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import capitalize_first


@dataclass(frozen=True)
class Answer:
    # The asked fact first. What exceeds a short reply is offered as "more". None is skipped.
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
    pending_change: RecordChange | None = None
    stored_change: RecordChange | None = None
    incomplete_report: Request | None = None
    awaits_watering_date: bool = False
    emergency_kind: EmergencyKind | None = None
    product_codes: tuple[str, ...] = ()
    # These three replace the context's.
    intent: Intent | None = None
    language: Language | None = None
    request: Request | None = None

    def join_sentences(self) -> str:
        texts = [*self.warnings, *self.sentences, self.precaution]
        return " ".join(capitalize_first(text) for text in texts if text)
