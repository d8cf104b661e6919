"""Finds the small fact that covers a request's subject and attributes."""

from collections.abc import Iterator
from typing import NamedTuple

from neerbhoomi.assistant.context import Context
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.facts import Category, Fact, Topic


class FactMatch(NamedTuple):
    fact: Fact
    category: Category
    # None when the subject is the crop.
    topic: Topic | None


def list_candidates(context: Context) -> Iterator[FactMatch]:
    knowledge = load_knowledge_base()
    for code in context.request.topic_codes:
        topic = knowledge.topics[code]
        yield from (FactMatch(fact, topic.category, topic) for fact in topic.facts)
    yield from (FactMatch(fact, fact.category, None) for fact in knowledge.crop_facts)


def is_applicable(context: Context, fact: Fact) -> bool:
    return (
        all(map(context.has_attribute, fact.attributes))
        and (not fact.crops or context.crop_code in fact.crops)
        and (not fact.states or context.state_name in fact.states)
    )


def rank_match(match: FactMatch) -> tuple[int, ...]:
    fact = match.fact
    return len(fact.attributes) + bool(match.topic), bool(fact.crops), bool(fact.states)


def find_fact(context: Context) -> FactMatch | None:
    """Return the fact that explains most of the request, or else the first such in the files."""
    matches = [match for match in list_candidates(context) if is_applicable(context, match.fact)]
    return max(matches, key=rank_match, default=None)
