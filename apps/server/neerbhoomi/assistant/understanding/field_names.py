"""Finds the farmer's own field names, also in another script than they were typed in."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from neerbhoomi.assistant.understanding.lexicon import FUNCTION_WORDS, Mention
from neerbhoomi.assistant.understanding.sentences import Sentence, SentenceParser
from neerbhoomi.assistant.understanding.spelling import get_consonants
from neerbhoomi.assistant.understanding.words import list_base_forms, split_words

LINKING_WORDS = FUNCTION_WORDS - {"a"} | set(split_words("wala wale wali वाला वाले वाली"))
MIN_CONSONANT_COUNT = 3
# A shorter name, such as "A" or "2", counts only after a word for "field".
MIN_BARE_NAME_LENGTH = 3


def collect_keys(sentence: Sentence, index: int) -> set[str]:
    """Return the forms of a word, their consonants, and the code of a number or landmark."""
    forms = list_base_forms(sentence.original_words[index])
    consonants = {get_consonants(form) for form in forms}
    codes = {
        mention.code
        for mention in sentence.mentions
        if mention.kind in ("number", "landmark") and index in mention.word_indices
    }
    return {*forms, *codes, *(f"~{key}" for key in consonants if len(key) >= MIN_CONSONANT_COUNT)}


def is_same_word(name: Sentence, name_index: int, sentence: Sentence, index: int) -> bool:
    shared_keys = collect_keys(name, name_index) & collect_keys(sentence, index)
    is_transliterated = name.words[name_index].isascii() != sentence.original_words[index].isascii()
    return any(is_transliterated or not key.startswith("~") for key in shared_keys)


def match_name(name: Sentence, sentence: Sentence) -> frozenset[int]:
    """Return the indices of name in sentence, where any word for "field" matches any other."""
    name_indices, indices = (
        [index for index, word in enumerate(item.original_words) if word not in LINKING_WORDS]
        for item in (name, sentence)
    )
    generic_name_indices = name.collect_word_indices("field_word")
    generic_indices = sentence.collect_word_indices("field_word")
    for start in range(len(indices) - len(name_indices) + 1):
        window = indices[start : start + len(name_indices)]
        if window and all(
            index in generic_indices
            if name_index in generic_name_indices
            else is_same_word(name, name_index, sentence, index)
            for name_index, index in zip(name_indices, window, strict=True)
        ):
            return frozenset(range(window[0], window[-1] + 1))
    return frozenset()


def complete_name(name: str) -> str:
    return name if len(name) >= MIN_BARE_NAME_LENGTH else f"field {name}"


def mark_field_names(
    sentence: Sentence, names_by_id: Mapping[UUID, str], parser: SentenceParser
) -> Sentence:
    """Return sentence with a `field` mention for each name that is not part of a longer one."""
    matches = [
        Mention("field", str(field_id), indices, is_exact=True)
        for field_id, name in names_by_id.items()
        if (indices := match_name(parser.parse_text(complete_name(name)), sentence))
        # Any field is "my field", even if one of them has that name.
        and not indices <= sentence.collect_word_indices("field_word")
        and indices.isdisjoint(sentence.collect_word_indices("quantity"))
    ]
    fields = [
        match
        for match in matches
        if not any(match.word_indices < other.word_indices for other in matches)
    ]
    field_indices = {index for field in fields for index in field.word_indices}
    others = [item for item in sentence.mentions if not item.word_indices <= field_indices]
    return replace(sentence, mentions=(*others, *fields))
