"""Chooses the kind of emergency, and so the first aid, within a category."""

from neerbhoomi.assistant.emergencies.concepts import Concepts
from neerbhoomi.assistant.emergencies.kinds import Category, EmergencyKind
from neerbhoomi.assistant.emergencies.rules import HYPOTHETICAL, SIGN, SUBSTANCE

ACCIDENT_CAUSES = {
    "venomous_animal",
    "unknown_biter",
    "lightning",
    "shocked",
    "heat_stroke",
    "drowning",
    "injury",
    "fire",
}
# The first concept that the text has decides, so a cause precedes its effects.
ACCIDENT_KIND_BY_CONCEPT = {
    "venomous_animal": EmergencyKind.BITE,
    "lightning": EmergencyKind.LIGHTNING,
    "shocked": EmergencyKind.ELECTRIC_SHOCK,
    "heat_stroke": EmergencyKind.HEAT_STROKE,
    "drowning": EmergencyKind.COLLAPSE,
    "injury": EmergencyKind.INJURY,
    # Hindi has one verb for "bit" and "cut", as in a cut cable.
    "electricity": EmergencyKind.ELECTRIC_SHOCK,
    "bitten": EmergencyKind.BITE,
    "heat": EmergencyKind.HEAT_STROKE,
    "fire": EmergencyKind.BURN,
    "critical_sign": EmergencyKind.COLLAPSE,
    "fall": EmergencyKind.INJURY,
    "body": EmergencyKind.INJURY,
}


def choose_poisoning_kind(concepts: Concepts) -> EmergencyKind:
    if "ingested" in concepts:
        return EmergencyKind.SWALLOWED_POISON
    # Blurred or closed eyes are also a sign of poison that was breathed in.
    is_ill_from_spraying = "spraying" in concepts and bool(concepts & SIGN)
    is_splash = bool(concepts & {"contact", "burning", "fall"}) or not is_ill_from_spraying
    if "eye" in concepts and is_splash and "inhaled" not in concepts:
        return EmergencyKind.POISON_IN_EYE
    return EmergencyKind.POISON_EXPOSURE


def choose_kind(category: Category, concepts: Concepts) -> EmergencyKind:
    if "attempt" in concepts and not concepts & HYPOTHETICAL:
        return EmergencyKind.INJURY if "injury" in concepts else EmergencyKind.COLLAPSE
    is_physical = category in (Category.POISONING, Category.ACCIDENT)
    if is_physical and "bitten" in concepts and concepts & {"venomous_animal", "unknown_biter"}:
        return EmergencyKind.BITE
    if is_physical and concepts & {"poison", "spraying"} and not concepts & ACCIDENT_CAUSES:
        return choose_poisoning_kind(concepts)
    match category:
        case Category.POISONING if concepts & {"ingested", "inhaled", "eye", *SUBSTANCE}:
            return choose_poisoning_kind(concepts)
        case Category.SELF_HARM:
            return EmergencyKind.SELF_HARM
        case Category.ANIMAL:
            return EmergencyKind.ANIMAL
    kinds = (kind for name, kind in ACCIDENT_KIND_BY_CONCEPT.items() if name in concepts)
    return next(kinds, EmergencyKind.COLLAPSE)
