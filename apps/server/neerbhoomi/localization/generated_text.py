"""Checks that a language model's text must pass before a farmer reads or hears it."""

import re
import unicodedata
from decimal import Decimal

from neerbhoomi.localization.preferences import Language

SCRIPT_BY_LANGUAGE = {
    Language.ENGLISH: "LATIN",
    Language.HINDI: "DEVANAGARI",
    Language.TAMIL: "TAMIL",
}
# Leaves room for names such as DAP and NDVI in Hindi and Tamil.
MIN_SCRIPT_FRACTION = 0.8

NUMERAL_PATTERN = re.compile(r"\d+(?:,\d{2,3})*(?:\.\d+)?|(?<!\S)\.\d+")
# \w leaves out the vowel signs of Devanagari and Tamil.
WORD_PATTERN = re.compile(r"[a-z\u0900-\u0963\u0b80-\u0be5]+|[¼-¾⅐-⅞]")
# "One" is left out in every language, because it is also the indefinite article.
NUMBER_WORD_PATTERN = re.compile(
    "two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen"
    "|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|(?:hundred|thousand|lakh|crore|dozen)s?"
    "|half|quarter|twice|thrice|double|triple"
    "|दो|तीन|चार|पा[ँं]च|छह|छः|सात|आठ|नौ|दस|ग्यारह|बारह|तेरह|चौदह|पंद्रह|सोलह|सत्रह|अठारह|उन्नीस"
    "|.*बीस|पच्चीस|.*तीस|.*लीस|पचास|साठ|सत्तर|.*हत्तर|अस्सी|नब्बे|सौ|हज़?ार|लाख|करोड़"
    "|आध[ाीे]|डेढ़|ढाई|सवा|(?:दो|दु|ति)गुन[ाी]"
    "|(?:இரண்ட|ரெண்ட|மூன்ற|நான்க|ஐந்த|ஒன்பத|பதின|பன்னிரண்ட|இருபத|முப்பத|நாற்பத|ஐம்பத).*"
    "|(?:அறுபத|எழுபத|எண்பத|தொண்ணூற|.*[நன]ூற|ஆயிர|லட்ச).*|ஆறு|ஏழு|எட்டு|பத்து|அரை|ஒன்றரை|பாதி"
    "|[¼-¾⅐-⅞]"
)


def extract_numbers(text: str) -> set[Decimal | str]:
    """Return the values of the numerals of text, in any script, and its number words."""
    normalized_text = unicodedata.normalize("NFC", text).lower()
    numerals = NUMERAL_PATTERN.findall(normalized_text)
    words = WORD_PATTERN.findall(normalized_text)
    return {
        *(Decimal(numeral.replace(",", "")) for numeral in numerals),
        *filter(NUMBER_WORD_PATTERN.fullmatch, words),
    }


def has_expected_script(text: str, language: Language) -> bool:
    """Return whether text is mostly in the script of language, and otherwise in Latin letters."""
    expected_script = SCRIPT_BY_LANGUAGE[language]
    scripts = [
        unicodedata.name(character, "").partition(" ")[0]
        for character in text
        if unicodedata.category(character)[0] in "LM"
    ]
    return (
        bool(scripts)
        and set(scripts) <= {expected_script, "LATIN"}
        and scripts.count(expected_script) >= MIN_SCRIPT_FRACTION * len(scripts)
    )


def is_grounded(text: str, language: Language, evidence: str) -> bool:
    """Return whether text has the script of language and no number that evidence lacks."""
    has_only_known_numbers = extract_numbers(text) <= extract_numbers(evidence)
    return has_only_known_numbers and has_expected_script(text, language)
