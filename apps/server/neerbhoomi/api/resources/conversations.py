from neerbhoomi.accounts.models import User
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.conversations import (
    ConversationChanges,
    ConversationChangesQuery,
    ConversationDeletionQuery,
    ConversationExcerpt,
    ConversationListItem,
    ConversationPage,
    ConversationPath,
    ConversationQuery,
    ConversationResponse,
    ConversationTurnPath,
    ConversationTurnUpdate,
    format_cursor,
    parse_cursor,
)
from neerbhoomi.conversations import history
from neerbhoomi.conversations.models import Conversation
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db

PAGE_SIZE = 20
MAX_OFFLINE_CONVERSATIONS = 200

router = Router("conversations")


@router.route("GET", "/conversations")
def list_conversations(user: User, query: ConversationQuery) -> ConversationPage:
    history_filter = history.HistoryFilter(query.q, query.field_id, query.topic, query.is_saved)
    rows = history.list_conversations(
        user.id, history_filter, parse_cursor(query.cursor), PAGE_SIZE + 1
    )
    page = ConversationPage(items=[])
    for conversation, excerpts in rows[:PAGE_SIZE]:
        item = ConversationListItem.model_validate(conversation)
        item.excerpts = [ConversationExcerpt.model_validate(excerpt) for excerpt in excerpts]
        page.items.append(item)
    if len(rows) > PAGE_SIZE:
        page.next_cursor = format_cursor(page.items[-1].last_turn_at, page.items[-1].id)
    return page


@router.route("GET", "/conversations/changes")
def list_conversation_changes(user: User, query: ConversationChangesQuery) -> ConversationChanges:
    """Updates the app's offline copy. nextCursor is the cursor of every later request."""
    ids = history.list_newest_ids(user.id, MAX_OFFLINE_CONVERSATIONS)
    changed = history.list_changed_conversations(ids, parse_cursor(query.cursor), PAGE_SIZE)
    last = changed[-1] if changed else None
    return ConversationChanges(
        items=[ConversationResponse.model_validate(conversation) for conversation in changed],
        next_cursor=format_cursor(last.updated_at, last.id) if last else query.cursor,
        retained_ids=ids,
        has_more=len(changed) == PAGE_SIZE,
    )


@router.route("GET", "/conversations/{conversationId}")
def get_conversation(user: User, path: ConversationPath) -> ConversationResponse:
    conversation = history.get_owned_conversation(user.id, path.conversation_id)
    return ConversationResponse.model_validate(conversation)


@router.route("PATCH", "/conversations/{conversationId}/turns/{turnId}")
def update_conversation_turn(
    user: User, path: ConversationTurnPath, body: ConversationTurnUpdate
) -> None:
    conversation = history.get_owned_conversation(user.id, path.conversation_id)
    history.set_answer_saved(conversation, path.turn_id, is_saved=body.is_saved)
    db.session.commit()


@router.route("DELETE", "/conversations/{conversationId}")
def delete_conversation(user: User, path: ConversationPath) -> None:
    conversation = history.get_owned_conversation(user.id, path.conversation_id)
    history.delete_conversations(user.id, Conversation.id == conversation.id)
    db.session.commit()


@router.route("DELETE", "/conversations")
def delete_all_conversations(user: User, query: ConversationDeletionQuery) -> None:
    """`until` spares conversations with a later turn, for a request that was queued offline."""
    until = query.until or get_current_time()
    history.delete_conversations(user.id, Conversation.last_turn_at <= until)
    db.session.commit()
