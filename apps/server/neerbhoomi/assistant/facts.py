"""Finds the small fact that covers a request."""

from collections.abc import Iterable
from typing import NamedTuple

from neerbhoomi.assistant.context import Context
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.facts import Fact, Topic


class FactMatch(NamedTuple):
    fact: Fact
    # None when the subject is the crop.
    topic: Topic | None = None


def is_applicable(context: Context, fact: Fact) -> bool:
    return (
        (not fact.kinds or context.request.kind in fact.kinds)
        and (not fact.crops or context.crop_code in fact.crops)
        and (not fact.attributes or context.request.has_any(*fact.attributes))
        and (not fact.states or context.state_name in fact.states)
    )


def choose_fact(context: Context, facts: Iterable[Fact]) -> Fact | None:
    """Return the most specific fact that applies, and of those the first in the files."""

    def rank_fact(fact: Fact) -> tuple[object, ...]:
        # A request's attributes begin with those that it names outright.
        matches = [name in fact.attributes for name in context.request.attributes]
        return bool(fact.kinds), matches, bool(fact.crops), bool(fact.states)

    return max(
        (fact for fact in facts if is_applicable(context, fact)), key=rank_fact, default=None
    )


def find_topic_fact(context: Context, topic_code: str) -> FactMatch | None:
    topic = load_knowledge_base().topics.get(topic_code)
    fact = choose_fact(context, topic.facts) if topic else None
    return FactMatch(fact, topic) if fact else None


def find_crop_fact(context: Context, *, is_general: bool = False) -> FactMatch | None:
    """A general fact names neither a crop nor a condition."""
    facts = load_knowledge_base().crop_facts
    fact = choose_fact(
        context, (item for item in facts if is_general != bool(item.crops or item.attributes))
    )
    return FactMatch(fact) if fact else None
