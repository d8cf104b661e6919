"""Removes the names and quantities that a sentence denies: "not wheat", "माहू नहीं है"."""

from collections.abc import Iterator
from dataclasses import replace

from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.words import split_words

SUBJECT_KINDS = ("problem", "group", "symptom")
DENIABLE_KINDS = (
    *SUBJECT_KINDS,
    "symptom_hint",
    "crop",
    "field",
    "ingredient",
    "day",
    "two_way_day",
    "weekday",
    "quantity",
    "soil_feel",
)
DENIABLE_ATTRIBUTES = ("pest", "disease", "urea", "dap", "potash")
ECHO_LENGTH = 3
SKIPPED_WORDS = frozenset(
    split_words(
        "the a an any for in on about to koi kuch bhi ka ki me mein wala तो कोई कुछ भी का की के में "
        "को लिए वाला எதுவும் ஒன்னும் ஒண்ணும் எல்லாம் ethuvum onnum"
    )
)
# Before any other word, a negation belongs to that verb: "माहू नहीं मर रहा" has aphids.
EXISTENCE_VERBS = frozenset(
    split_words("hai hain h he tha thi dikh dikha ji bhai है हैं था थी थे दिख दिखा दिखता जी भाई बल्कि")
)


def is_echo_word(sentence: Sentence, index: int) -> bool:
    """Speech repeats a noun with another first letter: "powder wowder", "कीड़ा वीड़ा"."""
    words = sentence.original_words
    return (
        index > 0
        and len(words[index]) > ECHO_LENGTH
        and words[index][-ECHO_LENGTH:] == words[index - 1][-ECHO_LENGTH:]
        and words[index] != words[index - 1]
    )


def skip_words(sentence: Sentence, index: int, step: int) -> int:
    while 0 <= index < len(sentence.words) and (
        sentence.words[index] in SKIPPED_WORDS or is_echo_word(sentence, index)
    ):
        index += step
    return index


def denies_previous_word(sentence: Sentence, index: int) -> bool:
    is_hindi = sentence.words[index].startswith(("n", "न", "क"))
    following = sentence.words[index + 1 :][:1]
    if sentence.words[index - 1] in split_words("कि ya या") or not is_hindi:
        return not is_hindi
    name_indices = sentence.collect_word_indices(
        *(set(DENIABLE_KINDS) - {"symptom", "symptom_hint"})
    )
    return EXISTENCE_VERBS.issuperset(following) or index + 1 in name_indices


def list_denied_indices(sentence: Sentence) -> Iterator[int]:
    for negation in sentence.list_mentions("negation"):
        index = min(negation.word_indices)
        if index in sentence.collect_word_indices("symptom", "attribute", "scheme_question"):
            continue
        if negation.code == "after":
            if denies_previous_word(sentence, index):
                yield skip_words(sentence, index - 1, -1)
        elif sentence.words[index] != "no":
            yield skip_words(sentence, index + 1, 1)
        # "No, four hours" denies what was said before, and "no aphids" what follows.
        elif index + 1 in sentence.collect_word_indices(*SUBJECT_KINDS, "attribute"):
            yield index + 1


def remove_denied_names(sentence: Sentence) -> tuple[Sentence, tuple[str, ...]]:
    """Return sentence without what it denies, and the codes of the denied subjects."""
    indices = set(list_denied_indices(sentence))
    denied = [
        mention
        for mention in sentence.mentions
        if mention.word_indices & indices
        and (mention.kind in DENIABLE_KINDS or mention.code in DENIABLE_ATTRIBUTES)
    ]
    remainder = replace(
        sentence,
        mentions=tuple(
            mention._replace(kind="denied") if mention in denied else mention
            for mention in sentence.mentions
        ),
        quantities=tuple(
            item for item in sentence.quantities if indices.isdisjoint(item.word_indices)
        ),
    )
    kinds = (*SUBJECT_KINDS, "attribute")
    return remainder, tuple(dict.fromkeys(item.code for item in denied if item.kind in kinds))
