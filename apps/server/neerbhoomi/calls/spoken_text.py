"""Written answers as a synthesizer needs them: with no digits or signs."""

import re
from functools import cache

import icu

from neerbhoomi.localization import Language, translate

NUMBER = r"[0-9]+(?:,[0-9]{2,3})*(?:\.[0-9]+)?"
UNIT_KEYS = {
    "%": "units.percent",
    "°C": "calls.spoken.celsius",
    "°": "calls.spoken.celsius",
    "km/h": "calls.spoken.speed",
    "cm": "units.centimetre",
    "ml": "units.millilitre",
    "mm": "units.millimetre",
    "मिमी": "units.millimetre",
    "மிமீ": "units.millimetre",
    "kg": "units.kilogram",
    "ha": "units.hectare",
    "g": "units.gram",
    "L": "units.litre",
}
QUANTITY_PATTERN = re.compile(rf"({NUMBER})\s?({'|'.join(map(re.escape, UNIT_KEYS))})(?!\w)")
RUPEE_PATTERN = re.compile(rf"(?:₹|\bRs\.?)\s?({NUMBER})")
PHONE_PATTERN = re.compile(r"\b(?:[0-9]{3,}(?:-[0-9]{3,}){2,}|[0-9]{5,})\b")
# Not a fertilizer grade such as 19-19-19.
RANGE_PATTERN = re.compile(rf"(?<![0-9-])({NUMBER})[-–]({NUMBER})(?![0-9-])")
NUMBER_PATTERN = re.compile(rf"(?:(?<!\S)-)?{NUMBER}")
ACRONYM_PATTERN = re.compile(r"\b[A-Z]{2,4}\b")
# Before a unit, one is ஒரு and not ஒன்று.
TAMIL_UNIT_ONE_PATTERN = re.compile(
    r"(?<![0-9.,-])1(?= (?:ஏக்க|ஹெக்டே|சென்|பிகா|மணி|நிமிட|நாள|அங்குல|"
    r"லிட்ட|கிலோ|கிராம|மில்லி|மீட்ட|மூட்டை|டேங்))"
)

# ICU joins Tamil numerals in their isolated forms, where speech uses the combining ones.
TAMIL_COMBINING_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"^ஒன்று (?=ஆயிரம்)", ""),
        (r"ஒன்று(?= (ஆயிரம்|லட்சம்|கோடி))", "ஒரு"),
        (r"(?<!ஒன்)பது(?= (?!ஆயிரம்|லட்சம்|கோடி|புள்ளி))", "பத்து"),
        (r"ூறு(?= (?!ஆயிரம்|லட்சம்|கோடி|புள்ளி))", "ூற்று"),
        (r"(யிர|லட்ச)ம்(?= (?!புள்ளி))", r"\1த்து"),
        (r"கோடி(?= (?!புள்ளி))", "கோடியே"),
    )
]


@cache
def get_number_speller(language: Language) -> icu.RuleBasedNumberFormat:
    return icu.RuleBasedNumberFormat(icu.URBNFRuleSetTag.SPELLOUT, icu.Locale(language, "IN"))


def parse_number(text: str) -> float:
    return float(text.replace(",", ""))


def spell_number(text: str, language: Language) -> str:
    words: str = get_number_speller(language).format(parse_number(text))
    if language == Language.TAMIL:
        for pattern, replacement in TAMIL_COMBINING_RULES:
            words = pattern.sub(replacement, words)
    return words


def spell_acronym(acronym: str, language: Language) -> str:
    letter_names = translate(language, "calls.spoken.letters").split()
    return " ".join(letter_names[ord(letter) - ord("A")] for letter in acronym)


def convert_to_spoken_text(text: str, language: Language) -> str:
    """Return text with its numbers, units, rupee signs and acronyms as words of language."""

    def spell_unit(value: str, key: str) -> str:
        return translate(language, key, plural_count=parse_number(value), value=value)

    def spell_range(match: re.Match[str]) -> str:
        return translate(language, "calls.spoken.range", start=match[1], end=match[2])

    text = RUPEE_PATTERN.sub(lambda match: spell_unit(match[1], "units.rupee"), text)
    text = PHONE_PATTERN.sub(lambda match: " ".join(match[0]).replace(" -", ","), text)
    text = RANGE_PATTERN.sub(spell_range, text)
    text = QUANTITY_PATTERN.sub(lambda match: spell_unit(match[1], UNIT_KEYS[match[2]]), text)
    if language == Language.TAMIL:
        text = TAMIL_UNIT_ONE_PATTERN.sub("ஒரு", text)
    text = ACRONYM_PATTERN.sub(lambda match: spell_acronym(match[0], language), text)
    return NUMBER_PATTERN.sub(lambda match: spell_number(match[0], language), text)
