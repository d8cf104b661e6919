"""Ranks a crop's problems by how well they explain the described symptoms."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.problems import IndexSignal, Problem, WeatherCondition

# The weights are model-chosen, and not fitted to field diagnoses.
TYPICAL_SYMPTOM_WEIGHT = 1.0
SECONDARY_SYMPTOM_WEIGHT = 0.7
RELATED_SYMPTOM_FACTOR = 0.7
PREVALENCE_FACTORS = {1: 0.7, 2: 0.85, 3: 1.0}
# Weather and indices only reorder close candidates: neither identifies a problem by itself.
FIELD_EVIDENCE_FACTOR = 1.15
# The wording tells more than its few symptom codes, so a likely cause outweighs them.
CAUSE_WEIGHT = 4


@dataclass(frozen=True)
class Candidate:
    """`score` orders the candidates of one call; it is not a probability."""

    problem: Problem
    score: float
    matches_weather: bool
    matches_indices: bool


def rank_problems(
    crop_code: str | None,
    symptom_codes: Collection[str],
    *,
    group_code: str | None = None,
    cause_probabilities: Mapping[str, float] | None = None,
    weather: Collection[WeatherCondition] = (),
    index_signals: Collection[IndexSignal] = (),
) -> list[Candidate]:
    """Return the problems that explain at least one of symptom_codes, best first.

    With empty symptom_codes, every problem of crop_code and group_code is ranked by its
    prevalence and the field's weather and index_signals.
    """
    candidates = []
    for problem in list_problems(crop_code, group_code):
        score = PREVALENCE_FACTORS[problem.prevalence]
        if symptom_codes or cause_probabilities:
            score *= sum(_score_symptom(problem, code) for code in sorted(set(symptom_codes)))
            score += CAUSE_WEIGHT * (cause_probabilities or {}).get(problem.code, 0)
        matches_weather = bool(problem.favouring_weather) and all(
            condition in weather for condition in problem.favouring_weather
        )
        matches_indices = problem.index_signal in index_signals
        if matches_weather:
            score *= FIELD_EVIDENCE_FACTOR
        if matches_indices:
            score *= FIELD_EVIDENCE_FACTOR
        if score > 0:
            candidates.append(Candidate(problem, score, matches_weather, matches_indices))
    return sorted(candidates, key=lambda candidate: -candidate.score)


def _score_symptom(problem: Problem, described_code: str) -> float:
    return max(
        _compute_similarity(described_code, code)
        * (TYPICAL_SYMPTOM_WEIGHT if index == 0 else SECONDARY_SYMPTOM_WEIGHT)
        for index, code in enumerate(problem.symptom_codes)
    )


def _compute_similarity(first_code: str, second_code: str) -> float:
    if first_code == second_code:
        return 1.0
    symptoms = load_knowledge_base().symptoms
    is_related = (
        symptoms[first_code].parent_code == second_code
        or symptoms[second_code].parent_code == first_code
    )
    return RELATED_SYMPTOM_FACTOR if is_related else 0.0
