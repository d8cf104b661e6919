"""Finds the small fact that covers a request's subject and attributes."""

from collections.abc import Iterator
from functools import partial
from typing import NamedTuple

from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.intents import INTENT_BY_CATEGORY, list_area_attributes
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.facts import Category, Fact, Topic

# A farmer's question does not keep these apart: "which fertilizer for bigger bulbs?".
RELATED_INTENTS = (
    {Intent.SOWING_DATE, Intent.SEED_VARIETY},
    {Intent.CROP_HEALTH, Intent.FERTILIZER_DOSE},
    {Intent.CROP_HEALTH, Intent.HARVEST},
    {Intent.CROP_HEALTH, Intent.SOWING_DATE},
    {Intent.PEST_CONTROL, Intent.SYMPTOM_DIAGNOSIS},
    {Intent.GOVERNMENT_SCHEME, Intent.OUT_OF_SCOPE},
)
# A crop's guide has its own advice on these, which is better than the general fact.
GUIDE_TOPIC_CODES = ("weed_control", "seed_treatment")


class FactMatch(NamedTuple):
    fact: Fact
    category: Category
    # None when the subject is the crop.
    topic: Topic | None


def list_candidates(request: Request) -> Iterator[FactMatch]:
    knowledge = load_knowledge_base()
    for topic in filter(None, map(knowledge.topics.get, request.topic_codes)):
        yield from (FactMatch(fact, topic.category, topic) for fact in topic.facts)
    yield from (FactMatch(fact, fact.category, None) for fact in knowledge.crop_facts)


def has_better_answer(context: Context, match: FactMatch) -> bool:
    """Return whether the crop's own guide or remedy says more than a general fact."""
    request, (fact, category, topic) = context.request, match
    if topic is None or fact.crops:
        return False
    if topic.code in GUIDE_TOPIC_CODES and not fact.attributes:
        return context.guide is not None
    codes = (
        {problem.code for problem in list_problems(request.crop_code)}
        if request.crop_code
        else set()
    )
    names_problem = not (request.is_follow_up or codes.isdisjoint(request.problem_codes))
    return names_problem and category in ("pest", "fertilizer") and not fact.attributes


def is_applicable(context: Context, match: FactMatch) -> bool:
    fact, intents = match.fact, {INTENT_BY_CATEGORY[match.category], context.request.intent}
    return (
        (not fact.crops or context.crop_code in fact.crops)
        and all(map(context.has_attribute, fact.attributes))
        and (len(intents) == 1 or intents in RELATED_INTENTS)
        and (not fact.states or context.state_name in fact.states)
        and not has_better_answer(context, match)
    )


def rank_match(request: Request, match: FactMatch) -> tuple[int, ...]:
    fact, is_named = match.fact, match.topic is not None
    is_asked = not set(fact.attributes).isdisjoint(list_area_attributes(request.intent))
    return len(fact.attributes) + is_named, is_named, is_asked, bool(fact.crops), bool(fact.states)


def find_fact(context: Context) -> FactMatch | None:
    """Return the fact that explains most of the request, and of those the first in the files."""
    matches = [item for item in list_candidates(context.request) if is_applicable(context, item)]
    return max(matches, key=partial(rank_match, context.request), default=None)
