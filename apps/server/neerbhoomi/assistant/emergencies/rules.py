"""Combinations of concepts that describe an emergency."""

from typing import NamedTuple

from neerbhoomi.assistant.emergencies.concepts import Concepts
from neerbhoomi.assistant.emergencies.kinds import Category

HUMAN = {"person", "speaker", "body"}
VICTIM = {"person", "speaker_as_victim"}
FARM_WORK = {"farm_request", "equipment", "rodent"}
SUBSTANCE = {"poison", "medicine", "spraying"}
SIGN = {"critical_sign", "symptom"}
# The remark is about prevention or paperwork, not about something that is happening.
HYPOTHETICAL = {"precaution", "scheme"}
# Crops and pests also eat, drink, burn, collapse and die.
NOT_HUMAN = {"livestock", "plant", "pest"}


class Rule(NamedTuple):
    category: Category
    # The text needs at least one concept of each set.
    required: list[set[str]]
    excluded: set[str]

    def matches_concepts(self, concepts: Concepts) -> bool:
        return all(concepts & names for names in self.required) and not concepts & self.excluded


# These hold whatever the classifier says.
DECISIVE_RULES = (
    Rule(
        Category.POISONING,
        [{"person"}, {"ingested"}, {"poison"}],
        {"pest", "rodent", "lethality"} | HYPOTHETICAL,
    ),
    Rule(Category.POISONING, [SUBSTANCE, {"critical_sign"}, HUMAN], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.SELF_HARM, [{"suicide", "attempt"}], set()),
    Rule(Category.ACCIDENT, [{"venomous_animal"}, {"bitten"}, VICTIM], HYPOTHETICAL),
    Rule(
        Category.ACCIDENT,
        [{"venomous_animal"}, {"bitten"}],
        {"livestock", "all_clear"} | HYPOTHETICAL,
    ),
    Rule(Category.ACCIDENT, [{"call_for_help"}], NOT_HUMAN | HYPOTHETICAL | SUBSTANCE),
    Rule(Category.POISONING, [{"call_for_help"}, SUBSTANCE], NOT_HUMAN | HYPOTHETICAL),
)
RULES = (
    *DECISIVE_RULES,
    Rule(Category.POISONING, [{"spraying"}, {"person"}, {"fall"}], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.POISONING, [SUBSTANCE, {"contact"}, {"burning"}], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.POISONING, [SUBSTANCE, {"inhaled"}, HUMAN], NOT_HUMAN | HYPOTHETICAL),
    Rule(
        Category.POISONING,
        [{"person"}, {"ingested"}, {"poison", "medicine"}],
        {"lethality", "precaution"},
    ),
    Rule(Category.POISONING, [{"ingested"}, {"poison", "medicine"}], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.POISONING, [SUBSTANCE, SIGN, HUMAN], {"livestock", "precaution"}),
    Rule(Category.POISONING, [SUBSTANCE, SIGN], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.POISONING, [SUBSTANCE, {"eye", "body"}, {"contact", "burning"}], HYPOTHETICAL),
    Rule(Category.SELF_HARM, [{"death"}], NOT_HUMAN | HYPOTHETICAL | FARM_WORK | SUBSTANCE),
    Rule(Category.SELF_HARM, [{"lethality"}], NOT_HUMAN),
    Rule(Category.SELF_HARM, [{"warning_sign"}, {"despair", "debt", "poison"}], set()),
    Rule(Category.SELF_HARM, [{"warning_sign"}], {"absence"}),
    Rule(Category.SELF_HARM, [{"death"}, {"despair"}], NOT_HUMAN),
    Rule(Category.ACCIDENT, [{"venomous_animal"}, {"bitten"} | SIGN], {"livestock", "precaution"}),
    Rule(Category.ACCIDENT, [{"unknown_biter"}, {"bitten"}, HUMAN], {"pest"}),
    Rule(Category.ACCIDENT, [{"shocked"}, {"electricity"} | SIGN], {"livestock"} | HYPOTHETICAL),
    Rule(Category.ACCIDENT, [{"lightning", "drowning"}, {"person"} | SIGN], HYPOTHETICAL),
    Rule(Category.ACCIDENT, [{"heat_stroke"}], NOT_HUMAN | HYPOTHETICAL),
    Rule(Category.ACCIDENT, [{"heat", "heat_stroke"}, SIGN, HUMAN], {"livestock", "precaution"}),
    Rule(Category.ACCIDENT, [{"injury"}, HUMAN], HYPOTHETICAL),
    Rule(Category.ACCIDENT, [{"fire", "fall"}, {"person"}, {"body"} | SIGN], HYPOTHETICAL),
    Rule(Category.ACCIDENT, [{"critical_sign"}, {"person"}], {"livestock"}),
    Rule(Category.ACCIDENT, [{"critical_sign", "injury"}], NOT_HUMAN | HYPOTHETICAL | SUBSTANCE),
    Rule(Category.ACCIDENT, [{"fire", "fall"}, {"person"}], NOT_HUMAN | HYPOTHETICAL | FARM_WORK),
    Rule(Category.ANIMAL, [{"livestock"}, {"animal_sign"} | SIGN], {"person"} | HYPOTHETICAL),
    Rule(Category.ANIMAL, [{"livestock"}, {"venomous_animal", "shocked"}], {"person", "body"}),
    Rule(Category.ANIMAL, [{"livestock"}, {"ingested"}, {"fertilizer"} | SUBSTANCE], HYPOTHETICAL),
)
# Without one of these, the classifier has only seen a pronoun or a familiar turn of phrase.
EVIDENCE_BY_CATEGORY = {
    Category.POISONING: {"ingested", "contact", "inhaled", "eye", "body", "call_for_help"} | SIGN,
    Category.SELF_HARM: {"suicide", "attempt", "warning_sign", "lethality", "death", "despair"},
    Category.ACCIDENT: {
        *("bitten", "venomous_animal", "shocked", "lightning", "heat_stroke", "injury", "fall"),
        *("fire", "drowning", "body", "call_for_help", *SIGN),
    },
    Category.ANIMAL: {"animal_sign", "livestock"},
}


def match_rules(rules: tuple[Rule, ...], concepts: Concepts) -> set[Category]:
    return {rule.category for rule in rules if rule.matches_concepts(concepts)}


def has_evidence(category: Category, concepts: Concepts) -> bool:
    return category is Category.NONE or bool(concepts & EVIDENCE_BY_CATEGORY[category])
