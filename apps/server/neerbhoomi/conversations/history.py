"""Listing, searching and deletion of a user's conversations."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, select, tuple_
from sqlalchemy.orm import selectinload

from neerbhoomi.conversations.models import Conversation, Turn, TurnRole
from neerbhoomi.conversations.search_index import delete_unused_words, load_vocabulary
from neerbhoomi.conversations.words import (
    WORD_PATTERN,
    find_matching_words,
    normalize_text,
    split_normalized_words,
)
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import NotFoundError

NEWEST_FIRST = (Conversation.last_turn_at.desc(), Conversation.id.desc())


class Cursor(NamedTuple):
    """The sort key of the last conversation of a page."""

    at: datetime
    id: UUID


@dataclass(frozen=True)
class HistoryFilter:
    search_text: str = ""
    field_id: UUID | None = None
    topic: str | None = None
    is_saved: bool = False


@dataclass(frozen=True)
class Excerpt:
    """A turn that is the reason why its conversation is listed."""

    turn_id: UUID
    text: str
    # Spelled as in text.
    matched_words: list[str]


def select_history(user_id: UUID) -> Select[Conversation]:
    return select(Conversation).where(Conversation.user_id == user_id, Conversation.title != "")


def list_conversations(
    user_id: UUID, history_filter: HistoryFilter, cursor: Cursor | None, limit: int
) -> list[tuple[Conversation, list[Excerpt]]]:
    """Return the conversations that match history_filter, with the latest turn first."""
    statement = select_history(user_id)
    word_groups = resolve_search_words(user_id, history_filter.search_text)
    if not all(word_groups):
        return []
    for words in word_groups:
        statement = statement.where(Conversation.search_words.overlap(sorted(words)))
    if conditions := list_turn_conditions(history_filter):
        is_own_turn = (Turn.user_id == user_id, Turn.conversation_id == Conversation.id)
        statement = statement.where(exists().where(*is_own_turn, *conditions))
    if cursor:
        statement = statement.where(tuple_(Conversation.last_turn_at, Conversation.id) < cursor)
    conversations = db.session.scalars(statement.order_by(*NEWEST_FIRST).limit(limit)).all()
    if not word_groups and not history_filter.is_saved:
        return [(conversation, []) for conversation in conversations]
    ids = [conversation.id for conversation in conversations]
    excerpts = load_excerpts(ids, word_groups, is_saved=history_filter.is_saved)
    return [(conversation, excerpts[conversation.id]) for conversation in conversations]


def resolve_search_words(user_id: UUID, search_text: str) -> list[set[str]]:
    """Return, for each word of search_text, the user's words that match it."""
    search_words = set(split_normalized_words(search_text))
    if not search_words:
        return []
    vocabulary = load_vocabulary(user_id)
    return [find_matching_words(word, vocabulary) for word in search_words]


def list_turn_conditions(history_filter: HistoryFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if history_filter.field_id:
        conditions.append(Turn.field_id == history_filter.field_id)
    if history_filter.topic:
        conditions.append(Turn.intent == history_filter.topic)
    if history_filter.is_saved:
        conditions.append(Turn.is_saved.expression)
    return conditions


def load_excerpts(
    conversation_ids: list[UUID], word_groups: list[set[str]], *, is_saved: bool
) -> dict[UUID, list[Excerpt]]:
    """Return each conversation's saved turns, or else its turn that matches the most groups."""
    statement = select(Turn.conversation_id, Turn.id, Turn.text).order_by(Turn.position)
    statement = statement.where(Turn.conversation_id == func.any(conversation_ids))
    statement = statement.where(Turn.is_saved if is_saved else Turn.is_searchable)
    search_words = {word for words in word_groups for word in words}

    excerpts: dict[UUID, list[Excerpt]] = defaultdict(list)
    best_match_counts: dict[UUID, int] = defaultdict(int)
    for conversation_id, turn_id, text in db.session.connection().execute(statement).all():
        if is_saved:
            excerpts[conversation_id].append(build_excerpt(turn_id, text, search_words))
        elif best_match_counts[conversation_id] < len(word_groups):
            turn_words = set(split_normalized_words(text))
            match_count = sum(bool(words & turn_words) for words in word_groups)
            if match_count > best_match_counts[conversation_id]:
                best_match_counts[conversation_id] = match_count
                excerpts[conversation_id] = [build_excerpt(turn_id, text, search_words)]
    return excerpts


def build_excerpt(turn_id: UUID, text: str, search_words: set[str]) -> Excerpt:
    words = dict.fromkeys(WORD_PATTERN.findall(text))
    return Excerpt(turn_id, text, [word for word in words if normalize_text(word) in search_words])


def list_newest_ids(user_id: UUID, limit: int) -> list[UUID]:
    statement = select_history(user_id).with_only_columns(Conversation.id)
    return list(db.session.scalars(statement.order_by(*NEWEST_FIRST).limit(limit)))


def list_changed_conversations(
    conversation_ids: list[UUID], cursor: Cursor | None, limit: int
) -> list[Conversation]:
    """Return those of conversation_ids that changed after cursor, in the order of change."""
    statement = select(Conversation).where(Conversation.id.in_(conversation_ids))
    if cursor:
        statement = statement.where(tuple_(Conversation.updated_at, Conversation.id) > cursor)
    statement = statement.order_by(Conversation.updated_at, Conversation.id).limit(limit)
    return list(db.session.scalars(statement.options(selectinload(Conversation.turns))))


def get_owned_conversation(user_id: UUID, conversation_id: UUID) -> Conversation:
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None or conversation.user_id != user_id:
        raise NotFoundError(
            "conversation_not_found", f"conversation {conversation_id} does not exist"
        )
    return conversation


def set_answer_saved(conversation: Conversation, turn_id: UUID, *, is_saved: bool) -> None:
    turn = db.session.get(Turn, turn_id)
    if turn is None or turn.conversation_id != conversation.id or turn.role != TurnRole.ASSISTANT:
        raise NotFoundError("answer_not_found", f"the conversation has no answer {turn_id}")
    turn.is_saved = is_saved
    conversation.updated_at = get_current_time()


def delete_conversations(user_id: UUID, condition: ColumnElement[bool]) -> None:
    word_lists = db.session.scalars(
        delete(Conversation)
        .where(Conversation.user_id == user_id, condition)
        .returning(Conversation.search_words)
    )
    delete_unused_words(user_id, {word for words in word_lists for word in words})
