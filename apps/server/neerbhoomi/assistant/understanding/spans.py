"""Groups the words of a request into the spans that fill its slots."""

from collections.abc import Iterable, Iterator, Set
from itertools import pairwise
from statistics import fmean
from typing import NamedTuple

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.phrase_patterns import normalize_text
from neerbhoomi.assistant.product_safety.names import is_product_position, load_everyday_words
from neerbhoomi.assistant.understanding.amounts import BIGHAS_BY_UNIT, HECTARES_BY_UNIT
from neerbhoomi.assistant.understanding.network import Reading, Tag, find_likeliest_label
from neerbhoomi.assistant.understanding.quantities import read_quantities
from neerbhoomi.assistant.understanding.sentences import Sentence, build_sentence

# The network learns to do without the lexicon, and so trusts a known name too little.
KNOWN_NAME_ODDS_FACTOR = 4
PRODUCT_POSITION_ODDS_FACTOR = 16
UNNEGATED_ODDS_FACTOR = 0.2
MAX_NEGATION_DISTANCE = 3
DAY_CATEGORIES = ("day", "two_way_day", "weekday", "festival", "month")
TAG_BY_CATEGORY = {
    "crop": Tag.CROP,
    "field": Tag.FIELD,
    "state": Tag.PLACE,
    "variety": Tag.VARIETY,
    "problem": Tag.PROBLEM,
    "ingredient": Tag.PRODUCT,
    "nutrient": Tag.PRODUCT,
    **dict.fromkeys(DAY_CATEGORIES, Tag.DAY),
}
# A word of these categories belongs to the span beside it: "since Christmas".
ADJOINING_CATEGORIES_BY_TAG = {
    Tag.DURATION: ("number", "unit", "range_word"),
    Tag.AMOUNT: ("number", "unit"),
    Tag.AGE: ("number", "unit"),
    Tag.DAY: (*DAY_CATEGORIES, "direction", "range_word", "unit"),
}
VALUE_TAGS = {Tag.DAY, Tag.AGE, Tag.DURATION, Tag.AMOUNT}
TAGS_BY_UNIT = {
    **dict.fromkeys(("hour", "minute", "clock"), (Tag.DURATION,)),
    **dict.fromkeys(("day", "week", "fortnight", "month", "year"), (Tag.DAY, Tag.AGE)),
    **dict.fromkeys(("day_of_month", "ordinal"), (Tag.DAY,)),
}
# Two of these can stand side by side: "urea potash".
LISTED_TAGS = (Tag.CROP, Tag.PRODUCT, Tag.PROBLEM)


class Span(NamedTuple):
    tag: Tag
    words: Sentence
    probability: float = 1


def list_odds_factors(sentence: Sentence, kind: Kind) -> Iterator[dict[Tag, float]]:
    """Yield for each word the tags that its context favours. The network misses new names."""
    words = list(map(normalize_text, sentence.written_words))
    for index, word in enumerate(words):
        is_rare = word.isalpha() and word not in load_everyday_words()
        if kind.area in ("price", "weather"):
            yield {Tag.PLACE: KNOWN_NAME_ODDS_FACTOR}
        elif is_rare and kind.area in ("product", "spray") and is_product_position(words, index):
            yield {Tag.PRODUCT: PRODUCT_POSITION_ODDS_FACTOR}
        elif is_rare and kind is Kind.PEST_CONTROL:
            yield {Tag.PROBLEM: KNOWN_NAME_ODDS_FACTOR}
        else:
            yield {}


def weigh_tags(sentence: Sentence, reading: Reading) -> Reading:
    rows = []
    all_factors = list_odds_factors(sentence, find_likeliest_label(reading.kinds))
    for row, factors in zip(reading.tags, all_factors, strict=True):
        odds = {tag: factors.get(tag, 1) * probability for tag, probability in row.items()}
        total = sum(odds.values())
        rows.append({tag: value / total for tag, value in odds.items()})
    return reading._replace(tags=rows)


