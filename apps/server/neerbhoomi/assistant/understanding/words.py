"""Words of three scripts, and the uninflected forms that each can stand for.

Names are matched in their own script, because romanization makes different words equal:
களை (weed) and காலை (morning) both become "kalai".
"""

import re
import unicodedata
from functools import lru_cache

from neerbhoomi.gazetteer.places import build_name_keys
from neerbhoomi.localization.transliteration import REPEATED_LETTER_PATTERN

WORD_CACHE_SIZE = 50_000
MAX_WORD_LENGTH = 40
MIN_STEM_LENGTH = 2
MIN_PLACE_NAME_LENGTH = 3
# \w leaves out the vowel signs of Devanagari and Tamil.
WORD_PATTERN = re.compile(r"\d+(?:\.\d+)?|[a-z]+|[\u0900-\u0963]+|[\u0b82-\u0bd7]+")
# Letters that writers and speech recognizers confuse, and marks that they leave out.
FOLDED_LETTERS = str.maketrans("ँीूईऊशषணநறளழ", "ंिुइउससனனரலல", "\u093c")
SILENT_MARKS = str.maketrans("", "", "\u200c\u200d'’")
# Not a fertilizer grade such as 12:32:16.
CLOCK_PATTERN = re.compile(r"(?<![\d:])(\d\d?):([0-5][05])(?![\d:])")
FRACTION_PATTERN = re.compile(r"(?<![\d/.])(?:(\d+) +)?([13])[/\u2044]([24])(?![\d/])")
DIGIT_GROUP_SEPARATOR_PATTERN = re.compile(r"(?<=\d),(?=(?:\d\d,)*\d{3}(?!\d))")
# Tamil repeats the next word's first consonant at the end of a word.
SANDHI_PATTERN = re.compile("(?<=...)[கசதப]்$")
# Romanized Hindi and Tamil have no standard spelling: phool, fool and ful are one word.
EQUIVALENT_SPELLINGS = {"ee": "i", "oo": "u", "ph": "f", "sh": "s", "w": "v", "zh": "l", "z": "j"}
EQUIVALENT_SPELLING_PATTERN = re.compile("|".join(EQUIVALENT_SPELLINGS))

get_word_keys = lru_cache(maxsize=WORD_CACHE_SIZE)(build_name_keys)


def fold_letters(text: str) -> str:
    return unicodedata.normalize("NFKC", text).lower().translate(FOLDED_LETTERS)


TAMIL_NOUN_SUFFIX = (
    "(்ல|்ன|்ட|ய|வ|த்த|்)?((ங்|ுக்|க்|ு)?கள)?"
    "(ு?க்கு|ு?க்கான|ிற்கு|ில்|ிலே?|ுல|்?ல|ை|ின்|ால்|ோடு?|ுடன்|ு|ா|ாக|ான|ாகி|்|ோடதை?)(ம்|யும்|யே|யா)?"
)
TAMIL_VERB_SUFFIX = (
    "(ாக)?(ு|்)?(க்)?(கிறது|கின்றன|கிறதா|குது|து|தல்|வது|ந்து|ஞ்சு|ச்சு|டுச்சு|த்து|ப்பு)"
    "|ி(விட்டது|டுச்சு|ருச்சு|யிருக்கு|யுள்ளது|ப்போ.*)?|ல்"
)
# Each suffix, and the endings that can replace it.
INFLECTIONS = [
    (re.compile(fold_letters(suffix)), [fold_letters(ending) for ending in endings])
    for suffix, endings in (
        ("(?<=...)e?s", [""]),
        ("ies|ied", ["y"]),
        ("ves", ["f"]),
        ("(?<=...)([pt]?(ing|ed)|ish|ness)", ["", "e"]),
        ("(?<=...)(e|i|on?|iy[ao]n?|apan)", ["a"]),
        ("iy[ao]n?", ["i"]),
        ("(?<=...)(yen?|n[ae]|t[aei]|kar)", [""]),
        ("(?<=...)(l|th|y)?(u?k?ku|[ui]?la|il|oda)(m|yum|ye)?", ["", "u", "m"]),
        ("े|ी|ापन", ["ा"]),
        ("ियां|ियों", ["ी", "ा"]),
        ("ों|ें|ओं|एं", ["", "ा"]),
        ("(?<=..)(ना|ने|ता|ते|ती|कर|ऊं|यें)", [""]),
        (TAMIL_NOUN_SUFFIX, ["", "்", "ு"]),
        (f"(?=த்த|ங்கள){TAMIL_NOUN_SUFFIX}|த்த", ["ம்"]),
        # Speech adds a polite ங்க, and drops a final ஐ: மழை becomes மழ.
        ("ு?ங்க", ["", "்", "ு"]),
        ("(?<=[க-ஹ])(க்கு|யில|ங்க)?", ["ை"]),
        ("(?<=...)(த்தார்|க்காய்|ப்பழ|ச்செடி|ப்பயிர|த்தோட்ட|க்கன்ற|வயல|மர[மத]).*", [""]),
        (f"(?<=...)({TAMIL_VERB_SUFFIX})", ["", "்", "ு"]),
    )
]
ANY_SUFFIX_PATTERN = re.compile(
    "(?=(?:" + "|".join(pattern.pattern for pattern, _ in INFLECTIONS) + ")$)"
)


