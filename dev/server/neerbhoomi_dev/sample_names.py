"""The names of sample fields and pumps, as a farmer would type them in each language."""

from neerbhoomi.accounts.models import User
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.localization import Language
from neerbhoomi.water_sources.records import find_source

LANGUAGES = (Language.ENGLISH, Language.HINDI, Language.TAMIL)
NAMES = (
    ("Canal plot", "नहर वाला खेत", "வாய்க்கால் வயல்"),
    ("Well side", "कुएँ वाला खेत", "கிணற்று வயல்"),
    ("Low field", "निचला खेत", "பள்ள வயல்"),
    ("Road plot", "सड़क वाला खेत", "சாலை வயல்"),
    ("Temple plot", "मंदिर वाला खेत", "கோயில் வயல்"),
    ("Banana garden", "केले का बाग", "வாழைத் தோட்டம்"),
    ("River field", "नदी वाला खेत", "ஆற்று வயல்"),
    ("Upland plot", "ऊँचा खेत", "மேட்டுக் காடு"),
    ("Tube well", "ट्यूबवेल", "போர்வெல்"),
)


def translate_name(name: str, language: Language) -> str:
    """Return a sample name in language, and any other name unchanged."""
    return next((names[LANGUAGES.index(language)] for names in NAMES if name in names), name)


def translate_sample_names(user: User) -> None:
    for field in list_owned_fields(user):
        field.name = translate_name(field.name, user.language)
        if (source := find_source(field)) and source.name:
            source.name = translate_name(source.name, user.language)