class Tagger:
    """Chooses each word's tag. The words of one known name or quantity share theirs."""

    def __init__(self, sentence: Sentence, reading: Reading) -> None:
        self._sentence, self._reading = sentence, reading
        self.tags = [
            self._choose_tag(range(index, index + 1), set()) for index in range(len(sentence.words))
        ]
        self._tag_names()
        self._tag_quantities()
        self._extend_spans()

    def _is_negated(self, indices: range) -> bool:
        preceding = range(indices.start - MAX_NEGATION_DISTANCE, indices.start)
        following = range(indices.stop, indices.stop + MAX_NEGATION_DISTANCE)
        return any(
            mention.indices.start in (preceding if mention.code == "before" else following)
            for mention in self._sentence.list_mentions("negation")
        )

    def _choose_tag(self, indices: range, known_tags: Set[Tag], tags: Iterable[Tag] = Tag) -> Tag:
        denial_factor = (
            KNOWN_NAME_ODDS_FACTOR if self._is_negated(indices) else UNNEGATED_ODDS_FACTOR
        )
        factors = {
            **dict.fromkeys((*known_tags, Tag.TRIED_PRODUCT), KNOWN_NAME_ODDS_FACTOR),
            **dict.fromkeys((Tag.DENIED, Tag.DENIED_PROBLEM, Tag.DENIED_PRODUCT), denial_factor),
        }
        rows = self._reading.tags[indices.start : indices.stop]
        return find_likeliest_label(
            {tag: factors.get(tag, 1) * sum(row[tag] for row in rows) for tag in tags}
        )

    def _set_tag(self, indices: range, tag: Tag) -> None:
        self.tags[indices.start : indices.stop] = [tag] * len(indices)

    def _tag_names(self) -> None:
        names = self._sentence.list_mentions(*TAG_BY_CATEGORY)
        # The earliest and longest is set last: "red gram" keeps its word from "gram pod borer".
        for indices in sorted(
            {name.indices for name in names}, key=lambda item: (-item.start, len(item))
        ):
            tags = {TAG_BY_CATEGORY[name.category] for name in names if name.indices == indices}
            self._set_tag(indices, self._choose_tag(indices, tags))

    def _tag_quantities(self) -> None:
        """The unit says which sort of value the network has seen: "50 gram" is no crop."""
        for _, unit, indices in read_quantities(self._sentence):
            if not unit and self._sentence.find_code_at("month", indices.start - 1, indices.stop):
                self._set_tag(indices, Tag.DAY)
            elif unit and len(indices) > 1:
                tag = self._choose_tag(indices, VALUE_TAGS)
                is_area = unit in (*HECTARES_BY_UNIT, *BIGHAS_BY_UNIT)
                if tag is not Tag.DENIED and (is_area or tag is not Tag.NONE):
                    tag = self._choose_tag(indices, set(), TAGS_BY_UNIT.get(unit, [Tag.AMOUNT]))
                self._set_tag(indices, tag)

    def _extend_spans(self) -> None:
        for _, _, indices, _ in self._sentence.list_mentions("topic"):
            if Tag.PRODUCT in self.tags[indices.start : indices.stop]:
                self._set_tag(indices, Tag.PRODUCT)
        for tag, categories in ADJOINING_CATEGORIES_BY_TAG.items():
            adjoining_indices = sorted(self._sentence.collect_indices(*categories))
            for index in (*adjoining_indices, *reversed(adjoining_indices)):
                if self.tags[index] is Tag.NONE and tag in self.tags[max(0, index - 1) : index + 2]:
                    self.tags[index] = tag


def list_spans(sentence: Sentence, reading: Reading) -> Iterator[Span]:
    reading = weigh_tags(sentence, reading)
    tags = Tagger(sentence, reading).tags
    inner_indices = {index for item in sentence.mentions for index in item.indices[1:]}
    # "Hari matar" is one name, although the network may see two.
    name_ends = {item.indices.stop for item in sentence.list_mentions(*TAG_BY_CATEGORY, "unit")}
    starts = [
        index
        for index, tag in enumerate(tags)
        if tags[:index][-1:] != [tag]
        or (
            tag in LISTED_TAGS
            and reading.span_starts[index] > 0.5
            and index in name_ends - inner_indices
        )
    ]
    for start, end in pairwise([*starts, len(tags)]):
        if (tag := tags[start]) is not Tag.NONE:
            probability = fmean(reading.tags[index][tag] for index in range(start, end))
            yield Span(tag, build_sentence(sentence.written_words[start:end]), probability)
