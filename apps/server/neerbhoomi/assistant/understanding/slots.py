"""Fills a request's slots from a sentence."""

from datetime import date
from itertools import pairwise
from uuid import UUID

from neerbhoomi.agronomy.durations import DAYS_PER_YEAR
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.interpreter import load_interpreter
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.words import is_numeral, split_words
from neerbhoomi.localization import AreaUnit
from neerbhoomi.localization.preferences import ACRES_PER_HECTARE, UNITS_PER_ACRE

DAYS_PER_WEEK = 7
MAX_DAY_COUNT = 366
MAX_AREA_HA = 1000
MINUTES_BY_UNIT = {"hour": 60.0, "minute": 1.0}
MILLIMETRES_BY_UNIT = {"millimetre": 1.0, "centimetre": 10.0, "inch": 25.4}
DAYS_BY_AGE_UNIT = {"year_of_age": DAYS_PER_YEAR, "month_of_age": DAYS_PER_YEAR / 12}
MIN_PLACE_NAME_LENGTH = 3
MAX_NAME_DISTANCE = 2
CROP_POSTPOSITIONS = tuple(
    map(split_words, ("me", "mein", "ki fasal", "ki kheti", "में", "की फसल", "की खेती", "la"))
)


def sum_quantities(sentence: Sentence, factor_by_unit: dict[str, float]) -> float | None:
    quantities = sentence.quantity_by_unit
    return sum(quantities.get(unit, 0) * factor for unit, factor in factor_by_unit.items()) or None


def read_area_ha(sentence: Sentence, bighas_per_acre: float | None) -> float | None:
    """Return None for bighas unless the farmer has confirmed their size, which varies fourfold."""
    units_per_acre = UNITS_PER_ACRE | ({AreaUnit.BIGHA: bighas_per_acre} if bighas_per_acre else {})
    area_ha = sum_quantities(
        sentence, {unit: 1 / (count * ACRES_PER_HECTARE) for unit, count in units_per_acre.items()}
    )
    return area_ha if area_ha and area_ha <= MAX_AREA_HA else None


def read_days(sentence: Sentence, today: date, is_past: bool) -> tuple[int, int] | None:
    """Return the first day named, as an offset from today, and the number of days."""
    if code := sentence.find_code("day"):
        offset, count = code.split(":")
        return int(offset), int(count)
    if code := sentence.find_code("two_way_day"):
        return -int(code) if is_past else int(code), 1
    if code := sentence.find_code("weekday"):
        difference = int(code) - today.weekday()
        return -(-difference % DAYS_PER_WEEK) if is_past else difference % DAYS_PER_WEEK, 1
    day_count = int(sentence.quantity_by_unit.get("day", 0))
    if 0 < day_count <= MAX_DAY_COUNT:
        return -day_count if is_past else 0, day_count
    return None


def list_place_names(sentence: Sentence) -> tuple[str, ...]:
    explained_indices = {
        index
        for mention in sentence.mentions
        for index in mention.word_indices
        if sentence.words[index] == sentence.original_words[index]
    }
    words_by_index = {
        index: word
        for index, word in enumerate(sentence.original_words)
        if len(word) >= MIN_PLACE_NAME_LENGTH
        and not (index in explained_indices or is_numeral(word))
        and not load_interpreter().is_common_word(word)
    }
    pairs = [
        f"{words_by_index[first]} {words_by_index[second]}"
        for first, second in pairwise(words_by_index)
        if second == first + 1
    ]
    return (*words_by_index.values(), *pairs)


def has_unknown_name(sentence: Sentence) -> bool:
    """Return whether an unknown word stands beside "disease", "scheme" or the like."""
    return any(
        abs(index - unknown_index) <= MAX_NAME_DISTANCE
        for mention in sentence.mentions
        if mention.kind == "concept" and mention.code in ("attack", "scheme")
        for index in mention.word_indices
        for unknown_index in sentence.unknown_word_indices
    )


def has_unknown_crop(sentence: Sentence) -> bool:
    """Return whether an unknown word has the crop's position: "kangni me ...", "... in quinoa"."""
    if sentence.collect_word_indices("crop", "field"):
        return False
    words, unknown_indices = sentence.words, sentence.unknown_word_indices
    is_first_word = 0 in unknown_indices and any(
        words[1 : 1 + len(postposition)] == postposition for postposition in CROP_POSTPOSITIONS
    )
    is_last_word = len(words) - 1 in unknown_indices and words[-2:-1] == ("in",)
    return is_first_word or is_last_word


def find_crop_code(sentence: Sentence) -> str | None:
    """Prefer a crop that is not part of a pest's name, as in "tobacco caterpillar on soybean"."""
    problem_indices = sentence.collect_word_indices("problem", "symptom", "topic")
    crops = [mention for mention in sentence.mentions if mention.kind == "crop"]
    crops.sort(key=lambda mention: mention.word_indices <= problem_indices)
    return crops[0].code if crops else None


def extract_slots(
    sentence: Sentence, today: date, *, is_past: bool, bighas_per_acre: float | None
) -> Request:
    field_code = sentence.find_code("field")
    day_offset, day_count = read_days(sentence, today, is_past) or (None, None)
    return Request(
        field_id=UUID(field_code) if field_code else None,
        crop_code=find_crop_code(sentence),
        form_codes=tuple(sentence.list_codes("form")),
        problem_codes=tuple(sentence.list_codes("problem")),
        group_code=sentence.find_code("group"),
        symptom_codes=tuple(sentence.list_codes("symptom")),
        ingredient_code=sentence.find_code("ingredient"),
        banned_pesticide_code=sentence.find_code("banned_pesticide"),
        scheme_code=sentence.find_code("scheme") or sentence.find_code("subsidized_item"),
        scheme_question_codes=tuple(sentence.list_codes("scheme_question")),
        topic_codes=tuple(sentence.list_codes("topic")),
        season_code=sentence.find_code("season"),
        attributes=(*sentence.list_codes("attribute"), *sentence.list_codes("concept")),
        day_offset=day_offset,
        day_count=day_count,
        area_ha=read_area_ha(sentence, bighas_per_acre),
        plant_age_days=sum_quantities(sentence, DAYS_BY_AGE_UNIT),
        duration_minutes=sum_quantities(sentence, MINUTES_BY_UNIT),
        depth_mm=sum_quantities(sentence, MILLIMETRES_BY_UNIT),
        has_unknown_name=has_unknown_name(sentence),
        has_unknown_crop=has_unknown_crop(sentence),
        has_condition=sentence.find_code("condition") is not None,
        place_names=list_place_names(sentence),
    )
