"""Finds known names in a sentence."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

from rapidfuzz.distance import Indel

from neerbhoomi.assistant.understanding.spelling import get_consonants
from neerbhoomi.assistant.understanding.words import fold_letters, list_base_forms, split_words

# "Yellow leaves" is also said as "the leaves are turning yellow".
FREE_ORDER_KINDS = frozenset({"symptom", "scheme_question"})
MAX_FREE_ORDER_DISTANCE = 5
MIN_SOUND_ALIKE_CONSONANT_COUNT = 5
MIN_SOUND_ALIKE_SIMILARITY = 0.75
FUNCTION_WORDS = frozenset(
    split_words(
        "a an the of on in at to is are and or for with from my "
        "ka ki ke ko me mein par se hai hain ho hona raha rahi rahe "
        "का की के को में पर से है हैं हो होना रहा रही रहे और या"
    )
)
# Within one of these groups, a name hides the shorter names inside it: "black gram" hides
# "gram", and "yellow rust" hides the symptom "yellow".
COMPETING_KINDS = (
    frozenset({"problem", "group", "symptom"}),
    frozenset({"day", "two_way_day"}),
)
# "Green gram" is no green form of gram, மஞ்சள் is both turmeric and yellow, "late blight" is not
# about late sowing, and "Tamil Nadu" asks for no language.
HIDDEN_KIND_PAIRS = {
    ("form", "crop"),
    ("state", "crop"),
    ("unit", "day"),
    ("crop", "unit"),
    ("crop", "symptom"),
    ("attribute", "crop"),
    ("attribute", "day"),
    ("attribute", "problem"),
    ("language", "state"),
    ("symptom_hint", "soil_type"),
}
NAME_KINDS = ("crop", "problem", "ingredient", "season", "topic")
STEM_MARK = "*"


class Phrase(NamedTuple):
    kind: str
    code: str
    words: tuple[str, ...]


class Mention(NamedTuple):
    kind: str
    code: str
    word_indices: frozenset[int]
    # False if a word matched only through its base form.
    is_exact: bool


def match_in_order(phrase: Phrase, words: Sequence[str], start: int) -> list[int]:
    indices = list(range(start, start + len(phrase.words)))
    is_match = indices[-1] < len(words) and all(
        expected in list_base_forms(words[index])
        for index, expected in zip(indices, phrase.words, strict=True)
    )
    return indices if is_match else []


def match_in_any_order(phrase: Phrase, words: Sequence[str], start: int) -> list[int]:
    indices = [start]
    for expected in phrase.words[1:]:
        matching_indices = [
            index
            for index in range(max(0, start - MAX_FREE_ORDER_DISTANCE), len(words))
            if index <= start + MAX_FREE_ORDER_DISTANCE
            and index not in indices
            and not list_base_forms(expected).isdisjoint(list_base_forms(words[index]))
        ]
        if not matching_indices:
            return []
        indices.append(min(matching_indices, key=lambda index: abs(index - start)))
    return indices


def is_hidden(mention: Mention, other: Mention) -> bool:
    if (mention.kind, other.kind) == ("symptom", "crop") and len(other.word_indices) > 1:
        # "An insect in black gram" is no black insect.
        return not mention.word_indices.isdisjoint(other.word_indices)
    is_weaker = mention.word_indices < other.word_indices or (
        mention.word_indices == other.word_indices and other.is_exact and not mention.is_exact
    )
    return is_weaker and (
        mention.kind == other.kind
        or any({mention.kind, other.kind} <= kinds for kinds in COMPETING_KINDS)
        or (mention.kind, other.kind) in HIDDEN_KIND_PAIRS
        # A word that is listed as it stands is no inflection of a name.
        or (
            mention.kind in NAME_KINDS
            and not mention.is_exact
            and other.kind in ("attribute", "filler")
            and len(other.word_indices) == 1
        )
    )


class Lexicon:
    def __init__(self, names: Iterable[tuple[str, str, str]]) -> None:
        """Index names, given as (kind, code, text)."""
        self._phrases_by_first_word: dict[str, dict[Phrase, None]] = defaultdict(dict)
        self._problems_by_consonants: dict[str, list[Phrase]] = defaultdict(list)
        self._phrases_by_stem: dict[str, list[Phrase]] = defaultdict(list)
        self.words: dict[str, None] = {}
        self.name_words: set[str] = set()
        for kind, code, text in names:
            if text.endswith(STEM_MARK):
                stem = fold_letters(text.strip().removesuffix(STEM_MARK))
                self._phrases_by_stem[stem].append(Phrase(kind, code, (stem,)))
                continue
            words = split_words(text)
            if kind in FREE_ORDER_KINDS:
                words = tuple(word for word in words if word not in FUNCTION_WORDS)
            if words:
                self._add_phrase(Phrase(kind, code, words))
            if len(words) == 2:
                self._add_phrase(Phrase(kind, code, ("".join(words),)))

    def _add_phrase(self, phrase: Phrase) -> None:
        self.words.update(dict.fromkeys(phrase.words))
        if phrase.kind in NAME_KINDS and len(phrase.words) == 1:
            self.name_words.update(phrase.words)
        if phrase.kind == "problem":
            self._problems_by_consonants["".join(map(get_consonants, phrase.words))].append(phrase)
        first_word = phrase.words[0]
        for form in (
            list_base_forms(first_word) if phrase.kind in FREE_ORDER_KINDS else [first_word]
        ):
            self._phrases_by_first_word[form][phrase] = None

    def _list_phrases(self, word: str) -> Iterator[Phrase]:
        for form in sorted(list_base_forms(word)):
            yield from self._phrases_by_first_word.get(form, ())

    @property
    def stems(self) -> list[str]:
        return list(self._phrases_by_stem)

    def list_stem_phrases(self, word: str) -> list[Phrase]:
        prefixes = (word[: length + 1] for length in range(len(word)))
        return [phrase for prefix in prefixes for phrase in self._phrases_by_stem.get(prefix, ())]

    def _match_phrases(self, words: Sequence[str], start: int) -> Iterator[Mention]:
        for phrase in self.list_stem_phrases(words[start]):
            yield Mention(phrase.kind, phrase.code, frozenset({start}), False)
        for phrase in self._list_phrases(words[start]):
            match = match_in_any_order if phrase.kind in FREE_ORDER_KINDS else match_in_order
            if indices := match(phrase, words, start):
                is_exact = phrase.words == tuple(words[index] for index in indices)
                yield Mention(phrase.kind, phrase.code, frozenset(indices), is_exact)
        # Compounds such as "whitefly" are also written as two words.
        pair = words[start : start + 2]
        if len(pair) == 2 and FUNCTION_WORDS.isdisjoint(pair):
            for form in sorted(list_base_forms(pair[1])):
                for phrase in self._phrases_by_first_word.get(pair[0] + form, ()):
                    if len(phrase.words) == 1:
                        yield Mention(phrase.kind, phrase.code, frozenset({start, start + 1}), True)

    def _match_misheard_problems(self, words: Sequence[str], start: int) -> Iterator[Mention]:
        """Find a pest's name with wrong vowels, which can make real words: "boll warm"."""
        pair = words[start : start + 2]
        consonants = "".join(map(get_consonants, pair))
        if len(pair) < 2 or len(consonants) < MIN_SOUND_ALIKE_CONSONANT_COUNT:
            return
        for phrase in self._problems_by_consonants.get(consonants, ()):
            similarity = Indel.normalized_similarity("".join(pair), "".join(phrase.words))
            if similarity >= MIN_SOUND_ALIKE_SIMILARITY:
                yield Mention(phrase.kind, phrase.code, frozenset({start, start + 1}), False)

    def find_mentions(self, words: Sequence[str], original_words: Sequence[str]) -> list[Mention]:
        """Return the names in words, which are original_words after spelling correction."""
        mentions = dict.fromkeys(
            mention
            for start in range(len(words))
            for mention in (
                *self._match_phrases(words, start),
                *self._match_misheard_problems(original_words, start),
            )
        )
        return [
            mention
            for mention in mentions
            if not any(is_hidden(mention, other) for other in mentions)
        ]
