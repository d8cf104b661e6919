"""Optional rewording of a summary by the operator's language model, outside any request."""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.advice.insights.insight import Insight
from neerbhoomi.advice.models import InsightRewording
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db, release_connection
from neerbhoomi.localization import Language
from neerbhoomi.localization.generated_text import is_grounded
from neerbhoomi.providers.language_model import LanguageModel, request_structured_reply

TIMEOUT_SECONDS = 20
RETRY_INTERVAL = timedelta(hours=6)
MAX_LENGTH_RATIO = 1.5
INSTRUCTIONS = (
    "Rewrite these observations about a field as two or three short, flowing sentences in "
    "{language}, for a farmer who reads little. Keep every fact and every doubt. Write numbers "
    "as the same digits. Add no fact, cause, number or advice."
)


class RewordingReply(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    summary: str


def reword_summary(model: LanguageModel, language: Language, catalog_summary: str) -> str | None:
    """Return the model's version of catalog_summary, or None if it fails or is not grounded."""
    instructions = INSTRUCTIONS.format(language=language.name.title())
    reply = request_structured_reply(
        model, RewordingReply, instructions, catalog_summary, TIMEOUT_SECONDS
    )
    if reply is None:
        return None
    summary = reply.summary
    is_concise = len(summary) <= MAX_LENGTH_RATIO * len(catalog_summary)
    return summary if is_concise and is_grounded(summary, language, catalog_summary) else None


def find_reworded_summary(field_id: UUID, insight: Insight) -> str | None:
    return db.session.scalar(
        select(InsightRewording.summary).filter_by(field_id=field_id, insight_id=insight.id)
    )


def register_rewording(field_id: UUID, insight: Insight) -> bool:
    """Record that insight is to be reworded. Return False if that was requested recently."""
    now = get_current_time()
    columns = {
        "insight_id": insight.id,
        "language": insight.language,
        "catalog_summary": insight.summary,
        "summary": None,
        "requested_at": now,
    }
    is_outdated = or_(
        InsightRewording.insight_id != insight.id,
        InsightRewording.requested_at < now - RETRY_INTERVAL,
    )
    statement = (
        insert(InsightRewording)
        .values(field_id=field_id, **columns)
        .on_conflict_do_update(index_elements=["field_id"], set_=columns, where=is_outdated)
        .returning(InsightRewording.field_id)
    )
    return db.session.scalar(statement) is not None


def complete_rewording(field_id: UUID, model: LanguageModel) -> None:
    rewording = db.session.get(InsightRewording, field_id)
    if rewording is None or rewording.summary is not None:
        return
    release_connection()
    summary = reword_summary(model, rewording.language, rewording.catalog_summary)
    # The evidence can have changed while the model ran.
    db.session.execute(
        update(InsightRewording)
        .filter_by(field_id=field_id, insight_id=rewording.insight_id)
        .values(summary=summary)
    )
