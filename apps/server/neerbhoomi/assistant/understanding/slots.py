"""Fills a request's slots from a sentence."""

import re
from datetime import date
from itertools import pairwise
from uuid import UUID

from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.sentences import MIN_CONTENT_WORD_LENGTH, Sentence
from neerbhoomi.assistant.understanding.times import (
    read_clock_range_minutes,
    read_dates,
    read_duration_minutes,
    read_period,
    read_span_days,
    sum_quantities,
)
from neerbhoomi.assistant.understanding.words import split_words
from neerbhoomi.localization import AreaUnit
from neerbhoomi.localization.preferences import ACRES_PER_HECTARE, UNITS_PER_ACRE

MAX_AREA_HA = 1000
MILLIMETRES_BY_UNIT = {"millimetre": 1.0, "centimetre": 10.0, "inch": 25.4}
MAX_NAME_DISTANCE = 2
# In a clause of so few words, every word matters.
MAX_KEYWORD_COUNT = 6
MAX_SHORT_CLAUSE_LENGTH = 3
SUBJECT_POSTPOSITIONS = frozenset(split_words("me mein mai main ka ki ke में का की के la ku can"))
SUBJECT_PREPOSITIONS = frozenset({"in", "of", "on", "for", "about"})
VERB_ENDING_PATTERN = re.compile(
    "(ing|ed|ly|ना|ने|नी|ता|ते|ती|गा|गी|गे|ें|एं|ऊं|ूं|या|ओ|ुं|"
    "ும்|மா|ாம்|ங்க|து|தா|ேன்|ோம்|ச்சு|ச்சா|க்க|ட்டு|ன்னு|வா|யா|num|uma|lama|uthu|udhu|nga|chu|ten|ega|egi|ke|ne)$"
)
VARIETY_PATTERN = re.compile(r"\b([a-z]{1,5}|\S*[\u0900-\u0bff]) (\d{1,5})\b(?!\.)")
# Without a unit, "one" is mostly a pronoun, ஒரு an article, and दो a verb.
AMBIGUOUS_NUMBER_WORDS = split_words("one ek एक ஒரு oru do दो half tin che das")
BROADER_ATTRIBUTES = {
    "fertilizer": {"urea", "dap", "potash", "npk", "basal", "top_dressing"},
    "micronutrient": {"zinc", "boron", "iron"},
    "attack": {"pest", "disease"},
    "water": {"irrigating"},
    "weed": {"grasses", "broadleaf"},
    "seed": {"seed_rate", "seed_treatment"},
}
COMBINED_ATTRIBUTES = {
    "seed_rate": {"seed", "amount"},
    "seed_treatment": {"seed", "control"},
}


def list_attributes(sentence: Sentence) -> tuple[str, ...]:
    named = sentence.list_codes("attribute")
    if "amount" in named:
        # "How much do I mix?" asks for the dose, and not whether two products go together.
        named = tuple("mixing" if name == "compatibility" else name for name in named)
    named += ("time_of_day",) if sentence.find_code("day_period") else ()
    broader = (name for name, parts in BROADER_ATTRIBUTES.items() if not parts.isdisjoint(named))
    combined = (name for name, parts in COMBINED_ATTRIBUTES.items() if parts.issubset(named))
    is_seed_dressing = {"control", "sowing"} <= set(named) or (
        "seed" in named and sentence.find_code("ingredient")
    )
    is_seed_dressing = is_seed_dressing and {"weed", "fertilizer", "urea", "dap"}.isdisjoint(named)
    implied = ("seed_treatment",) if is_seed_dressing else ()
    return tuple(dict.fromkeys((*named, *broader, *implied, *combined)))


def read_area(sentence: Sentence, bighas_per_acre: float | None) -> Request:
    """Bighas give an area only if the farmer has set their size, which varies fourfold."""
    units_per_acre = UNITS_PER_ACRE | ({AreaUnit.BIGHA: bighas_per_acre} if bighas_per_acre else {})
    areas = [(item.value, item.unit) for item in reversed(sentence.quantities)]
    # ஏக்கருக்கு is "per acre".
    areas += [(1, code) for code in sentence.list_codes("unit") if code in ("acre", "bigha")]
    for count, unit in areas:
        if unit in units_per_acre:
            area_ha = count / (units_per_acre[AreaUnit(unit)] * ACRES_PER_HECTARE)
            if 0 < area_ha <= MAX_AREA_HA:
                return Request(area_ha=area_ha, area_unit=AreaUnit(unit))
        elif unit in ("bigha", "local_area"):
            return Request(has_unknown_area=True)
    return Request()


