from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.calls.payloads import ConversationSummary, ConversationTurn
from neerbhoomi.conversations.history import Cursor
from neerbhoomi.infrastructure.schema import CamelModel, Page

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)

CursorText = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")]


def format_cursor(at: datetime, conversation_id: UUID) -> str:
    return f"{(at - EPOCH) // MICROSECOND}_{conversation_id.hex}"


def parse_cursor(text: str | None) -> Cursor | None:
    if text is None:
        return None
    microseconds, _, conversation_id = text.partition("_")
    return Cursor(EPOCH + int(microseconds) * MICROSECOND, UUID(conversation_id))


class ConversationPath(CamelModel):
    conversation_id: UUID


class ConversationTurnPath(ConversationPath):
    turn_id: UUID


class ConversationQuery(CamelModel):
    q: Annotated[str, StringConstraints(max_length=100)] = ""
    field_id: UUID | None = None
    topic: Intent | None = None
    is_saved: bool = False
    cursor: CursorText | None = None


class ConversationChangesQuery(CamelModel):
    cursor: CursorText | None = None


class ConversationDeletionQuery(CamelModel):
    until: Annotated[AwareDatetime, Field(ge=EPOCH)] | None = None


class ConversationTurnUpdate(CamelModel):
    is_saved: bool


class ConversationExcerpt(CamelModel):
    turn_id: UUID
    text: str
    matched_words: list[str]


class ConversationListItem(ConversationSummary):
    excerpts: list[ConversationExcerpt] = Field(default_factory=list)


class ConversationPage(Page[ConversationListItem]):
    pass


class ConversationResponse(ConversationSummary):
    turns: list[ConversationTurn]


class ConversationChanges(Page[ConversationResponse]):
    # The conversations that the offline copy keeps. Any other is deleted or too old.
    retained_ids: list[UUID]
    has_more: bool
