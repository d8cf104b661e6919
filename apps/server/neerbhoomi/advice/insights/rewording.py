"""Optional rewording of a summary by the operator's language model, outside any request."""

import logging
from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel, ConfigDict, ValidationError
from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.advice.insights.insight import Insight
from neerbhoomi.advice.models import InsightRewording
from neerbhoomi.clock import get_current_time
from neerbhoomi.database import db
from neerbhoomi.localization import Language
from neerbhoomi.localization.generated_text import is_grounded
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.language_model import LanguageModel

TIMEOUT_SECONDS = 20
RETRY_INTERVAL = timedelta(hours=6)
MAX_LENGTH_RATIO = 1.5
INSTRUCTIONS = (
    "Rewrite these observations about a field as two or three short, flowing sentences in "
    "{language}, for a farmer who reads little. Keep every fact and every doubt. Write numbers "
    "as the same digits. Add no fact, cause, number or advice."
)

logger = logging.getLogger(__name__)


class RewordingReply(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    summary: str


def reword_summary(model: LanguageModel, language: Language, catalog_summary: str) -> str | None:
    """Return the model's version of catalog_summary, or None if it fails or is not grounded."""
    try:
        reply = model.complete_chat(
            [
                {"role": "system", "content": INSTRUCTIONS.format(language=language.name.title())},
                {"role": "user", "content": catalog_summary},
            ],
            timeout_seconds=TIMEOUT_SECONDS,
            json_schema=RewordingReply.model_json_schema(),
        )
        summary = RewordingReply.model_validate_json(reply).summary
    except (ProviderError, ValidationError) as error:
        logger.warning("rewording failed with %s", type(error).__name__)
        return None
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
    summary = reword_summary(model, rewording.language, rewording.catalog_summary)
    # The evidence can have changed while the model ran.
    db.session.execute(
        update(InsightRewording)
        .filter_by(field_id=field_id, insight_id=rewording.insight_id)
        .values(summary=summary)
    )