def list_place_names(sentence: Sentence) -> tuple[str, ...]:
    """Return the words and pairs that can name a town, also those that were corrected."""
    unexplained_indices = sentence.list_unexplained_indices()
    words_by_index = {
        index: word
        for index, word in enumerate(sentence.original_words)
        if index in unexplained_indices
        or (word != sentence.words[index] and len(word) > MIN_CONTENT_WORD_LENGTH)
    }
    pairs = [
        f"{words_by_index[first]} {words_by_index[second]}"
        for first, second in pairwise(words_by_index)
        if second == first + 1
    ]
    return (*words_by_index.values(), *pairs)


def list_unexplained_nouns(sentence: Sentence) -> list[int]:
    return [
        index
        for index in sentence.list_unexplained_indices()
        if not VERB_ENDING_PATTERN.search(sentence.written_words[index])
        # In "सोने का भाव" (the price of gold), a noun ends like a verb.
        or (index == 0 and is_subject_position(sentence.words, index))
    ]


def find_word_beside(sentence: Sentence, *attributes: str) -> str | None:
    """Return the unexplained noun nearest to a word such as "disease", "scheme" or "mandi"."""
    distances = [
        (abs(index - noun_index), sentence.written_words[noun_index])
        for mention in sentence.list_mentions("attribute")
        if mention.code in attributes
        for index in mention.word_indices
        for noun_index in list_unexplained_nouns(sentence)
    ]
    distance, word = min(distances, default=(0, None))
    return word if distance <= MAX_NAME_DISTANCE else None


def is_subject_position(words: tuple[str, ...], index: int) -> bool:
    """Return whether the word stands as in "गुड़ का भाव" or "aphids in quinoa"."""
    return (index <= 1 and not SUBJECT_POSTPOSITIONS.isdisjoint(words[index + 1 :][:1])) or (
        index >= len(words) - 2 and not SUBJECT_PREPOSITIONS.isdisjoint(words[:index][-1:])
    )


def has_subject_position(sentence: Sentence) -> bool:
    indices = list_unexplained_nouns(sentence)
    leads_short_clause = 0 in indices and len(sentence.words) <= MAX_SHORT_CLAUSE_LENGTH
    return leads_short_clause or any(
        is_subject_position(sentence.words, index) for index in indices
    )


def find_unknown_subject(sentence: Sentence) -> str | None:
    """Return an unexplained noun that the answer can depend on."""
    indices = list_unexplained_nouns(sentence)
    keyword_count = len(sentence.words) - len(sentence.collect_word_indices("filler"))
    for index in indices:
        if keyword_count <= MAX_KEYWORD_COUNT or is_subject_position(sentence.words, index):
            end = index + 1 + (index + 1 in indices)
            return " ".join(sentence.written_words[index:end])
    return None


def find_unclear_word(sentence: Sentence) -> str | None:
    indices = [] if sentence.find_code("plant_part") else sentence.list_unexplained_indices()
    return next((sentence.written_words[index] for index in indices), None)


def find_variety_name(sentence: Sentence) -> str | None:
    """Return a word and a bare number, such as "RNR 15048"."""
    explained_indices = sentence.collect_word_indices("attribute", "month", "topic", "filler")
    for _, unit, indices in sentence.quantities:
        name = " ".join(sentence.written_words[max(0, indices.start - 1) : indices.stop])
        if (
            not unit
            and indices.start - 1 not in explained_indices
            and VARIETY_PATTERN.fullmatch(name)
        ):
            return name.upper()
    return None


def is_previous_crop(sentence: Sentence, crop: Mention) -> bool:
    """English says "after the paddy", and Hindi and Tamil put that word behind the crop."""
    first, last = min(crop.word_indices), max(crop.word_indices)
    following = [
        index
        for index in (last + 1, last + 2, last + 3)
        if sentence.words[index:][:1] != ("after",)
    ]
    return (
        "after" in sentence.words[:first][-2:]
        or sentence.find_code_at("direction", *following) == "later"
    )


def list_crop_codes(sentence: Sentence) -> list[str]:
    """Prefer crops that are not part of a pest's name, as in "tobacco caterpillar on soybean"."""
    name_indices = sentence.collect_word_indices("problem", "symptom", "topic")
    crops = sentence.list_mentions("crop")
    crops = [mention for mention in crops if not mention.word_indices <= name_indices] or crops
    crops = [mention for mention in crops if not is_previous_crop(sentence, mention)] or crops
    crops = [mention for mention in crops if not sentence.is_corrected(mention)] or crops
    return list(dict.fromkeys(mention.code for mention in crops))


