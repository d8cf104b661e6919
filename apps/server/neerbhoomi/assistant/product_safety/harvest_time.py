"""The time to harvest that a farmer states, as in "we pick on the day after tomorrow"."""

import re
from collections.abc import Iterator
from functools import cache

from neerbhoomi.assistant.phrase_patterns import compile_phrases, normalize_text
from neerbhoomi.assistant.product_safety.vocabulary import has_concept, load_vocabulary
from neerbhoomi.assistant.understanding.vocabulary import list_names

MAX_WORD_DISTANCE = 5
UNIT_PATTERNS = {
    1 / 24: compile_phrases(["hours$, घंट, ghant, மணி$, mani$"]),
    1: compile_phrases(["days?$, दिन, din(o|on)?$, நாள(்|ில|ுல|ையில|ு$), nal(a|ula|il)?$"]),
    7: compile_phrases(["week, हफ्त, सप्ताह, haft, வார(ம்|த்), var(am|ath)"]),
    30: compile_phrases(["month, महीन, mah(i|ee)n, மாச, மாத(ம்|த்), mas(am|ath)"]),
}
# After a period, these make it the crop's age or a past event: "90 days old", "a week back".
ELAPSED_PATTERN = compile_phrases(
    ["old$, back$, ago$, क[ाी]$, से$, पहले$, k[ai]$, se$, p[ae]hle$, ஆச்ச, பயிர், achu$"]
)
ELAPSED_PREPOSITIONS = {"since", "for", "last", "past"}
DAY_PATTERNS = {
    0: compile_phrases(
        [
            "today, tonight, evening, daily, आज$, शाम$, रोज$, aj$, sham$, roj$",
            "இன்னை?க்க, இன்று, சாயங்கால, தினமும், inai?k",
        ]
    ),
    1: compile_phrases(["tomorrow, morning, सुबह, subah, காலையில, kalaila, कल$, kal$, நாளை, nalai"]),
    2: compile_phrases(["परसों, parso, நாளன்னை, nalan+[ai]"]),
    # A weekday is on average this far away.
    4: compile_phrases(
        [
            "(mon|tues|wednes|thurs|fri|satur|sun)day, (सोम|मंगल|बुध|गुरु|शुक्र|शनि|रवि|इत)वार",
            "(som|mangal|budh|guru|shukra|shani|ravi|it)war, *கிழமை, ஞாயி, *kizhama",
        ]
    ),
}


@cache
def index_number_words() -> dict[str, int]:
    """Return each number rounded down, since an earlier harvest is the safer reading."""
    return {
        normalize_text(name.text): int(float(name.code))
        for name in list_names()
        if name.category == "number"
    }


def list_periods(words: list[str]) -> Iterator[tuple[int, int]]:
    """Yield the word index and the length in days of each coming period, such as "two weeks"."""
    for index, word in enumerate(words):
        previous = words[index - 1] if index else ""
        count = int(previous[:4]) if previous.isdigit() else index_number_words().get(previous, 1)
        if ELAPSED_PREPOSITIONS.intersection(words[max(0, index - 2) : index]):
            continue
        for day_count, pattern in UNIT_PATTERNS.items():
            if pattern.match(word) and not ELAPSED_PATTERN.match(" ".join(words[index + 1 :])):
                yield index, int(count * day_count)


def list_named_days(words: list[str]) -> Iterator[tuple[int, int]]:
    """Yield the word index and the offset of each day that is not the day of the spray."""
    vocabulary = load_vocabulary()
    for index, word in enumerate(words):
        is_spray_day = index > 0 and vocabulary["before_product"].match(words[index - 1])
        for day_offset, pattern in DAY_PATTERNS.items():
            if pattern.match(word) and not is_spray_day:
                yield index, day_offset


def parse_days_to_harvest(text: str) -> int | None:
    normalized_text = normalize_text(re.sub(r"(?<=\d)\.\d+", "", text))
    matches = load_vocabulary()["harvest"].finditer(normalized_text)
    harvest_indices = [normalized_text.count(" ", 0, match.start()) for match in matches]
    if not harvest_indices or has_concept(normalized_text, "interval_question"):
        return None
    words = normalized_text.split()
    # In "spray today, harvest in a week", the nearer word is not the harvest's.
    for times in (list_periods(words), list_named_days(words)):
        candidates = [
            (abs(index - harvest_index), day_count)
            for index, day_count in times
            for harvest_index in harvest_indices
            if abs(index - harvest_index) <= MAX_WORD_DISTANCE
        ]
        if candidates:
            return min(candidates)[1]
    return None