def normalize_numerals(text: str) -> str:
    """Return text in NFKC, with 1:30, 1½, 1 1/2, .5 and 1,200 as plain decimals."""
    text = unicodedata.normalize("NFKC", re.sub(r"(?=[¼½¾])", " ", text))
    text = re.sub(r"(?<!\S)(?=\.\d)", "0", DIGIT_GROUP_SEPARATOR_PATTERN.sub("", text))
    text = CLOCK_PATTERN.sub(lambda match: f"{int(match[1]) + int(match[2]) / 60:.4f}", text)
    return FRACTION_PATTERN.sub(
        lambda match: str(int(match[1] or 0) + int(match[2]) / int(match[3])), text
    )


def split_written_words(text: str) -> tuple[str, ...]:
    """Return the words in lower case, but otherwise as they are spelt in text."""
    text = normalize_numerals(text).lower().translate(SILENT_MARKS)
    return tuple(
        word[:MAX_WORD_LENGTH] for word in WORD_PATTERN.findall(text) if fold_letters(word[0])
    )


def fold_word(word: str) -> str:
    return SANDHI_PATTERN.sub("", fold_letters(word))


def split_words(text: str) -> tuple[str, ...]:
    return tuple(map(fold_word, split_written_words(text)))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def list_base_forms(word: str) -> frozenset[str]:
    """Return word and what it may be an inflection of. Most forms are no real words."""
    forms = {word}
    for match in ANY_SUFFIX_PATTERN.finditer(word, MIN_STEM_LENGTH):
        for pattern, endings in INFLECTIONS:
            if pattern.fullmatch(word, match.start()):
                forms.update(word[: match.start()] + ending for ending in endings)
    return frozenset(forms)


def collect_name_forms(name: str) -> set[str]:
    """Return name and each of its words, also without a Tamil case ending."""
    forms = {form for word in split_words(name) for form in list_base_forms(word)}
    return {form for form in (name, *forms) if len(form) >= MIN_PLACE_NAME_LENGTH}


def is_numeral(word: str) -> bool:
    return word[0].isdigit()


def simplify_spelling(word: str) -> str:
    """Return word in Latin letters, without the differences between common ways to spell it."""
    spelling = EQUIVALENT_SPELLING_PATTERN.sub(
        lambda match: EQUIVALENT_SPELLINGS[match[0]], get_word_keys(word).spelling
    )
    return REPEATED_LETTER_PATTERN.sub(r"\1", spelling)
