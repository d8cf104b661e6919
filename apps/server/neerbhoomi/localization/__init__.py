"""Text that the server words, in English, Hindi and Tamil."""

from neerbhoomi.localization.catalog import translate
from neerbhoomi.localization.preferences import AreaUnit, Language, Preferences

__all__ = ["AreaUnit", "Language", "Preferences", "translate"]
