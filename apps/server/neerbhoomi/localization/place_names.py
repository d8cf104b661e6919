"""Place names in Devanagari and Tamil, from the Latin spellings that the gazetteer has.

Those spellings mark neither vowel length nor retroflex consonants, so the result is approximate.
The rules restore them in the common parts of names, written as capitals: A is long, T retroflex.
"""

import re
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from neerbhoomi.localization.preferences import Language
from neerbhoomi.localization.transliteration import romanize_text

type Rules = Sequence[tuple[str, str]]

VOWEL = "[aeiouAEIU]"
SOUND_PATTERN = re.compile(r"ai|au|[kgcjtdTDRpbsz]h|.")
COMMON_RULES: Rules = (
    (r"w", "v"),
    (r"x", "ksh"),
    (r"q|ck|c(?!h|c)", "k"),
    (r"ch", "c"),
    (r"ee", "I"),
    (r"oo", "U"),
    (r"aa", "A"),
    (r"ou", "au"),
    (r"(?<![aeiou])e?y$", "i"),
    (r"(?<!p)(ur|ore)(?=u?$)", "Ur"),
    (r"pore$", "pur"),
    (r"abad$", "AbAd"),
    (r"^(r|sh)a(?=[mjh]|ni)", r"\1A"),
    (r"(?<=.)(v|y|i)a(?=[lnr][aei]?$)", r"\1A"),
    (r"(v|n)ad(?=[aiu]$)", r"\1AR"),
    (r"(ko|pe)t(?![th])", r"\1T"),
    (r"(g?h)at$", r"\1AT"),
    (r"tt(?!h)", "TT"),
    (r"palai?yam", "pALaiyam"),
    (r"kulam", "kuLam"),
    (r"gaon", "gAnv"),
    (r"garh", "gaRh"),
    (r"khe[dr](?=[ai]$)", "kheR"),
    (r"i(?=[aA])", "iy"),
    (r"oi", "oyi"),
)
HINDI_RULES: Rules = (
    (r"singh", "siMh"),
    (r"^kalan$", "kalAM"),
    (r"a$", "A"),
    (r"(?<!a)i$", "I"),
    (r"n(?=[kgcjtdTDv])|(?<!A)m(?=[pb])", "M"),
    # Hindi does not pronounce every inherent vowel, and the Latin spelling omits those.
    (r"([kgcjtdTRpbnmlvyz]h?|(?<=[aAeiou])h)(?!\1)(?=[kgcjtdpbnmlv]|s(?!h))", r"\1a"),
    (r"(r|sh?)(?=pur|nagar|gaRh|gAMv|gaMj|vA)", r"\1a"),
)
TAMIL_RULES: Rules = (
    (r"a$", "A"),
    # E is the short e.
    (r"(?<=p)e(?=r)|e(?=[lmn][^aeiouAIU])", "E"),
    (rf"(?<={VOWEL})(k|c|th)(?={VOWEL})", r"\1\1"),
    (r"nd(?![hr])", "NT"),
    (rf"(?<={VOWEL})d(?![hr]|$)", "T"),
    (r"n[jc]", "Yc"),
    (r"n(?=[kg])", "G"),
    # Tamil has one letter for n at the start of a word and before t, and another elsewhere.
    (r"^n|n(?=[td]|agar)", "W"),
    (rf"s(?={VOWEL})", "c"),
)


class Script(NamedTuple):
    rules: Rules
    consonants: Mapping[str, str]
    # The letter of each vowel, followed by its sign after a consonant.
    vowels: Mapping[str, str]
    # Marks a consonant that no vowel follows, inside a word and at its end.
    virama: str
    final_virama: str


def parse_letters(table: str) -> dict[str, str]:
    """Return {"k": "க", "g": "க"} for "k,g=க"."""
    entries = (entry.split("=") for entry in table.split())
    return {sound: letters for sounds, letters in entries for sound in sounds.split(",")}


SCRIPTS = {
    Language.HINDI: Script(
        HINDI_RULES,
        parse_letters(
            "k=क kh=ख g=ग gh=घ c=च ch=छ j=ज jh=झ T=ट Th=ठ R=ड़ Rh=ढ़ t=त th=थ d=द dh=ध n=न p=प "
            "ph,f=फ b=ब bh=भ m=म y=य r=र l,L,zh=ल v=व sh=श s=स h=ह z=ज़"
        ),
        parse_letters("a=अ A=आा i=इि I=ईी u=उु U=ऊू e=एे ai=ऐै o=ओो au=औौ M=ंं"),
        virama="्",
        final_virama="",
    ),
    Language.TAMIL: Script(
        TAMIL_RULES,
        parse_letters(
            "k,kh,g,gh=க G=ங c,ch=ச j,jh,z=ஜ Y=ஞ T,Th,R,Rh=ட N=ண t,th,d,dh=த W=ந n=ன "
            "p,ph,b,bh,f=ப m=ம y=ய r=ர l=ல L=ள zh=ழ v=வ sh=ஷ s=ஸ h=ஹ"
        ),
        parse_letters("a=அ A=ஆா i=இி I=ஈீ u=உு U=ஊூ E=எெ e=ஏே ai=ஐை o=ஓோ au=ஔௌ"),
        virama="்",
        final_virama="்",
    ),
}


def transliterate_word(word: str, script: Script) -> str:
    for pattern, replacement in (*COMMON_RULES, *script.rules):
        word = re.sub(pattern, replacement, word)
    text, follows_consonant = "", False
    for sound in SOUND_PATTERN.findall(word):
        if sound in script.consonants:
            text += (script.virama if follows_consonant else "") + script.consonants[sound]
        elif sound in script.vowels:
            text += script.vowels[sound][1:] if follows_consonant else script.vowels[sound][0]
        else:
            text += sound
        follows_consonant = sound in script.consonants
    return text + script.final_virama if follows_consonant else text


def transliterate_place_name(name: str, language: Language) -> str:
    if language not in SCRIPTS:
        return name
    words = romanize_text(name).split()
    return " ".join(transliterate_word(word, SCRIPTS[language]) for word in words)
