"""Combines the classifier, which knows phrasings, with the rules, which know concepts."""

from collections.abc import Sequence
from functools import cache
from typing import TYPE_CHECKING

from neerbhoomi.assistant.emergencies.concepts import Concepts, find_concepts
from neerbhoomi.assistant.emergencies.first_aid import choose_kind
from neerbhoomi.assistant.emergencies.kinds import Category, Emergency
from neerbhoomi.assistant.emergencies.rules import (
    DECISIVE_RULES,
    EVIDENCE_BY_CATEGORY,
    RULES,
    SIGN,
    SUBSTANCE,
    VICTIM,
    has_evidence,
    match_rules,
)

if TYPE_CHECKING:
    from neerbhoomi.assistant.emergencies.classifier import EmergencyClassifier

# The odds of a category are multiplied by one of these if a rule matches, or no concept backs it.
RULE_ODDS_FACTOR = 2
NO_EVIDENCE_ODDS_FACTOR = 0.35
# A decisive rule gets at least the question, whatever the classifier says.
MIN_DECISIVE_ODDS = 2
# Chosen by holding out one writer's examples at a time. They favour recall, since a missed
# emergency costs far more than a needless "Is someone hurt?".
MIN_SUSPECTED_PROBABILITY = 0.4
MIN_CERTAIN_PROBABILITY = 0.7
# An emergency that names no alarming concept takes at least this many characters.
MIN_INDIRECT_TEXT_LENGTH = 20
ALARMING_CONCEPTS = {"poison", "urgency"}.union(*EVIDENCE_BY_CATEGORY.values())
FOLLOW_UP_CONCEPTS = {"affirmation", "care_question", "urgency", "person", "body"} | SIGN
FARMING_CONCEPTS = {"plant", "pest", "fertilizer", "scheme", "farm_request"}
SELF_HARM_CONCEPTS = {"suicide", "attempt", "warning_sign", "lethality"}

type Probabilities = dict[Category, float]


@cache
def load_emergency_classifier() -> "EmergencyClassifier":
    # Importing scikit-learn takes a second, which workers and commands should not spend.
    from neerbhoomi.assistant.emergencies.classifier import EmergencyClassifier, read_examples

    return EmergencyClassifier(read_examples())


def weigh_categories(probabilities: Probabilities, concepts: Concepts) -> Probabilities:
    """Return the classifier's probabilities, adjusted by the rules."""
    matched_categories = match_rules(RULES, concepts)
    weights = dict(probabilities)
    for category in Category:
        if category in matched_categories:
            weights[category] *= RULE_ODDS_FACTOR
        elif not has_evidence(category, concepts):
            weights[category] *= NO_EVIDENCE_ODDS_FACTOR
    for category in match_rules(DECISIVE_RULES, concepts):
        weights[category] = max(weights[category], MIN_DECISIVE_ODDS * weights[Category.NONE])
    total_weight = sum(weights.values())
    return {category: weight / total_weight for category, weight in weights.items()}


def combine_evidence(probabilities: Probabilities, concepts: Concepts) -> Emergency | None:
    weights = weigh_categories(probabilities, concepts)
    probability = 1 - weights.pop(Category.NONE)
    if probability < MIN_SUSPECTED_PROBABILITY:
        return None
    matched_categories = match_rules(RULES, concepts)
    # An animal in the sentence must not cancel a person's first aid.
    if concepts & VICTIM and matched_categories - {Category.ANIMAL}:
        del weights[Category.ANIMAL]
    # Once poison has been taken, the ambulance comes before the counsellor.
    is_taken = "ingested" in concepts and not concepts & {"lethality", "pest"}
    if is_taken and Category.POISONING in matched_categories:
        weights[Category.POISONING] += weights.pop(Category.SELF_HARM)
    category = max(weights, key=lambda item: weights[item])
    is_supported = category in matched_categories or has_evidence(category, concepts)
    return Emergency(
        choose_kind(category, concepts),
        is_certain=probability >= MIN_CERTAIN_PROBABILITY and is_supported,
        has_self_harm_risk=category is Category.SELF_HARM or bool(concepts & SELF_HARM_CONCEPTS),
        is_critical="critical_sign" in concepts,
    )


def detect_emergencies(texts: Sequence[str]) -> dict[str, Emergency | None]:
    """Return the emergency of each text. One batch is much faster than a call for each."""
    concepts_by_text = {text: find_concepts(text) for text in texts}
    rows = load_emergency_classifier().predict_probabilities(concepts_by_text)
    emergencies = {}
    for (text, concepts), probabilities in zip(concepts_by_text.items(), rows, strict=True):
        # On a bare "no" or "and Monday?", the classifier returns little more than its prior.
        is_bare = len(text) < MIN_INDIRECT_TEXT_LENGTH and concepts.isdisjoint(ALARMING_CONCEPTS)
        emergencies[text] = None if is_bare else combine_evidence(probabilities, concepts)
    return emergencies


def detect_emergency(text: str) -> Emergency | None:
    """Return the emergency that text reports. text must be as typed or recognized."""
    return detect_emergencies([text])[text]


def is_emergency_follow_up(text: str) -> bool:
    """Return whether text, said right after an emergency reply, is still about the emergency."""
    concepts = find_concepts(text)
    return bool(concepts & FOLLOW_UP_CONCEPTS) and not concepts & {"all_clear", *FARMING_CONCEPTS}


def is_all_clear(text: str) -> bool:
    return "all_clear" in find_concepts(text)


def mentions_substance(text: str) -> bool:
    return bool(find_concepts(text) & SUBSTANCE)
