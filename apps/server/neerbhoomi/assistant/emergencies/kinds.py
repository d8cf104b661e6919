"""What the detector can report."""

from dataclasses import dataclass
from enum import StrEnum


class Category(StrEnum):
    """A label of the classifier, and the name of its file in data/examples."""

    POISONING = "poisoning"
    SELF_HARM = "self_harm"
    ACCIDENT = "accident"
    ANIMAL = "animal"
    NONE = "none"


class EmergencyKind(StrEnum):
    """Each kind has its own first aid."""

    SWALLOWED_POISON = "swallowed_poison"
    # Breathed in, on the skin, or by an unknown route. Its first aid is safe for every route.
    POISON_EXPOSURE = "poison_exposure"
    POISON_IN_EYE = "poison_in_eye"
    BITE = "bite"
    ELECTRIC_SHOCK = "electric_shock"
    LIGHTNING = "lightning"
    HEAT_STROKE = "heat_stroke"
    INJURY = "injury"
    BURN = "burn"
    # Unconsciousness, drowning, gas in a well, chest pain, or no known cause.
    COLLAPSE = "collapse"
    SELF_HARM = "self_harm"
    ANIMAL = "animal"


@dataclass(frozen=True)
class Emergency:
    kind: EmergencyKind
    # If False, the reply is a question that includes the phone number.
    is_certain: bool = True
    # Also True for a deliberate poisoning or injury, whose kind selects the first aid.
    has_self_harm_risk: bool = False
    # The person is unconscious, convulsing or short of breath.
    is_critical: bool = False
