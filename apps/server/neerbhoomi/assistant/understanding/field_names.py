"""Finds the farmer's own field names, also in another script than they were typed in."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from uuid import UUID

from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.sentences import Sentence, parse_sentence
from neerbhoomi.assistant.understanding.words import (
    get_word_keys,
    is_numeral,
    list_base_forms,
    split_words,
)

LINKING_WORDS = frozenset(
    split_words("the of my ka ki ke wala wale wali vala vale का की के वाला वाले वाली")
)
VOWEL_REMOVAL = str.maketrans("", "", "aiuy")
MIN_CONSONANT_COUNT = 3
# A shorter name, such as "A" or "2", counts only after a word for "field".
MIN_BARE_NAME_LENGTH = 3


def collect_keys(sentence: Sentence, index: int) -> set[str]:
    """Return the forms of a word, their consonants, and the code of a number or landmark."""
    forms = list_base_forms(sentence.words[index])
    consonants = {get_word_keys(form).phonetic.translate(VOWEL_REMOVAL) for form in forms}
    mentions = sentence.list_mentions("number", "landmark")
    codes = {mention.code for mention in mentions if index in mention.indices}
    return {*forms, *codes, *(f"~{key}" for key in consonants if len(key) >= MIN_CONSONANT_COUNT)}


def is_same_word(name: Sentence, name_index: int, sentence: Sentence, index: int) -> bool:
    shared_keys = collect_keys(name, name_index) & collect_keys(sentence, index)
    is_transliterated = name.words[name_index].isascii() != sentence.words[index].isascii()
    return any(is_transliterated or not key.startswith("~") for key in shared_keys)


def list_naming_indices(sentence: Sentence) -> list[int]:
    return [index for index, word in enumerate(sentence.words) if word not in LINKING_WORDS]


def match_name(name: Sentence, sentence: Sentence) -> range:
    """Return the indices of name in sentence, where any word for "field" matches any other."""
    name_indices, indices = list_naming_indices(name), list_naming_indices(sentence)
    generic_name_indices = name.collect_indices("field_word")
    generic_indices = sentence.collect_indices("field_word")
    for start in range(len(indices) - len(name_indices) + 1):
        window = indices[start : start + len(name_indices)]
        # Any field is "my field", even if one of them has that name.
        if not generic_indices.issuperset(window) and all(
            index in generic_indices
            if name_index in generic_name_indices
            else is_same_word(name, name_index, sentence, index)
            for name_index, index in zip(name_indices, window, strict=True)
        ):
            return range(window[0], window[-1] + 1)
    return range(0)


def parse_field_name(name: str) -> Sentence:
    return parse_sentence(name if len(name) >= MIN_BARE_NAME_LENGTH else f"field {name}")


def mark_fields(sentence: Sentence, fields: Sequence[Mention]) -> Sentence:
    """Return sentence with fields in place of the names inside them: "Mango side" is no crop."""
    field_indices = {index for field in fields for index in field.indices}
    others = [item for item in sentence.mentions if not field_indices.issuperset(item.indices)]
    return replace(sentence, mentions=(*others, *fields))


def mark_field_names(sentence: Sentence, names_by_id: Mapping[UUID, str]) -> Sentence:
    """Return sentence with a `field` mention for each name that is not part of a longer one."""
    # "The field 2 hours" does not name "Field 2".
    unit_indices = sentence.collect_indices("unit")
    matches = [
        Mention("field", str(field_id), indices, is_exact=True)
        for field_id, name in names_by_id.items()
        if (indices := match_name(parse_field_name(name), sentence))
        and not (indices.stop in unit_indices and is_numeral(sentence.words[indices[-1]]))
    ]
    fields = [
        match
        for match in matches
        if not any(set(match.indices) < set(other.indices) for other in matches)
    ]
    return mark_fields(sentence, fields)


def find_partly_named_field(span: Sentence, names_by_id: Mapping[UUID, str]) -> UUID | None:
    """Return the only field that shares a word of its name with span: "the canal one"."""
    field_ids = set()
    for field_id, name in zip(names_by_id, map(parse_sentence, names_by_id.values()), strict=True):
        name_indices = set(list_naming_indices(name)) - name.collect_indices("field_word")
        if any(
            is_same_word(name, name_index, span, index)
            for name_index in name_indices
            for index in range(len(span.words))
        ):
            field_ids.add(field_id)
    return field_ids.pop() if len(field_ids) == 1 else None