def list_symptom_codes(sentence: Sentence) -> tuple[str, ...]:
    """A bare "pale" or "black" is a symptom only of a plant, and only if none is described."""
    crop_indices = sentence.collect_word_indices("crop")
    name_indices = sentence.collect_word_indices("crop", "problem", "topic")
    has_part = sentence.find_code("plant_part") is not None
    for kind in ("symptom", "symptom_hint") if has_part or crop_indices else ("symptom",):
        # Alone, மஞ்சள் is turmeric and not yellow, and black gram is never black.
        is_described = has_part and kind == "symptom"
        if sentence.collect_word_indices(kind) - (set() if is_described else name_indices):
            return sentence.list_codes(kind)
    return ()


def find_scheme_code(sentence: Sentence) -> str | None:
    """Of two schemes, prefer the one whose question is asked."""
    scheme_indices = sentence.collect_word_indices("scheme")
    for item in sentence.list_mentions("subsidized_item"):
        # "Subsidy on seed drill" begins with the name of the seed subsidy.
        if item.word_indices & scheme_indices and item.word_indices - scheme_indices:
            return item.code
    asked_codes = {code.partition(".")[0] for code in sentence.list_codes("scheme_question")}
    return max(sentence.list_codes("scheme"), key=asked_codes.__contains__, default=None)


def find_bare_number(sentence: Sentence) -> float | None:
    values = (
        value
        for value, unit, indices in reversed(sentence.quantities)
        if not unit and sentence.words[indices.start] not in AMBIGUOUS_NUMBER_WORDS
    )
    return next(values, None)


def has_unread_number(sentence: Sentence, today: date) -> bool:
    """Return whether a numeral is no part of a date, a duration or a quantity."""
    name_indices = sentence.collect_word_indices("field", "crop", "topic")
    bare_count = sum(
        (unit in ("", "ordinal") and sentence.words[indices.start] not in AMBIGUOUS_NUMBER_WORDS)
        or (unit == "clock" and read_duration_minutes(sentence) is None)
        for _, unit, indices in sentence.quantities
        if indices.start not in name_indices
    )
    date_count = len(list(read_dates(sentence, today, is_past=True)))
    # "Not four, six hours" leaves a number over, but it is no part of the record.
    return (
        bare_count > date_count
        and read_clock_range_minutes(sentence) is None
        and not sentence.list_mentions("negation")
    )


def extract_slots(
    sentence: Sentence, today: date, *, is_past: bool, bighas_per_acre: float | None
) -> Request:
    field_code = sentence.find_code("field")
    day_offset, day_count = read_period(sentence, today, is_past=is_past) or (None, None)
    slots = {
        "field_id": UUID(field_code) if field_code else None,
        "crop_code": next(iter(list_crop_codes(sentence)), None),
        "form_codes": sentence.list_codes("form"),
        "problem_codes": sentence.list_codes("problem"),
        "group_code": sentence.find_code("group"),
        "symptom_codes": list_symptom_codes(sentence),
        "ingredient_code": sentence.find_code("ingredient"),
        "banned_pesticide_code": sentence.find_code("banned_pesticide"),
        "scheme_code": find_scheme_code(sentence),
        "scheme_question_codes": sentence.list_codes("scheme_question"),
        "topic_codes": sentence.list_codes("topic"),
        "variety_name": find_variety_name(sentence),
        "attributes": list_attributes(sentence),
        "state_name": sentence.find_code("state"),
        "place_names": list_place_names(sentence),
        "market_name": find_word_beside(sentence, "market", "place"),
        "season_code": sentence.find_code("season"),
        "month": sentence.find_code("month"),
        "is_past": is_past,
        "day_offset": day_offset,
        "day_count": day_count,
        "span_days": read_span_days(sentence),
        "duration_minutes": read_duration_minutes(sentence),
        "depth_mm": sum_quantities(sentence, MILLIMETRES_BY_UNIT),
        "weight_kg": sum_quantities(sentence, {"kilogram": 1}),
        "volume_litres": sum_quantities(sentence, {"litre": 1}),
        "bare_number": find_bare_number(sentence),
        "bag_count": sum_quantities(sentence, {"bag": 1}),
        "soil_feel": sentence.find_code("soil_feel"),
        "rain_size": sentence.find_code("rain_size"),
        "language": sentence.find_code("language"),
        "unexplained_words": [
            sentence.written_words[index] for index in list_unexplained_nouns(sentence)
        ],
        "unclear_word": find_unclear_word(sentence),
        "unknown_subject": find_unknown_subject(sentence),
        "has_unknown_name": bool(
            find_word_beside(sentence, "pest", "disease", "attack", "control", "scheme")
        ),
        "has_unread_number": has_unread_number(sentence, today),
    }
    return Request.model_validate(slots).merge_slots(read_area(sentence, bighas_per_acre))
