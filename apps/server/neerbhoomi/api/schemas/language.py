from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language


class LanguageQuery(CamelModel):
    """language defaults to that of the profile."""

    language: Language | None = None
