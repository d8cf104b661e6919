"""Retrieves the knowledge base's passages that share rare words with a question."""

import heapq
import math
from collections import Counter
from collections.abc import Iterator
from functools import cache

from neerbhoomi.assistant.understanding.words import split_words
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import LocalizedText, Term
from neerbhoomi.localization import Language

PASSAGE_COUNT = 5
# Cuts off most inflections in all three languages.
STEM_LENGTH = 5


def collect_stems(text: str) -> frozenset[str]:
    return frozenset(word[:STEM_LENGTH] for word in split_words(text))


def list_entries() -> Iterator[tuple[Term, list[LocalizedText]]]:
    knowledge = load_knowledge_base()
    for topic in knowledge.topics.values():
        yield topic, [text for fact in topic.facts for text in (fact.text, *fact.details)]
    for scheme in knowledge.schemes.values():
        yield scheme, [scheme.benefit, scheme.eligibility, scheme.application]
    for problem in knowledge.problems.values():
        yield problem, [practice.text for practice in problem.practices]
    for crop in knowledge.crops.values():
        practices = (crop.growth_advice, crop.weed_control.practice, crop.storage)
        yield crop, [crop.harvest_signs, *(practice.text for practice in practices)]


@cache
def index_passages(language: Language) -> dict[str, frozenset[str]]:
    """Return the stems of each passage and of its entry's names in every script."""
    stems_by_passage = {}
    for term, texts in list_entries():
        content = " ".join(text.get_text(language) for text in texts)
        passage = f"{term.name.get_text(language)}: {content}"
        stems_by_passage[passage] = collect_stems(" ".join((content, *term.all_names)))
    return stems_by_passage


def retrieve_passages(question: str, language: Language) -> list[str]:
    """Return the best passages by the inverse document frequency of their shared stems."""
    stems_by_passage, question_stems = index_passages(language), collect_stems(question)
    shared_stems = {
        passage: stems & question_stems
        for passage, stems in stems_by_passage.items()
        if not stems.isdisjoint(question_stems)
    }
    passage_counts = Counter(stem for stems in shared_stems.values() for stem in stems)

    def score_passage(passage: str) -> float:
        return math.fsum(
            math.log(len(stems_by_passage) / passage_counts[stem]) for stem in shared_stems[passage]
        )

    return heapq.nlargest(PASSAGE_COUNT, shared_stems, key=score_passage)
