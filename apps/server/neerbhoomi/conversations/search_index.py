"""Each conversation's words, and each user's vocabulary of them."""

from uuid import UUID

from sqlalchemy import Text, delete, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, array, insert

from neerbhoomi.conversations.models import Conversation, VocabularyWord
from neerbhoomi.conversations.words import Vocabulary, split_normalized_words
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization.transliteration import build_phonetic_key


def index_text(conversation: Conversation, text: str) -> None:
    # Sorted, so that two calls of one user lock the vocabulary's rows in the same order.
    new_words = sorted(set(split_normalized_words(text)) - set(conversation.search_words))
    if not new_words:
        return
    conversation.search_words = conversation.search_words + new_words
    phonetic_keys = [build_phonetic_key(word) for word in new_words]
    rows = select(
        literal(conversation.user_id),
        func.unnest(literal(new_words, ARRAY(Text))),
        func.unnest(literal(phonetic_keys, ARRAY(Text))),
    )
    statement = insert(VocabularyWord).from_select(["user_id", "word", "phonetic_key"], rows)
    db.session.execute(statement.on_conflict_do_nothing())


def load_vocabulary(user_id: UUID) -> Vocabulary:
    # Two strings are transferred several times faster than thousands of rows.
    words, phonetic_keys = db.session.execute(
        select(
            func.aggregate_strings(VocabularyWord.word, ","),
            func.aggregate_strings(VocabularyWord.phonetic_key, ","),
        ).where(VocabularyWord.user_id == user_id)
    ).one()
    return Vocabulary(words.split(","), phonetic_keys.split(",")) if words else Vocabulary([], [])


def delete_unused_words(user_id: UUID, words: set[str]) -> None:
    """Remove those of words that none of the user's conversations holds any longer."""
    is_used = exists().where(
        Conversation.user_id == user_id,
        Conversation.search_words.contains(array([VocabularyWord.word])),
    )
    db.session.execute(
        delete(VocabularyWord).where(
            VocabularyWord.user_id == user_id,
            VocabularyWord.word == func.any(list(words)),
            ~is_used,
        )
    )
